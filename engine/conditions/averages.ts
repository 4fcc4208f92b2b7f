import { newColumn, percentMove } from '@/engine/series';

import type { Condition } from './condition';
import { sideOf } from './zones';

/** The 5, 20, 60 and 120-day averages lie in order; the 20-day average crosses the 60-day one. */
export const averages: Condition = {
  types: ['ma_aligned_up', 'ma_aligned_down', 'ma_golden_cross', 'ma_dead_cross'],
  thresholds: { weekDays: 5, monthDays: 20, quarterDays: 60, halfYearDays: 120 },
  read({ upright: { close } }, { ma5, ma20, ma60, ma120 }) {
    const sides = newColumn(Int8Array, close.length);
    const aligned = newColumn(Int8Array, close.length);
    for (let bar = 0; bar < close.length; bar++) {
      const side = (sides[bar] = sideOf(ma20[bar], ma60[bar], close[bar]));
      if (
        sideOf(ma60[bar], ma120[bar], close[bar]) === side &&
        sideOf(ma5[bar], ma20[bar], close[bar]) === side
      )
        aligned[bar] = side;
    }
    return [
      {
        zones: aligned,
        each: 'run',
        upper: 'ma_aligned_up',
        lower: 'ma_aligned_down',
        figuresAt: (bar) => ({ averagesApartPct: percentMove(ma120[bar], ma5[bar]) }),
      },
      {
        zones: sides,
        each: 'crossing',
        upper: 'ma_golden_cross',
        lower: 'ma_dead_cross',
        figuresAt: (bar) => ({ fromAveragePct: percentMove(ma20[bar], close[bar]) }),
      },
    ];
  },
};
