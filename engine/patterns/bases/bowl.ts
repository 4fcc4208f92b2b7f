import type { BarPoint } from '@/domain/signals';
import { balance, flawOf, type Tolerance } from '@/engine/patterns/core';
import { exceeds, largestStep, lowestClose, meanRange, type Side } from '@/engine/series';

import { roundnessOf } from './curve';
import { profileOf } from './profile';

const TOLERANCES = {
  /** A V is half hollow, and a parabola two thirds. */
  pointed: { fine: 60.5, fatal: 54.5 },
  /** A lull between two cliffs is all hollow. */
  boxy: { fine: 72, fatal: 86 },
  /** A high rally in the middle makes a W. */
  hump: { fine: 10, fatal: 50 },
  /** The largest one-day move, against the depth. */
  step: { fine: 40, fatal: 100 },
  /** How far a close elsewhere lies under the curve's bottom, against the depth. */
  undercut: { fine: 10, fatal: 45 },
  balance: { fine: 65, fatal: 25 },
  roundness: { fine: 86, fatal: 59 },
  depthRanges: { fine: 4, fatal: 1.8 },
} satisfies Record<string, Tolerance>;

/** How far from the lowest close towards the rims the middle of a bowl may lie. */
const LOW_SHARE = 0.28;
/** The curve is drawn through the lowest close within this share of its days of the floor's centre. */
const CENTRE_SHARE = 0.08;

export interface Bowl {
  /** The close through which its curve is drawn. */
  bottom: BarPoint;
  /** How much of the closes' variance that curve explains. */
  roundnessPct: number;
  /** The shorter of its fall and its rise against the longer, in days. */
  balancePct: number;
  flaws: number;
}

/** Whether three closes around the middle average near the lowest one. It rules out most stretches at once. */
function liesLow({ close }: Side, left: BarPoint, lowest: number, right: BarPoint): boolean {
  const middle = (left.bar + right.bar) >> 1;
  const apart = (right.bar - left.bar) >> 3;
  const sum = close[middle - apart] + close[middle] + close[middle + apart];
  return exceeds(lowest + LOW_SHARE * ((left.price + right.price) / 2 - lowest), sum / 3);
}

/** The bowl around the lowest close between two rims, unless its flaws add up to more than `allowance`. */
export function bowlBetween(
  side: Side,
  left: BarPoint,
  lowest: number,
  right: BarPoint,
  allowance: number,
): Bowl | undefined {
  const profile = liesLow(side, left, lowest, right) && profileOf(side, left.bar, right.bar);
  if (!profile) return undefined;
  const { depth, hollowPct, humpPct, centreBar } = profile;
  let flaws =
    flawOf(hollowPct, TOLERANCES.pointed) +
    flawOf(hollowPct, TOLERANCES.boxy) +
    flawOf(humpPct, TOLERANCES.hump);
  const balancePct = 100 * balance(centreBar - left.bar, right.bar - centreBar);
  flaws += flawOf(balancePct, TOLERANCES.balance);
  if (exceeds(flaws, allowance)) return undefined;

  const reach = Math.round(CENTRE_SHARE * (right.bar - left.bar));
  const bottom = lowestClose(side, centreBar - reach, centreBar + reach);
  const roundnessPct = roundnessOf(side, left, bottom, right);
  flaws +=
    flawOf(roundnessPct, TOLERANCES.roundness) +
    flawOf((100 * (bottom.price - lowest)) / depth, TOLERANCES.undercut) +
    flawOf((100 * largestStep(side, left.bar, right.bar)) / depth, TOLERANCES.step) +
    flawOf(depth / meanRange(side, left.bar, right.bar), TOLERANCES.depthRanges);
  return exceeds(flaws, allowance) ? undefined : { bottom, roundnessPct, balancePct, flaws };
}
