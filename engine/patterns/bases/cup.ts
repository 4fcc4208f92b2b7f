import type { BarPoint } from '@/domain/signals';
import { flawOf, riseInto, type Tolerance } from '@/engine/patterns/core';
import { exceeds, highestClose, percentApart, tieMargin, type Side, type Turn } from '@/engine/series';

import { bowlBetween, type Bowl } from './bowl';
import { trimmedTurn } from './tips';

export const CUP_RULE = { minCupDays: 20, maxCupDays: 170, minDepthPct: 8, maxDepthPct: 50, maxFlaws: 1 };

/** In percent of the cup's depth. They add to the flaws of its bowl. */
const TOLERANCES = {
  /** How far the right rim stops short of the left, or passes it. */
  shortfall: { fine: 18, fatal: 39 },
  overshoot: { fine: 10, fatal: 38 },
  /** The rise into the left rim, from close to close. */
  lead: { fine: 45, fatal: 0 },
} satisfies Record<string, Tolerance>;

/** The bars before it that each rim must top. */
const MIN_REACH = { left: 10, right: 14 };

export interface Cup {
  left: BarPoint;
  right: BarPoint;
  bowl: Bowl;
  /** The highest close at the right rim, and the lowest in the bowl. */
  crest: number;
  lowest: number;
  depthPct: number;
  rimGapPct: number;
  leadPct: number;
  flaws: number;
}

const crestAt = (side: Side, bar: number): number => highestClose(side, bar - 1, bar + 1);

function cupBetween(side: Side, left: BarPoint, lowest: number, right: BarPoint): Cup | undefined {
  const top = Math.max(left.price, right.price);
  const depthPct = percentApart(right.price, lowest);
  const rimGapPct = (100 * Math.abs(left.price - right.price)) / (top - lowest);
  const gapFlaw = flawOf(rimGapPct, left.price > right.price ? TOLERANCES.shortfall : TOLERANCES.overshoot);
  const isMissized = exceeds(CUP_RULE.minDepthPct, depthPct) || exceeds(depthPct, CUP_RULE.maxDepthPct);
  if (isMissized || exceeds(gapFlaw, CUP_RULE.maxFlaws)) return undefined;

  const bowl = bowlBetween(side, left, lowest, right, CUP_RULE.maxFlaws - gapFlaw);
  if (!bowl) return undefined;
  const rise = crestAt(side, left.bar) - side.close[riseInto(side, left.bar, right.bar).bar];
  const leadPct = (100 * rise) / (top - lowest);
  const flaws = bowl.flaws + gapFlaw + flawOf(leadPct, TOLERANCES.lead);
  if (exceeds(flaws, CUP_RULE.maxFlaws)) return undefined;
  return { left, right, bowl, crest: crestAt(side, right.bar), lowest, depthPct, rimGapPct, leadPct, flaws };
}

/** Of the cups whose right rim is the last of `rims` and holds for `holdDays`, the least flawed. */
function cupEndingAt(side: Side, rims: Turn[], holdDays: number): Cup | undefined {
  const { close } = side;
  const right = trimmedTurn(side, rims[rims.length - 1].bar, 1);
  const heldTo = right.bar + holdDays;
  if (heldTo >= close.length || exceeds(highestClose(side, right.bar + 1, heldTo), right.price))
    return undefined;

  const margin = tieMargin(right.price);
  const ceiling = right.price + margin;
  let best: Cup | undefined;
  let leastFlaws = Infinity;
  let lowest = right.price;
  // The highest close since the walk back from the right rim last met a new low.
  let wall = -Infinity;
  let inside = right.bar - 1;
  for (let earlier = rims.length - 2; earlier >= 0; earlier--) {
    const { bar, price } = rims[earlier];
    if (right.bar - bar > CUP_RULE.maxCupDays) break;
    if (right.bar - bar < CUP_RULE.minCupDays) continue;
    // A peak that is not even halfway from the middle close up to the right rim needs no closer look.
    if (exceeds(close[(bar + right.bar) >> 1] + right.price, 2 * price)) continue;

    for (; inside > bar; inside--) {
      const closed = close[inside];
      if (closed < lowest - margin) {
        if (wall > ceiling) return best;
        lowest = wall = closed;
      } else if (closed > wall) wall = closed;
    }
    if (exceeds(100 * (wall - right.price), TOLERANCES.shortfall.fatal * (wall - lowest))) break;
    const left = trimmedTurn(side, bar, 1);
    const cup = !exceeds(wall, left.price) && cupBetween(side, left, lowest, right);
    if (!cup || !exceeds(leastFlaws, cup.flaws)) continue;
    best = cup;
    leastFlaws = cup.flaws;
  }
  return best;
}

/** A cup for each right rim, from `fromBar` on, that has one and holds for `holdDays`. */
export function cupsOf(side: Side, fromBar: number, holdDays: number): Cup[] {
  const cups: Cup[] = [];
  const rims: Turn[] = [];
  for (const peak of side.peaks) {
    if (peak.reach < MIN_REACH.left) continue;
    rims.push(peak);
    if (peak.reach < MIN_REACH.right || peak.bar < fromBar) continue;
    const cup = cupEndingAt(side, rims, holdDays);
    if (cup) cups.push(cup);
  }
  return cups;
}
