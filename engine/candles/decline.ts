import { exceeds, lowestPoint, percentMove, type Side } from '@/engine/series';

import { atLeast, atMost, bodyBottom } from './measure';

export const DECLINE = { trendDays: 10, minTrendRanges: 2.5, minTrendPct: 4 };

/** So much of the decline must come before the pattern's own candles. */
const EARLIER_RANGES = 1.5;

/**
 * How far price fell into the candles `first`..`last`, in percent, from its highest close of the days before to
 * their lowest body. Undefined unless that is a real decline and they make its low.
 */
export function declineEndingIn(side: Side, first: number, last: number): number | undefined {
  const start = first - DECLINE.trendDays;
  if (exceeds(lowestPoint(side, first, last).price, lowestPoint(side, start, first - 1).price))
    return undefined;

  let top = -Infinity;
  for (let bar = start; bar < first; bar++) top = Math.max(top, side.close[bar]);
  let bottom = Infinity;
  for (let bar = first; bar <= last; bar++) bottom = Math.min(bottom, bodyBottom(side, bar));

  const range = side.atr[first - 1];
  const fallPct = -percentMove(top, bottom);
  const isDecline =
    atMost(side.close[first - 1], top - EARLIER_RANGES * range) &&
    atLeast(top - bottom, DECLINE.minTrendRanges * range) &&
    atLeast(fallPct, DECLINE.minTrendPct);
  return isDecline ? fallPct : undefined;
}
