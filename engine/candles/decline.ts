import { highestClose, larger, lowestClose, lowestPoint, percentMove, type Side } from '@/engine/series';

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

/** Whether the closes before `first` fall far enough, and recently enough, to be a decline. */
export function followsDecline({ close, atr }: Side, first: number): boolean {
  const latest = close[first - 1];
  const range = atr[first - 1];
  let top = close[first - 2];
  for (let back = 3; back <= RECENT.bars; back++) top = larger(top, close[first - back]);
  if (!atLeast(top, latest + RECENT.ranges * range)) return false;
  for (let back = RECENT.bars + 1; back <= DECLINE.trendDays; back++) top = larger(top, close[first - back]);
  return atLeast(top, latest + DECLINE.minTrendRanges * range);
}

/** The size of the decline before `first` in percent, if it is a trend and the candles `first`..`last` lie at its low. */
export function declineEndingIn(side: Side, first: number, last: number): number | undefined {
  const start = first - DECLINE.trendDays;
  const nearLow = lowestPoint(side, start, first - 1).price + LOW_TOLERANCE * side.atr[first - 1];
  if (!atMost(lowestPoint(side, first, last).price, nearLow)) return undefined;

  const top = highestClose(side, start, first - 1);
  const bottom = lowestClose(side, start, first - 1).price;
  const latest = side.close[first - 1];
  const fallPct = -percentMove(top, latest);
  const isTrend =
    atLeast(fallPct, DECLINE.minTrendPct) &&
    atMost(side.close[first - 2], top - EARLIER_RANGES * side.atr[first - 1]) &&
    atMost(latest, bottom + MAX_REBOUND * (top - bottom));
  return isTrend ? fallPct : undefined;
}
