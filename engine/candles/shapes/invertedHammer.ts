import { atLeast, atMost, bodyPct, lengthOf, lowerShadowPct, upperShadowPct } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds } from '@/engine/series';

const RULE = { minLengthRanges: 0.7, minShadowMultiple: 2, maxOtherShadowPct: 15, minBodyPct: 8 };

/** A small body under a long upper shadow. Mirrored, it has a hammer's shape after a rise: the hanging man. */
export const invertedHammer: CandleShape = {
  upright: 'inverted_hammer',
  mirrored: 'hanging_man',
  bars: 1,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(lengthOf(side, bar), RULE.minLengthRanges * side.atr[bar - 1]) &&
    atMost(lowerShadowPct(side, bar), RULE.maxOtherShadowPct) &&
    atLeast(upperShadowPct(side, bar), RULE.minShadowMultiple * bodyPct(side, bar)) &&
    exceeds(bodyPct(side, bar), RULE.minBodyPct),
  figures: (side, bar) => ({ shadowPct: upperShadowPct(side, bar) }),
};
