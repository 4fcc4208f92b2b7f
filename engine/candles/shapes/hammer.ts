import { lowerShadowPct, upperShadowPct } from '@/engine/candles/measure';
import { isPin, PIN_RULE } from '@/engine/candles/pin';
import type { CandleShape } from '@/engine/candles/shape';

/** A small body on top of a long lower shadow. With less of a body it is a dragonfly doji. */
export const hammer: CandleShape = {
  upright: 'hammer',
  mirrored: 'shooting_star',
  bars: 1,
  thresholds: PIN_RULE,
  matches: (side, bar) => isPin(side, bar, upperShadowPct(side, bar)),
  figures: (side, bar) => ({ shadowPct: lowerShadowPct(side, bar) }),
};
