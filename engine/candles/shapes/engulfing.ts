import { atLeast, atMost, fallOf, isSolid, riseOf } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds } from '@/engine/series';

const RULE = { minFirstBodyRanges: 0.2, minBodyRanges: 0.6, minBodyMultiple: 1.2 };

/** A rising body that covers the falling body before it. It need not cover the shadows. */
export const engulfing: CandleShape = {
  upright: 'bullish_engulfing',
  mirrored: 'bearish_engulfing',
  bars: 2,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(riseOf(side, bar), RULE.minBodyRanges * side.atr[bar - 2]) &&
    atLeast(fallOf(side, bar - 1), RULE.minFirstBodyRanges * side.atr[bar - 2]) &&
    atMost(side.open[bar], side.close[bar - 1]) &&
    exceeds(side.close[bar], side.open[bar - 1]) &&
    atLeast(riseOf(side, bar), RULE.minBodyMultiple * fallOf(side, bar - 1)) &&
    isSolid(side, bar),
  figures: (side, bar) => ({ bodyMultiple: riseOf(side, bar) / fallOf(side, bar - 1) }),
};
