import { anchorAt, gapBetween, lineOf, priceOn, type Shape } from '@/engine/patterns/core';
import { exceeds, percentApart, type Side } from '@/engine/series';

import type { Corridor, CorridorRule } from './corridor';
import { weighCorridor } from './weigh';

/** Lines closer than this share of their first distance have met, and a close outside them means nothing. */
const APEX_SHARE = 0.1;
/** Between two drawings of one stretch, each further touch outweighs this much flaws. */
const TOUCH_MERIT = 0.2;

/** A corridor as a pattern, unless it is too flat or too flawed. */
export function corridorShape(side: Side, corridor: Corridor, rule: CorridorRule): Shape | undefined {
  const { seenAt, touches, startsOnPeak } = corridor;
  const startBar = touches[0].bar;
  const endBar = touches[touches.length - 1].bar;
  const days = endBar - startBar;
  const upper = lineOf(corridor.upper);
  const lower = lineOf(corridor.lower);
  const height = gapBetween(upper, lower, touches[1].bar);
  const heightPct = percentApart(priceOn(upper, touches[1].bar), priceOn(lower, touches[1].bar));
  if (exceeds(rule.minHeightPct, heightPct)) return undefined;
  const verdict = weighCorridor(side, corridor, upper, lower, rule);
  if (!verdict) return undefined;

  let staleAfter = endBar + Math.min(rule.maxWaitDays, Math.ceil((rule.maxWaitPct * days) / 100));
  const apexWidth = APEX_SHARE * gapBetween(upper, lower, startBar);
  while (exceeds(apexWidth, gapBetween(upper, lower, staleAfter))) staleAfter--;

  const anchors = [anchorAt(verdict.lead, 'lead')];
  for (let position = 0; position < touches.length; position++) {
    anchors.push(anchorAt(touches[position], (position % 2 === 0) === startsOnPeak ? 'peak' : 'trough'));
  }
  for (const point of corridor.upper) anchors.push(anchorAt(point, 'upper'));
  for (const point of corridor.lower) anchors.push(anchorAt(point, 'lower'));
  return {
    seenAt,
    startBar,
    endBar,
    anchors,
    trigger: upper,
    invalidation: {
      bar: lower.bar,
      price: lower.price - rule.slipRanges * verdict.range,
      slope: lower.slope,
    },
    height,
    staleAfter,
    qualityParts: verdict.qualityParts,
    figures: { days, heightPct, touches: touches.length },
    flaws: verdict.flaws - TOUCH_MERIT * touches.length,
  };
}
