import type { BarPoint } from '@/domain/signals';
import { riseInto } from '@/engine/patterns/core';
import { exceeds, meanOver, percentApart, type Side } from '@/engine/series';

import { bowlBetween, type Bowl } from './bowl';
import { lowestClose } from './closes';
import { trimmedTurn } from './tips';

export const CUP_RULE = {
  minCupDays: 22,
  maxCupDays: 170,
  minDepthPct: 8,
  maxDepthPct: 50,
  minDepthRanges: 3.5,
  /** The difference between the rims, against the depth. */
  maxRimGapPct: 30,
  /** The rise into the left rim, against the depth. */
  minLeadPct: 33,
  minFloorPct: 38,
  maxHumpPct: 62,
  maxStepPct: 62,
  minWallPct: 6,
  minBalancePct: 36,
  minRoundnessPct: 68,
};

/** The bars before it that each rim must top. */
const MIN_REACH = { left: 8, right: 15 };

export interface Cup {
  left: BarPoint;
  right: BarPoint;
  bowl: Bowl;
  lowest: number;
  depthPct: number;
  rimGapPct: number;
  leadPct: number;
}

function cupBetween(side: Side, left: BarPoint, right: BarPoint, lowest: number): Cup | undefined {
  const top = Math.max(left.price, right.price);
  const depth = top - lowest;
  const depthPct = percentApart(top, lowest);
  const rimGapPct = (100 * Math.abs(left.price - right.price)) / depth;
  const isMissized =
    exceeds(rimGapPct, CUP_RULE.maxRimGapPct) ||
    exceeds(CUP_RULE.minDepthPct, depthPct) ||
    exceeds(depthPct, CUP_RULE.maxDepthPct) ||
    exceeds(CUP_RULE.minDepthRanges * meanOver(side.atr, left.bar, right.bar), depth);
  if (isMissized) return undefined;

  const leadPct = (100 * (left.price - riseInto(side, left.bar, right.bar).price)) / depth;
  if (exceeds(CUP_RULE.minLeadPct, leadPct)) return undefined;
  const bowl = bowlBetween(side, left, right, CUP_RULE);
  return bowl && { left, right, bowl, lowest, depthPct, rimGapPct, leadPct };
}

/** Of the cups whose right rim is the peak at `position`, the one with the most level rims. */
export function cupEndingAt(side: Side, position: number): Cup | undefined {
  const { peaks } = side;
  if (peaks[position].reach < MIN_REACH.right) return undefined;
  const right = trimmedTurn(side, peaks[position].bar, 1);
  let best: Cup | undefined;
  let highestInside = -Infinity;
  let lowest = Infinity;
  for (let earlier = position - 1; earlier >= 0; earlier--) {
    const left = trimmedTurn(side, peaks[earlier].bar, 1);
    const days = right.bar - left.bar;
    if (days > CUP_RULE.maxCupDays) break;
    lowest = Math.min(lowest, lowestClose(side, left.bar + 1, peaks[earlier + 1].bar).price);
    if (!exceeds(left.price, highestInside)) continue;
    if (exceeds(100 * (left.price - right.price), CUP_RULE.maxRimGapPct * (left.price - lowest))) break;
    highestInside = left.price;
    const cup =
      days >= CUP_RULE.minCupDays &&
      peaks[earlier].reach >= MIN_REACH.left &&
      cupBetween(side, left, right, lowest);
    if (cup && (!best || exceeds(best.rimGapPct, cup.rimGapPct))) best = cup;
  }
  return best;
}
