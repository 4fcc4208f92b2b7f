import { RSI } from '@/engine/indicators';
import { exceeds, newColumn } from '@/engine/series';

import type { Condition } from './condition';

const RULE = { ...RSI, overbought: 70, oversold: 30 };

/** RSI above 70 or below 30. */
export const rsiZone: Condition = {
  types: ['rsi_overbought', 'rsi_oversold'],
  thresholds: RULE,
  read(_series, { rsi }) {
    const { overbought, oversold } = RULE;
    const zones = newColumn(Int8Array, rsi.length);
    for (let bar = 0; bar < zones.length; bar++) {
      zones[bar] = Number(exceeds(rsi[bar], overbought)) - Number(exceeds(oversold, rsi[bar]));
    }
    return [
      {
        zones,
        each: 'run',
        upper: 'rsi_overbought',
        lower: 'rsi_oversold',
        figuresAt: (bar) => ({ rsi: rsi[bar] }),
      },
    ];
  },
};
