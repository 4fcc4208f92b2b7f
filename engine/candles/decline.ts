import { highestClose, lowestClose, lowestPoint, percentMove, type Side } from '@/engine/series';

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

function isUnderWay({ close, atr }: Side, first: number): boolean {
  const level = close[first - 1] + RECENT.ranges * atr[first - 1];
  for (let bar = first - RECENT.bars; bar < first - 1; bar++) if (atLeast(close[bar], level)) return true;
  return false;
}

/** The readable bars, from `fromBar` on, whose previous closes make a decline. */
export function barsAfterDecline(side: Side, fromBar: number): number[] {
  const { close, atr, readable } = side;
  const { trendDays, minTrendRanges } = DECLINE;
  const found: number[] = [];
  // No close of the trend's days is above it, which spares most bars the search for a high one.
  let ceiling = Infinity;
  for (let first = Math.max(trendDays, fromBar); first < close.length; first++) {
    const level = close[first - 1] + minTrendRanges * atr[first - 1];
    if (close[first - 2] > ceiling) ceiling = close[first - 2];
    if (!atLeast(ceiling, level) || readable[first] === 0) continue;

    let top = -Infinity;
    for (let bar = first - trendDays; bar < first - 1 && top < level; bar++)
      if (close[bar] > top) top = close[bar];
    if (!atLeast(top, level)) ceiling = top;
    else if (isUnderWay(side, first)) found.push(first);
  }
  return found;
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
