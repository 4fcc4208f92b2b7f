import { atLeast, atMost, riseOf, upperShadowPct } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds, percentMove, type Side } from '@/engine/series';

const RULE = { minBodyRanges: 0.5, maxShadowPct: 30, maxGapRanges: 0.15 };

function isSoldier(side: Side, bar: number, range: number): boolean {
  return (
    atLeast(riseOf(side, bar), RULE.minBodyRanges * range) &&
    atMost(upperShadowPct(side, bar), RULE.maxShadowPct)
  );
}

function stepsUp({ open, close }: Side, bar: number, range: number): boolean {
  return (
    exceeds(open[bar], open[bar - 1]) &&
    atMost(open[bar], close[bar - 1] + RULE.maxGapRanges * range) &&
    exceeds(close[bar], close[bar - 1])
  );
}

/** Three long rising candles, each opening within the last body and closing near its high. */
export const threeSoldiers: CandleShape = {
  upright: 'three_white_soldiers',
  mirrored: 'three_black_crows',
  bars: 3,
  reverses: false,
  thresholds: RULE,
  matches(side, bar) {
    const range = side.atr[bar - 3];
    return (
      isSoldier(side, bar, range) &&
      isSoldier(side, bar - 1, range) &&
      isSoldier(side, bar - 2, range) &&
      stepsUp(side, bar, range) &&
      stepsUp(side, bar - 1, range)
    );
  },
  figures: (side, bar) => ({ threeDayMovePct: percentMove(side.open[bar - 2], side.close[bar]) }),
};
