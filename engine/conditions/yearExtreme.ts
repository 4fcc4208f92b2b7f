import { newColumn, percentMove, type Side } from '@/engine/series';

import type { Condition } from './condition';
import { runsOf, type Zones, type ZoneSignals } from './zones';

const RULE = {
  /** Trading days; no 52 weeks hold more. */
  yearDays: 250,
  /** A stock that was halted for most of the year has no year's range. */
  minTradedDays: 125,
};

/** For each bar, the first bar of the year before it; -1 where the stock has no such year. */
function yearStarts(day: Int32Array): Int32Array {
  const starts = newColumn(Int32Array, day.length).fill(-1);
  for (let bar = 0, start = 0; bar < day.length; bar++) {
    while (day[bar] - day[start] > RULE.yearDays) start++;
    if (day[bar] - day[0] >= RULE.yearDays && bar - start >= RULE.minTradedDays) starts[bar] = start;
  }
  return starts;
}

function newHighs({ lastAsHigh, sign }: Side, starts: Int32Array): Zones {
  const zones = newColumn(Int8Array, starts.length);
  for (let bar = 0; bar < zones.length; bar++) if (lastAsHigh[bar] < starts[bar]) zones[bar] = sign;
  return zones;
}

/** The day's high is above every high of the 52 weeks before it, or its low below every low. */
export const yearExtreme: Condition = {
  types: ['high_52w', 'low_52w'],
  thresholds: RULE,
  detect({ upright, mirrored }) {
    const { day, close } = upright;
    const starts = yearStarts(day);
    const signals: ZoneSignals = {
      upper: 'high_52w',
      lower: 'low_52w',
      figuresAt: (bar) => ({ yearChangePct: percentMove(close[starts[bar]], close[bar]) }),
    };
    const highs = runsOf(newHighs(upright, starts), close, signals);
    const lows = runsOf(newHighs(mirrored, starts), close, signals);
    return highs.concat(lows);
  },
};
