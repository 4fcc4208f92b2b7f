import { SIGNAL_CATALOGUE, type Direction, type SignalKey } from '@/domain/signals';
import type { Detection } from '@/engine/types';

import type { Zones } from './zones';

/** A rule's zones, and how they become signals. */
export interface ZoneReading {
  zones: Zones;
  /**
   * A `run` is an unbroken stay in a zone, dated on its latest bar, and a `day` is each bar in one. A `crossing`
   * enters the zone opposite to the last: to touch and turn back is not to cross. An `exit` is the first bar in
   * neither zone.
   */
  each: 'run' | 'day' | 'crossing' | 'exit';
  upper: SignalKey;
  lower: SignalKey;
  figuresAt: (bar: number) => Record<string, number>;
}

function directionOf(type: SignalKey, ofZone: Direction): Direction {
  const { lean } = SIGNAL_CATALOGUE[type];
  return lean === 'either' ? ofZone : lean;
}

export function addZoneSignals(
  { zones, each, upper, lower, figuresAt }: ZoneReading,
  close: Float64Array,
  fromBar: number,
  found: Detection[],
): void {
  const upperDirection = directionOf(upper, 'bull');
  const lowerDirection = directionOf(lower, 'bear');
  const { length } = zones;
  for (let bar = 0, before = 0; bar < length;) {
    const first = bar++;
    const zone = zones[first];
    if (zone === 0 || each !== 'day') while (bar < length && zones[bar] === zone) bar++;
    if (zone === 0) continue;
    const isCrossing = zone + before === 0;
    before = zone;
    if (each === 'crossing' && !isCrossing) continue;
    if (each === 'exit' && (bar === length || zones[bar] !== 0)) continue;

    const since = each === 'exit' ? bar : first;
    const at = each === 'run' ? bar - 1 : since;
    if (at < fromBar) continue;
    found.push({
      type: zone > 0 ? upper : lower,
      direction: zone > 0 ? upperDirection : lowerDirection,
      since,
      at,
      anchors: [{ bar: at, price: close[at], role: 'signal' }],
      figures: figuresAt(at),
    });
  }
}
