import type { AnchorRole, BarAnchor, BarPoint } from '@/domain/signals';
import { gapBetween, lineOf, priceOn, type Line, type Shape } from '@/engine/patterns/core';
import { exceeds, percentApart, type Side } from '@/engine/series';

import { waitOf, type Corridor, type CorridorRule } from './corridor';
import { weighCorridor } from './weigh';

/** Lines closer than this share of their first distance have met, and a close outside them means nothing. */
const APEX_SHARE = 0.1;
/** Between two drawings of one stretch, each further touch outweighs this much flaws. */
const TOUCH_MERIT = 0.2;

function anchorOn(sign: 1 | -1, { bar, price }: BarPoint, role: AnchorRole): BarAnchor {
  return { bar, price: sign * price, role };
}

function lineOn(sign: 1 | -1, { bar, price, slope }: Line, loweredBy: number): Line {
  return { bar, price: sign * price - loweredBy, slope: sign * slope };
}

/** A corridor of real prices as a pattern of the side of `sign`, unless it is too flat or too flawed. */
export function corridorShape(
  upright: Side,
  corridor: Corridor,
  rule: CorridorRule,
  sign: 1 | -1,
): Shape | undefined {
  const { seenAt, touches, startsOnPeak } = corridor;
  const startBar = touches[0].bar;
  const endBar = touches[touches.length - 1].bar;
  const days = endBar - startBar;
  const upper = lineOf(corridor.upper);
  const lower = lineOf(corridor.lower);
  const height = gapBetween(upper, lower, touches[1].bar);
  const heightPct = percentApart(priceOn(upper, touches[1].bar), priceOn(lower, touches[1].bar));
  if (exceeds(rule.minHeightPct, heightPct)) return undefined;
  const verdict = weighCorridor(upright, corridor, upper, lower, rule);
  if (!verdict) return undefined;

  let staleAfter = endBar + waitOf(days);
  const apexWidth = APEX_SHARE * gapBetween(upper, lower, startBar);
  while (exceeds(apexWidth, gapBetween(upper, lower, staleAfter))) staleAfter--;

  const isUpright = sign > 0;
  const anchors = [anchorOn(sign, verdict.lead, 'lead')];
  for (let position = 0; position < touches.length; position++) {
    const isPeak = (position % 2 === 0) === (startsOnPeak === isUpright);
    anchors.push(anchorOn(sign, touches[position], isPeak ? 'peak' : 'trough'));
  }
  for (const point of isUpright ? corridor.upper : corridor.lower)
    anchors.push(anchorOn(sign, point, 'upper'));
  for (const point of isUpright ? corridor.lower : corridor.upper)
    anchors.push(anchorOn(sign, point, 'lower'));
  return {
    seenAt,
    startBar,
    endBar,
    anchors,
    trigger: lineOn(sign, isUpright ? upper : lower, 0),
    invalidation: lineOn(sign, isUpright ? lower : upper, rule.slipRanges * verdict.range),
    height,
    staleAfter,
    qualityParts: verdict.qualityParts,
    figures: { days, heightPct, touches: touches.length },
    flaws: verdict.flaws - TOUCH_MERIT * touches.length,
  };
}
