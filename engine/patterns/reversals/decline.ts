import type { BarPoint } from '@/domain/signals';
import { leadStart } from '@/engine/patterns/core';
import { smaller, tieMargin, type Side, type Turn } from '@/engine/series';

/** Over fewer bars than this, a bounce against the trend passes for the trend. */
const MIN_TREND_BARS = 25;

function trendStart(side: Side, first: Turn, last: Turn): number {
  return leadStart(side, first.bar, Math.max(last.bar, first.bar + MIN_TREND_BARS));
}

/** The highest close from which price fell to the first low without having been lower on the way. */
export function declineStart(side: Side, first: Turn, last: Turn): BarPoint {
  const { close } = side;
  const from = Math.max(trendStart(side, first, last), first.bar - first.reach);
  const margin = tieMargin(first.price);
  let best = first.bar - 1;
  for (let bar = best - 1, toBeat = close[best] + margin; bar >= from; bar--) {
    if (close[bar] <= toBeat) continue;
    best = bar;
    toBeat = close[bar] + margin;
  }
  return { bar: best, price: close[best] };
}

/**
 * How far above the first low price had been in the weeks before it, on average, in percent of the height. No day
 * counts for over 100, so that a spike cannot stand in for a trend.
 */
export function approachPct(side: Side, first: Turn, last: Turn, height: number): number {
  const { close } = side;
  const from = trendStart(side, first, last);
  const { price } = first;
  let above = 0;
  for (let bar = from; bar <= first.bar; bar++) above += smaller(close[bar] - price, height);
  return (100 * above) / (height * (first.bar - from + 1));
}
