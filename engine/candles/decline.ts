import { lowestPoint, percentMove, tieMargin, type Side } from '@/engine/series';

import { atLeast, atMost } from './measure';

export const DECLINE = { trendDays: 10, minTrendRanges: 1.8, minTrendPct: 3 };

/** The decline must still be under way: so many average ranges of it fall within its last bars. */
const RECENT = { bars: 5, ranges: 0.7 };
/** One day is no trend: so many average ranges of the decline must come before its last bar. */
const EARLIER_RANGES = 0.7;
/** The share of the decline that its last close may already have won back. */
const MAX_REBOUND = 0.3;
/** How far above the decline's low a pattern may sit, in average ranges. */
const LOW_TOLERANCE = 0.3;

/** Whether any of the `bars` closes before `first` reached `level`. It runs on every bar, so it does not branch. */
function reached({ close }: Side, first: number, bars: number, level: number): boolean {
  const least = level - tieMargin(level);
  let count = 0;
  for (let bar = first - bars; bar < first - 1; bar++) count += Number(close[bar] >= least);
  return count > 0;
}

/** Whether the closes before `first` make a decline. */
export function followsDecline(side: Side, first: number): boolean {
  const latest = side.close[first - 1];
  const range = side.atr[first - 1];
  return (
    reached(side, first, DECLINE.trendDays, latest + DECLINE.minTrendRanges * range) &&
    reached(side, first, RECENT.bars, latest + RECENT.ranges * range)
  );
}

/** The size of that decline in percent, if it is a trend and the candles `first`..`last` lie at its low. */
export function declineEndingIn(side: Side, first: number, last: number): number | undefined {
  const start = first - DECLINE.trendDays;
  const nearLow = lowestPoint(side, start, first - 1).price + LOW_TOLERANCE * side.atr[first - 1];
  if (!atMost(lowestPoint(side, first, last).price, nearLow)) return undefined;

  let top = -Infinity;
  let bottom = Infinity;
  for (let bar = start; bar < first; bar++) {
    top = Math.max(top, side.close[bar]);
    bottom = Math.min(bottom, side.close[bar]);
  }
  const latest = side.close[first - 1];
  const fallPct = -percentMove(top, latest);
  const isTrend =
    atLeast(fallPct, DECLINE.minTrendPct) &&
    atMost(side.close[first - 2], top - EARLIER_RANGES * side.atr[first - 1]) &&
    atMost(latest, bottom + MAX_REBOUND * (top - bottom));
  return isTrend ? fallPct : undefined;
}
