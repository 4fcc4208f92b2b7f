import type { Condition } from './condition';
import { limitReached, runsOf } from './zones';

const LIMITS = { over: 105, under: 95 };

/** Close ÷ moving average × 100 is at least 105 or at most 95. */
export function disparity(averageDays: 20 | 60): Condition {
  const [upper, lower] = [`disparity${averageDays}_over`, `disparity${averageDays}_under`] as const;
  return {
    types: [upper, lower],
    thresholds: { ...LIMITS, averageDays },
    detect({ upright: { close } }, indicators) {
      const average = indicators[`ma${averageDays}`];
      const disparityAt = (bar: number): number => (100 * close[bar]) / average[bar];
      const zones = new Int8Array(close.length);
      for (let bar = 0; bar < zones.length; bar++) {
        zones[bar] = limitReached(disparityAt(bar), LIMITS.under, LIMITS.over);
      }
      return runsOf(zones, close, { upper, lower, figuresAt: (bar) => ({ disparity: disparityAt(bar) }) });
    },
  };
}
