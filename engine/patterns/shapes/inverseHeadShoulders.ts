import { balance, lineThrough, priceOn, type PatternDetector, type Shape } from '@/engine/patterns/core';
import { lowerOf, REVERSAL_RULE, reversalShape, widestLevelRanges } from '@/engine/patterns/reversals';
import { exceeds, highestPoint, lowestPoint, type Side, type Turn } from '@/engine/series';

const RULE = {
  ...REVERSAL_RULE,
  maxSpacingRatio: 2.5,
  /** Shares of the height from the head to the line through both peaks. */
  levelHeightPct: 22,
  minHeadPct: 12,
  minShoulderPct: 30,
  maxNeckTiltPct: 38,
  maxSetbackPct: 45,
  maxStrayPct: 13,
};
const ROLES = ['shoulder', 'peak', 'head', 'peak', 'shoulder'] as const;
/** A shoulder narrower than this share of the pattern is a ripple on the head. */
const SPAN_PER_REACH = 7;
const MIN_HEAD_RANGES = 0.3;

function shapeOf(side: Side, first: Turn, head: Turn, last: Turn): Shape | undefined {
  const minWidth = Math.round((last.bar - first.bar) / SPAN_PER_REACH);
  if (lowestPoint(side, first.bar, first.bar + minWidth).bar !== first.bar) return undefined;
  const left = highestPoint(side, first.bar + 1, head.bar - 1);
  const right = highestPoint(side, head.bar + 1, last.bar - 1);
  const innerLeg = Math.min(left.bar - first.bar, last.bar - right.bar);
  if (innerLeg < minWidth / 3 || last.bar - right.bar > last.reach + 1) return undefined;

  const throughPeaks = lineThrough(left, right);
  const height = priceOn(throughPeaks, head.bar) - head.price;
  const support = lowerOf(first, last);
  const shoulderDepth = Math.min(
    Math.min(left.price, priceOn(throughPeaks, first.bar)) - first.price,
    Math.min(right.price, priceOn(throughPeaks, last.bar)) - last.price,
  );
  if (
    exceeds(RULE.minHeadPct * height, 100 * (support.price - head.price)) ||
    exceeds(RULE.minShoulderPct * height, 100 * shoulderDepth) ||
    exceeds(100 * Math.abs(left.price - right.price), RULE.maxNeckTiltPct * height) ||
    lowestPoint(side, first.bar, left.bar).bar !== first.bar
  ) {
    return undefined;
  }

  // A rising neckline may never be crossed, so the right-hand peak stands in for it.
  const neckline = exceeds(left.price, right.price) ? [left, right] : [right];
  const between = [left, head, right];
  return reversalShape(side, { first, between, last, roles: ROLES, neckline, support, height }, RULE);
}

function find(side: Side): Shape[] {
  const { troughs, atr } = side;
  const shapes: Shape[] = [];
  for (let to = 2; to < troughs.length; to++) {
    const last = troughs[to];
    const earliest = last.bar - Math.min(RULE.maxDays, SPAN_PER_REACH * last.reach);
    const shallowestHead = last.price - MIN_HEAD_RANGES * atr[last.bar];
    let head = troughs[to - 1];
    for (let from = to - 2; from >= 0 && troughs[from].bar >= earliest; from--) {
      const first = troughs[from];
      const days = last.bar - first.bar;
      if (!exceeds(first.price, head.price)) head = first;
      else if (
        !exceeds(Math.abs(first.price - last.price), widestLevelRanges(days) * atr[last.bar]) &&
        exceeds(shallowestHead, head.price) &&
        days >= RULE.minDays &&
        days <= SPAN_PER_REACH * first.reach &&
        !exceeds(1, RULE.maxSpacingRatio * balance(head.bar - first.bar, last.bar - head.bar))
      ) {
        const shape = shapeOf(side, first, head, last);
        if (shape) shapes.push(shape);
      }
    }
  }
  return shapes;
}

/** Three lows after a decline: the middle one clearly the deepest, the outer two alike in level and distance from it. */
export const inverseHeadShoulders: PatternDetector = {
  upright: 'inverse_head_shoulders',
  mirrored: 'head_shoulders',
  thresholds: RULE,
  find,
};
