import type { BarPoint } from '@/domain/signals';
import { leadStart } from '@/engine/patterns/core';
import { exceeds, meanOver, type Side, type Turn } from '@/engine/series';

import type { ReversalRule } from './rule';

/** Over fewer bars than this, a bounce against the trend passes for the trend. */
const MIN_TREND_BARS = 25;
/** A quicker fall is only the far side of a spike. */
const MIN_FALL_BARS = 5;

/** The highest close from which price fell to the first low without having been lower on the way. */
function leadOf({ close }: Side, first: Turn, from: number): BarPoint {
  let best = first.bar - 1;
  for (let bar = best - 1; bar >= Math.max(from, first.bar - first.reach); bar--) {
    if (exceeds(close[bar], close[best])) best = bar;
  }
  return { bar: best, price: close[best] };
}

/**
 * Where the decline into a reversal began, if it had one. Either price fell from above the pattern's peaks, which
 * stand `rally` over its first low, or it fell from near them and had mostly been well above that low.
 */
export function declineStart(
  side: Side,
  first: Turn,
  last: Turn,
  rally: number,
  rule: ReversalRule,
): BarPoint | undefined {
  const from = leadStart(side, first.bar, Math.max(last.bar, first.bar + MIN_TREND_BARS));
  const lead = leadOf(side, first, from);
  const decline = lead.price - first.price;
  if (exceeds(rally, decline + rule.leadSlackRanges * side.atr[first.bar])) return undefined;
  if (exceeds(decline, rally) && first.bar - lead.bar >= MIN_FALL_BARS) return lead;
  const approach = meanOver(side.close, from, first.bar) - first.price;
  return exceeds(rule.minApproachPct * rally, 100 * approach) ? undefined : lead;
}
