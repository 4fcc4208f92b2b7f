import type { BarPoint } from '@/domain/signals';
import { riseInto } from '@/engine/patterns/core';
import { exceeds, percentApart, type Side } from '@/engine/series';

import { bowlBetween, type Bowl } from './bowl';
import { highestClose, lowestClose } from './closes';
import { trimmedTurn } from './tips';

export const CUP_RULE = {
  minCupDays: 22,
  maxCupDays: 170,
  minDepthPct: 8,
  maxDepthPct: 50,
  minDepthRanges: 3.5,
  /** How far the right rim may stop short of the left, and pass it, against the depth. */
  maxShortfallPct: 30,
  maxOvershootPct: 28,
  /** The rise into the left rim, from close to close, against the depth. */
  minLeadPct: 25,
  minFloorPct: 37,
  maxHumpPct: 62,
  maxStepPct: 50,
  maxLurchPct: 76,
  minWallPct: 6,
  minBalancePct: 40,
  minRoundnessPct: 68,
};

/** The bars before it that each rim must top. */
const MIN_REACH = { left: 12, right: 15 };

export interface Cup {
  left: BarPoint;
  right: BarPoint;
  bowl: Bowl;
  lowest: number;
  depthPct: number;
  rimGapPct: number;
  leadPct: number;
}

function cupBetween(side: Side, left: BarPoint, lowest: BarPoint, right: BarPoint): Cup | undefined {
  const top = Math.max(left.price, right.price);
  const depth = top - lowest.price;
  const depthPct = percentApart(top, lowest.price);
  const rimGapPct = (100 * Math.abs(left.price - right.price)) / depth;
  const isMissized = exceeds(CUP_RULE.minDepthPct, depthPct) || exceeds(depthPct, CUP_RULE.maxDepthPct);
  const maxGapPct = left.price > right.price ? CUP_RULE.maxShortfallPct : CUP_RULE.maxOvershootPct;
  if (isMissized || exceeds(rimGapPct, maxGapPct)) return undefined;

  const bowl = bowlBetween(side, left, lowest, right, CUP_RULE);
  if (!bowl) return undefined;
  const rise =
    highestClose(side, left.bar - 1, left.bar + 1) - side.close[riseInto(side, left.bar, right.bar).bar];
  const leadPct = (100 * rise) / depth;
  if (exceeds(CUP_RULE.minLeadPct, leadPct)) return undefined;
  return { left, right, bowl, lowest: lowest.price, depthPct, rimGapPct, leadPct };
}

/** Of the cups whose right rim is the peak at `position` and holds for `holdDays`, the one with the most level rims. */
export function cupEndingAt(side: Side, position: number, holdDays: number): Cup | undefined {
  const { peaks } = side;
  if (peaks[position].reach < MIN_REACH.right) return undefined;
  const right = trimmedTurn(side, peaks[position].bar, 1);
  const heldTo = right.bar + holdDays;
  if (heldTo >= side.close.length || exceeds(highestClose(side, right.bar + 1, heldTo), right.price))
    return undefined;

  let best: Cup | undefined;
  let highestInside = -Infinity;
  let lowest = right;
  let readFrom = right.bar;
  for (let earlier = position - 1; earlier >= 0; earlier--) {
    const { bar, price, reach } = peaks[earlier];
    if (right.bar - bar > CUP_RULE.maxCupDays) break;
    if (!exceeds(price, highestInside)) continue;
    const left = trimmedTurn(side, bar, 1);
    if (!exceeds(left.price, highestInside)) continue;
    highestInside = left.price;

    const low = lowestClose(side, bar + 1, readFrom);
    if (!exceeds(low.price, lowest.price)) lowest = low;
    readFrom = bar;
    const highestLeft = lowest.price + (right.price - lowest.price) / (1 - CUP_RULE.maxShortfallPct / 100);
    if (exceeds(left.price, highestLeft)) break;
    if (right.bar - bar < CUP_RULE.minCupDays || reach < MIN_REACH.left) continue;
    const cup = cupBetween(side, left, lowest, right);
    if (cup && (!best || exceeds(best.rimGapPct, cup.rimGapPct))) best = cup;
  }
  return best;
}
