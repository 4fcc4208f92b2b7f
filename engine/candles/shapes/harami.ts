import { atLeast, atMost, fallOf, isSolid, lengthOf, riseOf } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds } from '@/engine/series';

const RULE = { minFirstBodyRanges: 0.9, maxInnerBodyPct: 50 };

/** A small rising candle whose body lies inside the long falling body before it. */
export const harami: CandleShape = {
  upright: 'bullish_harami',
  mirrored: 'bearish_harami',
  bars: 2,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(fallOf(side, bar - 1), RULE.minFirstBodyRanges * side.atr[bar - 2]) &&
    exceeds(side.open[bar], side.close[bar - 1]) &&
    exceeds(side.close[bar], side.open[bar]) &&
    exceeds(side.open[bar - 1], side.close[bar]) &&
    atMost(100 * riseOf(side, bar), RULE.maxInnerBodyPct * fallOf(side, bar - 1)) &&
    atMost(lengthOf(side, bar), fallOf(side, bar - 1)) &&
    isSolid(side, bar - 1),
  figures: (side, bar) => ({ innerBodyPct: (100 * riseOf(side, bar)) / fallOf(side, bar - 1) }),
};
