import { percentMove } from '@/engine/series';

import type { Condition } from './condition';
import { crossings, eventsOf, runsOf, sidesOf } from './zones';

/** The 5, 20, 60 and 120-day averages lie in order; the 20-day average crosses the 60-day one. */
export const averages: Condition = {
  types: ['ma_aligned_up', 'ma_aligned_down', 'ma_golden_cross', 'ma_dead_cross'],
  thresholds: { weekDays: 5, monthDays: 20, quarterDays: 60, halfYearDays: 120 },
  detect({ upright: { close } }, { ma5, ma20, ma60, ma120 }) {
    const sides = sidesOf(close, ma20, ma60);
    const ofLongest = sidesOf(close, ma60, ma120);
    const aligned = sidesOf(close, ma5, ma20);
    for (let bar = 0; bar < aligned.length; bar++) {
      if (aligned[bar] !== sides[bar] || aligned[bar] !== ofLongest[bar]) aligned[bar] = 0;
    }
    const alignments = runsOf(aligned, close, {
      upper: 'ma_aligned_up',
      lower: 'ma_aligned_down',
      figuresAt: (bar) => ({ averagesApartPct: percentMove(ma120[bar], ma5[bar]) }),
    });
    const crosses = eventsOf(crossings(sides), close, {
      upper: 'ma_golden_cross',
      lower: 'ma_dead_cross',
      figuresAt: (bar) => ({ fromAveragePct: percentMove(ma20[bar], close[bar]) }),
    });
    return alignments.concat(crosses);
  },
};
