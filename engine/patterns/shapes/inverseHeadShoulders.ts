import {
  balance,
  flawOf,
  flawLimit,
  lineThrough,
  priceOn,
  type PatternDetector,
  type Shape,
} from '@/engine/patterns/core';
import { amongFloors, lowerOf, REVERSAL_RULE, reversalShape, type Floor } from '@/engine/patterns/reversals';
import {
  exceeds,
  highestClose,
  highestPoint,
  lowestClose,
  lowestPoint,
  type Side,
  type Turn,
} from '@/engine/series';

/** Percentages are of the height from the head to the line through both peaks, unless they are of days. */
const RULE = {
  ...REVERSAL_RULE,
  levelHeightPct: 22,
  minHeadPct: 9,
  leadPct: 32,
  maxFlaws: 1,
  maxFormingFlaws: 0.4,
};
const TOLERANCE = {
  /** The nearer shoulder's days from the head against the farther's. */
  spacingPct: { fine: 60, fatal: 28 },
  /** For how many days the head is the lowest. */
  headReach: { fine: 38, fatal: 2 },
  headPct: { fine: 18, fatal: 2 },
  /** The shallower shoulder's depth under the neckline, and the narrower one's days from its peak against the length. */
  shoulderPct: { fine: 39, fatal: 17 },
  widthPct: { fine: 9, fatal: 1 },
  /** The shallower shoulder's depth on closes, since one wick can draw a shoulder. */
  closingShoulderPct: { fine: 22, fatal: 2 },
  neckTiltPct: { fine: 20, fatal: 70 },
};
const ROLES = ['shoulder', 'peak', 'head', 'peak', 'shoulder'] as const;
const MIN_HEAD_RANGES = 0.3;

function closingDepth(side: Side, shoulder: Turn, head: Turn): number {
  const crest = highestClose(side, Math.min(shoulder.bar, head.bar), Math.max(shoulder.bar, head.bar));
  return crest - lowestClose(side, shoulder.bar - 1, shoulder.bar + 1).price;
}

function shapeOf(side: Side, { first, last, lowest: head, dipRanges }: Floor): Shape | undefined {
  if (!head || !exceeds(dipRanges, MIN_HEAD_RANGES)) return undefined;
  const days = last.bar - first.bar;
  const limit = flawLimit(RULE.maxFlaws, days);
  let flaws =
    flawOf(100 * balance(head.bar - first.bar, last.bar - head.bar), TOLERANCE.spacingPct) +
    flawOf(head.reach, TOLERANCE.headReach);
  if (flaws > limit) return undefined;

  // Each shoulder is the lowest point on its side of a peak.
  const right = highestPoint(side, head.bar + 1, last.bar - 1);
  if (last.bar - right.bar > last.reach + 1) return undefined;
  const left = highestPoint(side, first.bar + 1, head.bar - 1);
  if (lowestPoint(side, first.bar, left.bar).bar !== first.bar) return undefined;

  const throughPeaks = lineThrough(left, right);
  const height = priceOn(throughPeaks, head.bar) - head.price;
  const support = lowerOf(first, last);
  const headPct = (100 * (support.price - head.price)) / height;
  if (exceeds(RULE.minHeadPct, headPct)) return undefined;
  const depth = Math.min(
    left.price - first.price,
    Math.min(right.price, priceOn(throughPeaks, last.bar)) - last.price,
  );
  const width = Math.min(left.bar - first.bar, last.bar - right.bar);
  flaws +=
    flawOf(headPct, TOLERANCE.headPct) +
    flawOf((100 * depth) / height, TOLERANCE.shoulderPct) +
    flawOf((100 * width) / days, TOLERANCE.widthPct) +
    flawOf((100 * Math.abs(left.price - right.price)) / height, TOLERANCE.neckTiltPct);
  if (flaws > limit) return undefined;
  const closing = Math.min(closingDepth(side, first, head), closingDepth(side, last, head));
  flaws += flawOf((100 * closing) / height, TOLERANCE.closingShoulderPct);

  const reversal = {
    first,
    last,
    points: [first, left, head, right, last],
    roles: ROLES,
    // A rising neckline may never be crossed, so the right-hand peak stands in for it.
    neckline: exceeds(left.price, right.price) ? [left, right] : [right],
    support,
    height,
    uneven: Math.abs(first.price - last.price),
    flaws,
  };
  return reversalShape(side, reversal, RULE);
}

/** Three lows after a decline: the middle one clearly the deepest, the outer two alike in level and distance from it. */
export const inverseHeadShoulders: PatternDetector = {
  upright: 'inverse_head_shoulders',
  mirrored: 'head_shoulders',
  thresholds: RULE,
  find: amongFloors(shapeOf),
};
