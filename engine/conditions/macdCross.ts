import { MACD } from '@/engine/indicators';
import { newColumn } from '@/engine/series';

import type { Condition } from './condition';
import type { ZoneReading } from './signals';
import { sideOf } from './zones';

/** MACD crosses its signal line, or zero. */
export const macdCross: Condition = {
  types: ['macd_golden_cross', 'macd_dead_cross', 'macd_zero_cross'],
  thresholds: MACD,
  read({ upright: { close } }, { macd, macdSignal }) {
    const ofSignal = newColumn(Int8Array, close.length);
    const ofZero = newColumn(Int8Array, close.length);
    for (let bar = 0; bar < close.length; bar++) {
      ofSignal[bar] = sideOf(macd[bar], macdSignal[bar], close[bar]);
      ofZero[bar] = sideOf(macd[bar], 0, close[bar]);
    }
    const figuresAt: ZoneReading['figuresAt'] = (bar) => ({ macdPct: (100 * macd[bar]) / close[bar] });
    return [
      { zones: ofSignal, each: 'crossing', upper: 'macd_golden_cross', lower: 'macd_dead_cross', figuresAt },
      { zones: ofZero, each: 'crossing', upper: 'macd_zero_cross', lower: 'macd_zero_cross', figuresAt },
    ];
  },
};
