import { newColumn, percentMove } from '@/engine/series';

import type { Condition } from './condition';

const RULE = {
  /** Trading days; no 52 weeks hold more. */
  yearDays: 250,
  /** A stock that was halted for most of the year has no year's range. */
  minTradedDays: 125,
};

/** The day's high is above every high of the 52 weeks before it, or its low below every low. One day can be both. */
export const yearExtreme: Condition = {
  types: ['high_52w', 'low_52w'],
  thresholds: RULE,
  read({ upright: { day, close, lastAsHigh, lastAsLow } }) {
    const yearStarts = newColumn(Int32Array, day.length);
    const highs = newColumn(Int8Array, day.length);
    const lows = newColumn(Int8Array, day.length);
    for (let bar = RULE.minTradedDays, start = 0; bar < day.length; bar++) {
      while (day[bar] - day[start] > RULE.yearDays) start++;
      if (day[bar] - day[0] < RULE.yearDays || bar - start < RULE.minTradedDays) continue;
      yearStarts[bar] = start;
      if (lastAsHigh[bar] < start) highs[bar] = 1;
      if (lastAsLow[bar] < start) lows[bar] = -1;
    }
    return [highs, lows].map((zones) => ({
      zones,
      each: 'run',
      upper: 'high_52w',
      lower: 'low_52w',
      figuresAt: (bar) => ({ yearChangePct: percentMove(close[yearStarts[bar]], close[bar]) }),
    }));
  },
};
