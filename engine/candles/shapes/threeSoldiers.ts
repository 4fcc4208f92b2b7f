import { atLeast, atMost, isSolid, isUnbroken, riseOf, upperShadowPct } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds, meanClose, percentMove, type Side } from '@/engine/series';

const RULE = {
  trendDays: 10,
  minMoveRanges: 1.5,
  minMovePct: 3,
  minBodyRanges: 0.4,
  /** The shortest body against the longest. */
  minShortestPct: 30,
  maxShadowPct: 35,
  maxGapRanges: 0.2,
  minBelowRanges: 0.25,
};

const movePctOf = (side: Side, last: number): number => percentMove(side.open[last - 2], side.close[last]);

function isSoldier(side: Side, bar: number, range: number): boolean {
  return (
    atLeast(riseOf(side, bar), RULE.minBodyRanges * range) &&
    isSolid(side, bar) &&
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

/** Soldiers may set out a few days after a decline's low, so it is enough that price is still under its average. */
function startsLow(side: Side, first: number, range: number): boolean {
  const { close } = side;
  const average = meanClose(side, first - RULE.trendDays, first - 1);
  return atMost(Math.max(close[first - 2], close[first - 1]), average - RULE.minBelowRanges * range);
}

function marches(side: Side, first: number, range: number): boolean {
  for (let bar = first; bar < first + 3; bar++) {
    if (!isSoldier(side, bar, range) || (bar > first && !stepsUp(side, bar, range))) return false;
  }
  const bodies = [0, 1, 2].map((later) => riseOf(side, first + later));
  const areAlike = atLeast(100 * Math.min(...bodies), RULE.minShortestPct * Math.max(...bodies));
  return areAlike && isUnbroken(side, first, first + 2) && startsLow(side, first, range);
}

/** From a low price, three long rising candles, each opening about within the last body and closing near its high. */
export const threeSoldiers: CandleShape = {
  upright: 'three_white_soldiers',
  mirrored: 'three_black_crows',
  bars: 3,
  thresholds: RULE,
  matches(side, bar) {
    const range = side.atr[bar - 3];
    const move = side.close[bar] - side.open[bar - 2];
    return (
      atLeast(move, RULE.minMoveRanges * range) &&
      marches(side, bar - 2, range) &&
      atLeast(movePctOf(side, bar), RULE.minMovePct)
    );
  },
  figures: (side, bar) => ({ threeDayMovePct: movePctOf(side, bar) }),
};
