import { atLeast, atMost, bodyPct, lengthOf, lowerShadowPct, upperShadowPct } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds } from '@/engine/series';

const RULE = { minLengthRanges: 0.7, minShadowMultiple: 2, maxOtherShadowPct: 15, minBodyPct: 8 };

/** A small body on top of a long lower shadow. With less of a body it is a dragonfly doji. */
export const hammer: CandleShape = {
  upright: 'hammer',
  mirrored: 'shooting_star',
  bars: 1,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(lengthOf(side, bar), RULE.minLengthRanges * side.atr[bar - 1]) &&
    atMost(upperShadowPct(side, bar), RULE.maxOtherShadowPct) &&
    atLeast(lowerShadowPct(side, bar), RULE.minShadowMultiple * bodyPct(side, bar)) &&
    exceeds(bodyPct(side, bar), RULE.minBodyPct),
  figures: (side, bar) => ({ shadowPct: lowerShadowPct(side, bar) }),
};
