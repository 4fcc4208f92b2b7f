import { RSI } from '@/engine/indicators';
import { exceeds } from '@/engine/series';

import type { Condition } from './condition';
import { runsOf } from './zones';

const RULE = { ...RSI, overbought: 70, oversold: 30 };

/** RSI above 70 or below 30. */
export const rsiZone: Condition = {
  types: ['rsi_overbought', 'rsi_oversold'],
  thresholds: RULE,
  detect({ upright: { close } }, { rsi }) {
    const zones = new Int8Array(close.length);
    for (let bar = 0; bar < zones.length; bar++) {
      if (exceeds(rsi[bar], RULE.overbought)) zones[bar] = 1;
      else if (exceeds(RULE.oversold, rsi[bar])) zones[bar] = -1;
    }
    return runsOf(zones, close, {
      upper: 'rsi_overbought',
      lower: 'rsi_oversold',
      figuresAt: (bar) => ({ rsi: rsi[bar] }),
    });
  },
};
