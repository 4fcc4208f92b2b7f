import { atMost, bodyPct, lowerShadowPct, upperShadowPct } from '@/engine/candles/measure';
import { PIN_RULE } from '@/engine/candles/pin';
import type { CandleShape } from '@/engine/candles/shape';

const RULE = { minLengthRanges: PIN_RULE.minLengthRanges, maxBodyPct: 8, maxOtherShadowPct: 12 };

/** Opens and closes at nearly one price, at the top of a long lower shadow. A bar locked at the limit has none. */
export const dragonflyDoji: CandleShape = {
  upright: 'dragonfly_doji',
  mirrored: 'gravestone_doji',
  bars: 1,
  thresholds: RULE,
  matches: (side, bar) =>
    atMost(bodyPct(side, bar), RULE.maxBodyPct) && atMost(upperShadowPct(side, bar), RULE.maxOtherShadowPct),
  figures: (side, bar) => ({ shadowPct: lowerShadowPct(side, bar) }),
};
