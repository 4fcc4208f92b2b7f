import type { BarPoint } from '@/domain/signals';
import { balance } from '@/engine/patterns/core';
import { exceeds, meanOver, type Side } from '@/engine/series';

import { highestClose, largestStep, lowestClose } from './closes';
import { explainedPct } from './curve';

export interface BowlRule {
  minDepthRanges: number;
  /** The share of its days that close in its lowest third: 33% for a V, 58% for a parabola. */
  minFloorPct: number;
  /** How far up, against its depth, a rally between those days may close. A higher one makes a W. */
  maxHumpPct: number;
  /** The largest one-day move, against its depth. A bigger one is a cliff. */
  maxStepPct: number;
  /** The same for a move over a tenth of its days: 36% for a parabola. */
  maxLurchPct: number;
  /** The share of its days that each wall takes. */
  minWallPct: number;
  /** The shorter of its fall and its rise against the longer, in days. */
  minBalancePct: number;
  minRoundnessPct: number;
}

/** The middle of a bowl must come within this share of its depth of the lowest close. */
const MAX_BOTTOM_SHARE = 0.2;

export interface Bowl {
  /** The lowest close of its middle part, through which its curve is drawn. */
  bottom: BarPoint;
  /** How much of the closes' variance that curve explains. */
  roundnessPct: number;
  balancePct: number;
}

/** The first and last bar between two rims that close at or under `level`, and how many do. */
function floorBetween(
  { close }: Side,
  left: BarPoint,
  right: BarPoint,
  level: number,
): Record<'first' | 'last' | 'days', number> {
  const floor = { first: left.bar, last: left.bar, days: 0 };
  for (let bar = left.bar + 1; bar < right.bar; bar++) {
    if (exceeds(close[bar], level)) continue;
    if (floor.days++ === 0) floor.first = bar;
    floor.last = bar;
  }
  return floor;
}

/** Whether three closes around the middle average in the lowest third. It rules out most stretches at once. */
function liesLow({ close }: Side, left: BarPoint, lowest: BarPoint, right: BarPoint): boolean {
  const middle = (left.bar + right.bar) >> 1;
  const apart = Math.floor((right.bar - left.bar) / 7);
  const level = (close[middle - apart] + close[middle] + close[middle + apart]) / 3;
  return exceeds(lowest.price + ((left.price + right.price) / 2 - lowest.price) / 3, level);
}

/** The bowl around the lowest close between two rims, if it is a U: not a V, a W, or a lull between two spikes. */
export function bowlBetween(
  side: Side,
  left: BarPoint,
  lowest: BarPoint,
  right: BarPoint,
  rule: BowlRule,
): Bowl | undefined {
  if (!liesLow(side, left, lowest, right)) return undefined;
  const days = right.bar - left.bar;
  const brim = (highestClose(side, left.bar, lowest.bar) + highestClose(side, lowest.bar, right.bar)) / 2;
  const depth = brim - lowest.price;
  const floor = floorBetween(side, left, right, lowest.price + depth / 3);
  const isMisshapen =
    100 * floor.days < rule.minFloorPct * days ||
    100 * Math.min(floor.first - left.bar, right.bar - floor.last) < rule.minWallPct * days ||
    exceeds(100 * (highestClose(side, floor.first, floor.last) - lowest.price), rule.maxHumpPct * depth) ||
    exceeds(100 * largestStep(side, left.bar, right.bar), rule.maxStepPct * depth) ||
    exceeds(100 * largestStep(side, left.bar, right.bar, Math.round(days / 10)), rule.maxLurchPct * depth);
  if (isMisshapen) return undefined;

  const height = Math.max(left.price, right.price) - lowest.price;
  if (exceeds(rule.minDepthRanges * meanOver(side.atr, left.bar, right.bar), height)) return undefined;

  const inset = Math.floor((floor.last - floor.first) / 3);
  const bottom = lowestClose(side, floor.first + inset, floor.last - inset);
  const balancePct = 100 * balance(bottom.bar - left.bar, right.bar - bottom.bar);
  const isLopsided =
    exceeds(rule.minBalancePct, balancePct) || exceeds(bottom.price, lowest.price + MAX_BOTTOM_SHARE * depth);
  if (isLopsided) return undefined;

  const roundnessPct = explainedPct(side, 'U', left, bottom, right);
  const isRound =
    exceeds(roundnessPct, rule.minRoundnessPct) &&
    exceeds(roundnessPct, explainedPct(side, 'V', left, lowest, right));
  return isRound ? { bottom, roundnessPct, balancePct } : undefined;
}
