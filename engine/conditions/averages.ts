import { newColumn, percentMove } from '@/engine/series';

import type { Condition } from './condition';
import { crossings, eventsOf, runsOf, sidesOf, type Zones } from './zones';

/** The side that all three take, where they take the same. */
function agreement(first: Zones, second: Zones, third: Zones): Zones {
  const agreed = newColumn(Int8Array, first.length);
  for (let bar = 0; bar < agreed.length; bar++) {
    if (first[bar] === second[bar] && first[bar] === third[bar]) agreed[bar] = first[bar];
  }
  return agreed;
}

/** The 5, 20, 60 and 120-day averages lie in order; the 20-day average crosses the 60-day one. */
export const averages: Condition = {
  types: ['ma_aligned_up', 'ma_aligned_down', 'ma_golden_cross', 'ma_dead_cross'],
  thresholds: { weekDays: 5, monthDays: 20, quarterDays: 60, halfYearDays: 120 },
  detect({ upright: { close } }, { ma5, ma20, ma60, ma120 }) {
    const sides = sidesOf(close, ma20, ma60);
    const aligned = agreement(sidesOf(close, ma5, ma20), sides, sidesOf(close, ma60, ma120));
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
