import type { Condition } from './condition';
import { limitsReached } from './zones';

const LIMITS = { over: 105, under: 95 };

/** Close ÷ moving average × 100 is at least 105 or at most 95. */
export function disparity(averageDays: 20 | 60): Condition {
  const [upper, lower] = [`disparity${averageDays}_over`, `disparity${averageDays}_under`] as const;
  const averageName = `ma${averageDays}` as const;
  return {
    types: [upper, lower],
    thresholds: { ...LIMITS, averageDays },
    read({ upright: { close } }, indicators) {
      const average = indicators[averageName];
      const zones = limitsReached(
        close,
        { column: average, times: LIMITS.under / 100 },
        { column: average, times: LIMITS.over / 100 },
      );
      return [
        {
          zones,
          each: 'run',
          upper,
          lower,
          figuresAt: (bar) => ({ disparity: (100 * close[bar]) / average[bar] }),
        },
      ];
    },
  };
}
