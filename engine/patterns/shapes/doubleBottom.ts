import { balance, flawOf, type PatternDetector, type Shape } from '@/engine/patterns/core';
import { amongFloors, lowerOf, REVERSAL_RULE, reversalShape, type Floor } from '@/engine/patterns/reversals';
import { exceeds, highestPoint, type Side } from '@/engine/series';

const TOLERANCE = {
  /** The shorter leg's days against the longer's. */
  balancePct: { fine: 40, fatal: 0 },
};
const ROLES = ['trough', 'peak', 'trough'] as const;
/** It is at most this many times as long as the stretch that its first low undercuts. */
const SPAN_PER_REACH = 3.5;

function shapeOf(side: Side, { first, last, from, to, dipRanges }: Floor): Shape | undefined {
  if (exceeds(dipRanges, 0) || last.bar - first.bar > SPAN_PER_REACH * first.reach) return undefined;
  const peak = highestPoint(side, first.bar + 1, last.bar - 1);
  for (let position = from + 1; position < to; position++) {
    const trough = side.troughs[position];
    if (exceeds((trough.bar < peak.bar ? first : last).price, trough.price)) return undefined;
  }

  const support = lowerOf(first, last);
  const reversal = {
    first,
    last,
    points: [first, peak, last],
    roles: ROLES,
    neckline: [peak],
    support,
    height: peak.price - support.price,
    uneven: Math.abs(first.price - last.price),
    flaws: flawOf(100 * balance(peak.bar - first.bar, last.bar - peak.bar), TOLERANCE.balancePct),
  };
  return reversalShape(side, reversal, REVERSAL_RULE);
}

/** Two lows at one level after a decline, with one clear rally between them. The neckline is that rally's high. */
export const doubleBottom: PatternDetector = {
  upright: 'double_bottom',
  mirrored: 'double_top',
  thresholds: REVERSAL_RULE,
  find: amongFloors(shapeOf),
};
