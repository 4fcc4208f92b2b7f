import { lowerShadowPct, upperShadowPct } from '@/engine/candles/measure';
import { isPin, PIN_RULE } from '@/engine/candles/pin';
import type { CandleShape } from '@/engine/candles/shape';

/** A small body under a long upper shadow. Mirrored, it has a hammer's shape after a rise: the hanging man. */
export const invertedHammer: CandleShape = {
  upright: 'inverted_hammer',
  mirrored: 'hanging_man',
  bars: 1,
  thresholds: PIN_RULE,
  matches: (side, bar) => isPin(side, bar, lowerShadowPct(side, bar)),
  figures: (side, bar) => ({ shadowPct: upperShadowPct(side, bar) }),
};
