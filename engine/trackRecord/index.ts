import { directionsOf, SIGNAL_KEYS, type Direction, type SignalKey } from '@/domain/signals';
import { MIN_TRACK_CASES, TRACK_HORIZONS, type SignalRecord } from '@/domain/snapshot';
import type { Bars, Detection } from '@/engine/types';

import { HorizonTally } from './horizonTally';
import { percentOf } from './moveStats';

/** What followed each signal type in a market of `dayCount` trading days, gathered a stock at a time. */
export class TrackRecorder {
  private readonly horizons: HorizonTally[];
  /** Patterns that were seen forming and have since been decided, and those that completed each way. */
  private readonly endings = new Map(SIGNAL_KEYS.map((type) => [type, { decided: 0, bull: 0, bear: 0 }]));

  constructor(dayCount: number) {
    this.horizons = TRACK_HORIZONS.map((days) => new HorizonTally(days, dayCount));
  }

  add(bars: Bars, holderScales: number[], detections: Detection[]): void {
    for (const horizon of this.horizons) horizon.add(bars, holderScales, detections);
    for (const { type, direction, since, at, pattern } of detections) {
      if (!pattern || pattern.state === 'forming') continue;
      const isCompleted = pattern.state === 'completed';
      if (isCompleted && since === at) continue;
      const endings = this.endings.get(type)!;
      endings.decided++;
      if (isCompleted) endings[direction]++;
    }
  }

  /** In catalogue order; a type and direction with too few cases for any figure is left out. */
  records(): SignalRecord[] {
    return SIGNAL_KEYS.flatMap((type) =>
      directionsOf(type).map((direction) => this.recordOf(type, direction)),
    ).filter((record) => record.horizons.length > 0 || record.completion);
  }

  private recordOf(type: SignalKey, direction: Direction): SignalRecord {
    const { decided, [direction]: completed } = this.endings.get(type)!;
    return {
      type,
      direction,
      horizons: this.horizons.flatMap((horizon) => horizon.record(type, direction) ?? []),
      ...(decided >= MIN_TRACK_CASES && {
        completion: { cases: decided, completedPct: percentOf(completed / decided) },
      }),
    };
  }
}
