import { exceeds, meanVolume, newColumn, percentMove, type Side } from '@/engine/series';

import type { Condition } from './condition';
import { sideOf, type Zones } from './zones';

const RULE = {
  multiple: 3,
  averageDays: 20,
  /** Orders pile up during a halt, so the first days after one are not judged. */
  reopeningDays: 5,
};

function surgesOf({ day, open, close, volume }: Side): Zones {
  const surges = newColumn(Int8Array, close.length);
  let recentVolume = 0;
  for (let bar = 0; bar < close.length; bar++) {
    if (bar >= RULE.averageDays) {
      const isSettled = day[bar] - day[bar - RULE.reopeningDays] === RULE.reopeningDays;
      if (isSettled && !exceeds(RULE.multiple * recentVolume, RULE.averageDays * volume[bar])) {
        surges[bar] =
          sideOf(close[bar], close[bar - 1], close[bar]) || sideOf(close[bar], open[bar], close[bar]);
      }
      recentVolume -= volume[bar - RULE.averageDays];
    }
    recentVolume += volume[bar];
  }
  return surges;
}

/** Volume of three times the recent average. It leans with the day's change or, failing that, with its body. */
export const volumeSurge: Condition = {
  types: ['volume_surge'],
  thresholds: RULE,
  read({ upright }) {
    const { close, volume } = upright;
    return [
      {
        zones: surgesOf(upright),
        each: 'day',
        upper: 'volume_surge',
        lower: 'volume_surge',
        figuresAt: (bar) => ({
          surgeMultiple: volume[bar] / meanVolume(upright, bar - RULE.averageDays, bar - 1),
          dayChangePct: percentMove(close[bar - 1], close[bar]),
        }),
      },
    ];
  },
};
