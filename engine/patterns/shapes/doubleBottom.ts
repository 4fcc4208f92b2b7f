import { balance, type PatternDetector, type Shape } from '@/engine/patterns/core';
import { amongFloors, lowerOf, REVERSAL_RULE, reversalShape, type Floor } from '@/engine/patterns/reversals';
import { exceeds, highestPoint, type Side } from '@/engine/series';

const RULE = {
  ...REVERSAL_RULE,
  maxLegRatio: 4,
  maxUnevenPct: 20,
  maxSetbackPct: 46,
  leadSlackRanges: 0.6,
  minApproachPct: 45,
  minQuality: 45,
};
const ROLES = ['trough', 'peak', 'trough'] as const;

function shapeOf(side: Side, { from, to }: Floor): Shape | undefined {
  const first = side.troughs[from];
  const last = side.troughs[to];
  const peak = highestPoint(side, first.bar + 1, last.bar - 1);
  if (exceeds(1, RULE.maxLegRatio * balance(peak.bar - first.bar, last.bar - peak.bar))) return undefined;
  for (let position = from + 1; position < to; position++) {
    const trough = side.troughs[position];
    if (exceeds((trough.bar < peak.bar ? first : last).price, trough.price)) return undefined;
  }

  const support = lowerOf(first, last);
  const height = peak.price - support.price;
  if (exceeds(100 * Math.abs(first.price - last.price), RULE.maxUnevenPct * height)) return undefined;
  return reversalShape(
    side,
    { first, between: [peak], last, roles: ROLES, neckline: [peak], support, height },
    RULE,
  );
}

/** Two lows at one level after a decline, with one clear rally between them. The neckline is that rally's high. */
export const doubleBottom: PatternDetector = {
  upright: 'double_bottom',
  mirrored: 'double_top',
  thresholds: RULE,
  find: amongFloors(shapeOf),
};
