import { SIGNAL_CATALOGUE, type Direction, type SignalKey } from '@/domain/signals';
import { newColumn, tieMargin } from '@/engine/series';
import type { Detection } from '@/engine/types';

/** For each bar: 1 where a rule's upper condition holds, -1 where its lower one does, and otherwise 0. */
export type Zones = Int8Array;

/** The signal types of the two zones, and the measurements to report with them. */
export interface ZoneSignals {
  upper: SignalKey;
  lower: SignalKey;
  figuresAt: (bar: number) => Record<string, number>;
}

/** 1 if `a` is above `b` and -1 if below; 0 for a tie at the size of `price`, and for the NaN of a warm-up. */
export function sideOf(a: number, b: number, price: number): number {
  const margin = tieMargin(price);
  return +(a - b > margin) - +(b - a > margin);
}

/** On which side of `others` each value lies; without `others`, on which side of zero. */
export function sidesOf(close: Float64Array, values: Float64Array, others?: Float64Array): Zones {
  const sides = newColumn(Int8Array, close.length);
  for (let bar = 0; bar < sides.length; bar++)
    sides[bar] = sideOf(values[bar], others ? others[bar] : 0, close[bar]);
  return sides;
}

/** A line that is a multiple of a column. */
interface Limit {
  column: Float64Array;
  times: number;
}

/** Where the close is at or beyond a limit. Limits that coincide or are NaN are never reached. */
export function limitsReached(
  close: Float64Array,
  { column: lower, times: lowerTimes }: Limit,
  { column: upper, times: upperTimes }: Limit,
): Zones {
  const zones = newColumn(Int8Array, close.length);
  for (let bar = 0; bar < zones.length; bar++) {
    const price = close[bar];
    const margin = tieMargin(price);
    zones[bar] = +(price - lower[bar] * lowerTimes > margin) - +(upper[bar] * upperTimes - price > margin);
  }
  return zones;
}

/** Marks each bar whose side is opposite to the last side taken. To touch and turn back is not to cross. */
export function crossings(sides: Zones): Zones {
  const crossed = newColumn(Int8Array, sides.length);
  for (let bar = 0, last = 0; bar < sides.length; bar++) {
    if (sides[bar] === 0) continue;
    if (sides[bar] + last === 0) crossed[bar] = sides[bar];
    last = sides[bar];
  }
  return crossed;
}

function directionOf(type: SignalKey, ofZone: Direction): Direction {
  const { lean } = SIGNAL_CATALOGUE[type];
  return lean === 'either' ? ofZone : lean;
}

function detect(zones: Zones, close: Float64Array, signals: ZoneSignals, joinsDays: boolean): Detection[] {
  const { upper, lower, figuresAt } = signals;
  const upperDirection = directionOf(upper, 'bull');
  const lowerDirection = directionOf(lower, 'bear');
  const found: Detection[] = [];
  for (let at = 0; at < zones.length; at++) {
    const zone = zones[at];
    if (zone === 0) continue;
    const since = at;
    while (joinsDays && at + 1 < zones.length && zones[at + 1] === zone) at++;
    found.push({
      type: zone > 0 ? upper : lower,
      direction: zone > 0 ? upperDirection : lowerDirection,
      since,
      at,
      anchors: [{ bar: at, price: close[at], role: 'signal' }],
      figures: figuresAt(at),
    });
  }
  return found;
}

/** One signal for each unbroken run in a zone, anchored and measured on the run's latest bar. */
export function runsOf(zones: Zones, close: Float64Array, signals: ZoneSignals): Detection[] {
  return detect(zones, close, signals, true);
}

/** One signal for each marked bar. */
export function eventsOf(zones: Zones, close: Float64Array, signals: ZoneSignals): Detection[] {
  return detect(zones, close, signals, false);
}
