import { atLeast, bodyPct, riseOf } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { percentMove } from '@/engine/series';

const RULE = { minBodyRanges: 2, minMovePct: 3, minBodyPct: 70 };

/** A rising body far longer than the stock's usual day, with little shadow. */
export const longCandle: CandleShape = {
  upright: 'long_bull_candle',
  mirrored: 'long_bear_candle',
  bars: 1,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(riseOf(side, bar), RULE.minBodyRanges * side.atr[bar - 1]) &&
    atLeast(bodyPct(side, bar), RULE.minBodyPct) &&
    atLeast(percentMove(side.open[bar], side.close[bar]), RULE.minMovePct),
  figures: (side, bar) => ({ bodyRanges: riseOf(side, bar) / side.atr[bar - 1] }),
};
