import type { AnchorRole, BarPoint } from '@/domain/signals';
import {
  anchorAt,
  balance,
  fadingVolumeMark,
  isBeyondNoise,
  isDrawnByWicks,
  largestSetback,
  levelLine,
  lineOf,
  lineThrough,
  mark,
  meanStray,
  priceOn,
  reboundBar,
  type Shape,
} from '@/engine/patterns/core';
import { exceeds, meanOver, percentApart, percentMove, type Side, type Turn } from '@/engine/series';

import { declineStart } from './decline';
import { areLevel, higherOf, type ReversalRule } from './rule';

/** After a quarter of its wait, price must keep above a line that ends this far up towards the neckline. */
const PROGRESS_SHARE = 0.6;

/** Lows and the peaks between them, alternating, with a neckline through one or two of the peaks. */
export interface Reversal {
  first: Turn;
  between: BarPoint[];
  last: Turn;
  roles: readonly AnchorRole[];
  neckline: BarPoint[];
  /** The low whose breach ends it. */
  support: BarPoint;
  height: number;
}

function figuresOf(
  side: Side,
  { first, last, roles }: Reversal,
  lead: BarPoint,
  heightPct: number,
): Shape['figures'] {
  const isBottom = side.sign > 0;
  const outerGap = isBottom ? 'lowsApartPct' : 'highsApartPct';
  const figures: Shape['figures'] = { days: last.bar - first.bar, heightPct };
  figures[roles[0] === 'shoulder' ? 'shouldersApartPct' : outerGap] = percentApart(first.price, last.price);
  figures[isBottom ? 'priorFallPct' : 'priorRisePct'] = -percentMove(lead.price, first.price);
  return figures;
}

/** Applies what every neckline reversal needs: height, level outer lows, a decline before, clean legs, a rebound. */
export function reversalShape(side: Side, reversal: Reversal, rule: ReversalRule): Shape | undefined {
  const { first, between, last, roles, neckline, support, height } = reversal;
  const rally = higherOf(between[0], between[between.length - 1]).price - first.price;
  const lead = declineStart(side, first, last, rally, rule);
  if (!lead) return undefined;
  const range = meanOver(side.atr, first.bar, last.bar);
  if (exceeds(rule.minHeightRanges * range, height) || !areLevel(first, last, range, height, rule))
    return undefined;

  const days = last.bar - first.bar;
  const wait = Math.min(rule.maxWaitDays, Math.max(rule.minWaitDays, days));
  const staleAfter = last.bar + wait;
  const trigger = lineOf(neckline);
  const rebound = (rule.reboundPct / 100) * (priceOn(trigger, last.bar) - last.price);
  const seenAt = reboundBar(side, last, last.price + rebound, staleAfter);
  if (seenAt === undefined) return undefined;

  const points = [first, ...between, last];
  const stray = meanStray(side, points);
  if (
    isBeyondNoise(stray, rule.maxStrayPct, height, range) ||
    isDrawnByWicks(side, points, rule.maxWickPct, height, range) ||
    isBeyondNoise(largestSetback(side, points), rule.maxSetbackPct, height, range)
  ) {
    return undefined;
  }

  const anchors = points.map((point, position) => anchorAt(point, roles[position]));
  anchors.push(anchorAt(lead, 'lead'));
  for (const point of neckline) anchors.push(anchorAt(point, 'neckline'));
  const centre = points[points.length >> 1].bar;
  const floor = Math.min(support.price, points[points.length >> 1].price);
  const progress = PROGRESS_SHARE * (priceOn(trigger, staleAfter) - support.price);
  return {
    seenAt,
    startBar: first.bar,
    endBar: last.bar,
    anchors,
    trigger,
    invalidation: levelLine(support),
    height,
    staleAfter,
    qualityParts: {
      fit: mark((100 * stray + 50 * Math.abs(first.price - last.price)) / height, 34, 10),
      symmetry: mark(balance(centre - first.bar, last.bar - centre), 0.1, 0.9),
      trend: mark((lead.price - first.price) / rally, 0.5, 2.2),
      volume: fadingVolumeMark(side, first.bar, last.bar),
    },
    figures: figuresOf(side, reversal, lead, percentApart(floor, floor + height)),
    staleBelow: lineThrough(
      { bar: last.bar + (wait >> 2), price: support.price },
      { bar: staleAfter, price: support.price + progress },
    ),
  };
}
