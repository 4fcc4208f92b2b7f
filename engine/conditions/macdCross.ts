import { MACD } from '@/engine/indicators';

import type { Condition } from './condition';
import { crossings, eventsOf, sidesOf, type ZoneSignals } from './zones';

/** MACD crosses its signal line, or zero. */
export const macdCross: Condition = {
  types: ['macd_golden_cross', 'macd_dead_cross', 'macd_zero_cross'],
  thresholds: MACD,
  detect({ upright: { close } }, { macd, macdSignal }) {
    const ofSignal = sidesOf(close, macd, macdSignal);
    const ofZero = sidesOf(close, macd);
    const figuresAt: ZoneSignals['figuresAt'] = (bar) => ({ macdPct: (100 * macd[bar]) / close[bar] });
    return eventsOf(crossings(ofSignal), close, {
      upper: 'macd_golden_cross',
      lower: 'macd_dead_cross',
      figuresAt,
    }).concat(
      eventsOf(crossings(ofZero), close, { upper: 'macd_zero_cross', lower: 'macd_zero_cross', figuresAt }),
    );
  },
};
