import { lowestPoint, percentMove, tieMargin, type Side } from '@/engine/series';

import { atMost } from './measure';

export const DECLINE = { trendDays: 10, minTrendRanges: 1.7, minTrendPct: 3 };

/** The decline must still be under way: so many average ranges of it fall within its last bars. */
const RECENT = { bars: 5, ranges: 0.7 };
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

/** The size of that decline in percent, if it is large enough and the candles `first`..`last` lie at its low. */
export function declineEndingIn(side: Side, first: number, last: number): number | undefined {
  const start = first - DECLINE.trendDays;
  const nearLow = lowestPoint(side, start, first - 1).price + LOW_TOLERANCE * side.atr[first - 1];
  if (!atMost(lowestPoint(side, first, last).price, nearLow)) return undefined;
  let top = -Infinity;
  for (let bar = start; bar < first; bar++) top = Math.max(top, side.close[bar]);
  const fallPct = -percentMove(top, side.close[first - 1]);
  return atMost(DECLINE.minTrendPct, fallPct) ? fallPct : undefined;
}
