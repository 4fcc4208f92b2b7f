import type { BarPoint } from '@/domain/signals';
import {
  anchorAt,
  fadingVolumeMark,
  isBeyondNoise,
  isDrawnByWicks,
  lineOf,
  mark,
  meanStray,
  priceOn,
  type Line,
  type Shape,
} from '@/engine/patterns/core';
import { exceeds, meanOver, percentApart, type Side } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor, type CorridorRule } from './corridor';
import { leadOf } from './trend';

/** Lines closer than this share of their first distance have met, and a close outside them means nothing. */
const APEX_SHARE = 0.1;

/** How far outside the lines the closes of the bars `from`..`to` reach. */
function largestPoke({ close }: Side, upper: Line, lower: Line, from: number, to: number): number {
  let largest = 0;
  for (let bar = from; bar <= to; bar++) {
    largest = Math.max(largest, close[bar] - priceOn(upper, bar), priceOn(lower, bar) - close[bar]);
  }
  return largest;
}

/** The mean length of a crossing as a share of the longest. */
function evenness(touches: BarPoint[], days: number): number {
  let longest = 0;
  for (let leg = 1; leg < touches.length; leg++)
    longest = Math.max(longest, touches[leg].bar - touches[leg - 1].bar);
  return days / (touches.length - 1) / longest;
}

/** Applies what every two-line pattern needs: height, a move into it, and closes that cross it and stay inside. */
export function corridorShape(side: Side, corridor: Corridor, rule: CorridorRule): Shape | undefined {
  const { seenAt, touches, startsOnPeak } = corridor;
  const startBar = touches[0].bar;
  const endBar = touches[touches.length - 1].bar;
  const days = endBar - startBar;
  const upper = lineOf(corridor.upper);
  const lower = lineOf(corridor.lower);
  const widthAt = (bar: number): number => priceOn(upper, bar) - priceOn(lower, bar);
  const width = widthAt(startBar + days / 2);
  const height = widthAt(touches[1].bar);
  const heightPct = percentApart(priceOn(upper, touches[1].bar), priceOn(lower, touches[1].bar));
  if (exceeds(rule.minHeightPct, heightPct)) return undefined;

  const lead = leadOf(side, corridor);
  const leadPct = (100 * Math.abs(touches[0].price - lead.price)) / height;
  if (exceeds(rule.minLeadPct, leadPct)) return undefined;
  const offCentre = meanOver(side.close, startBar, endBar) - priceOn(lower, startBar + days / 2) - width / 2;
  if (exceeds(100 * Math.abs(offCentre), rule.maxOffCentrePct * width)) return undefined;
  const range = meanOver(side.atr, startBar, endBar);
  if (exceeds(rule.minHeightRanges * range, widthAt(startBar))) return undefined;
  if (isDrawnByWicks(side, touches, rule.maxWickPct, width, range)) return undefined;
  const stray = meanStray(side, touches);
  if (isBeyondNoise(stray, rule.maxStrayPct, width, range)) return undefined;
  if (exceeds(largestPoke(side, upper, lower, startBar, endBar), rule.maxPokeRanges * range))
    return undefined;

  let staleAfter = endBar + Math.min(rule.maxWaitDays, Math.ceil((rule.maxWaitPct * days) / 100));
  while (exceeds(APEX_SHARE * widthAt(startBar), widthAt(staleAfter))) staleAfter--;

  const anchors = touches.map((touch, position) =>
    anchorAt(touch, (position % 2 === 0) === startsOnPeak ? 'peak' : 'trough'),
  );
  anchors.push(anchorAt(lead, 'lead'));
  for (const point of corridor.upper) anchors.push(anchorAt(point, 'upper'));
  for (const point of corridor.lower) anchors.push(anchorAt(point, 'lower'));
  return {
    seenAt,
    startBar,
    endBar,
    anchors,
    trigger: upper,
    invalidation: { bar: lower.bar, price: lower.price - rule.slipRanges * range, slope: lower.slope },
    height,
    staleAfter,
    qualityParts: {
      // Each touch beyond the fourth makes up for some straying.
      fit: mark((100 * stray) / width - 3 * (touches.length - CORRIDOR_RULE.minTouches), 30, 8),
      symmetry: mark(evenness(touches, days), 0.35, 0.85),
      trend: mark(leadPct, 40, 220),
      volume: fadingVolumeMark(side, startBar, endBar),
    },
    figures: {
      days,
      heightPct,
      touches: touches.length,
    },
  };
}
