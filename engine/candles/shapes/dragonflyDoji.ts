import { atLeast, atMost, bodyPct, lengthOf, lowerShadowPct, upperShadowPct } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';

const RULE = { minLengthRanges: 0.7, maxBodyPct: 8, maxOtherShadowPct: 12 };

/** Opens and closes at nearly one price, at the top of a long lower shadow. A bar locked at the limit has none. */
export const dragonflyDoji: CandleShape = {
  upright: 'dragonfly_doji',
  mirrored: 'gravestone_doji',
  bars: 1,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(lengthOf(side, bar), RULE.minLengthRanges * side.atr[bar - 1]) &&
    atMost(bodyPct(side, bar), RULE.maxBodyPct) &&
    atMost(upperShadowPct(side, bar), RULE.maxOtherShadowPct),
  figures: (side, bar) => ({ shadowPct: lowerShadowPct(side, bar) }),
};
