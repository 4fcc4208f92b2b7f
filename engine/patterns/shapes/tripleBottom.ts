import { balance, flawOf, flawLimit, type PatternDetector, type Shape } from '@/engine/patterns/core';
import {
  amongFloors,
  higherOf,
  lowerOf,
  REVERSAL_RULE,
  reversalShape,
  widestLevelRanges,
  type Floor,
} from '@/engine/patterns/reversals';
import { exceeds, highestPoint, type Side, type Turn } from '@/engine/series';

const RULE = { ...REVERSAL_RULE, maxFlaws: 0.8 };
const TOLERANCE = {
  /** For how many days the first low is the lowest. Without a trend, three lows are only a range. */
  reach: { fine: 30, fatal: 10 },
  /** The shorter time between two lows against the longer. */
  spacingPct: { fine: 60, fatal: 30 },
  /** The weaker rally, above the highest low, against the height. */
  rallyPct: { fine: 75, fatal: 42 },
};
const ROLES = ['trough', 'peak', 'trough', 'peak', 'trough'] as const;
/** A middle low more than this many average ranges under the others is a head. */
const MAX_DIP_RANGES = 0.5;

/** The lowest of the troughs that would space the three evenly enough. */
function middleOf({ troughs }: Side, { first, last, from, to }: Floor): Turn | undefined {
  const { fatal } = TOLERANCE.spacingPct;
  const tooNear = Math.floor(((last.bar - first.bar) * fatal) / (100 + fatal));
  let middle: Turn | undefined;
  for (let position = from + 1; position < to; position++) {
    const trough = troughs[position];
    if (last.bar - trough.bar <= tooNear) break;
    if (trough.bar - first.bar <= tooNear) continue;
    if (middle === undefined || exceeds(middle.price, trough.price)) middle = trough;
  }
  return middle;
}

function shapeOf(side: Side, floor: Floor): Shape | undefined {
  const { first, last, from, to, dipRanges } = floor;
  const days = last.bar - first.bar;
  const levelRanges = widestLevelRanges(days);
  if (exceeds(dipRanges, MAX_DIP_RANGES) || exceeds(-dipRanges, levelRanges)) return undefined;
  const trendFlaw = flawOf(first.reach, TOLERANCE.reach);
  const limit = flawLimit(RULE.maxFlaws, days);
  if (trendFlaw > limit) return undefined;
  const middle = middleOf(side, floor);
  const tolerance = levelRanges * side.atr[last.bar];
  if (!middle || exceeds(middle.price, lowerOf(first, last).price + tolerance)) return undefined;
  const flaws =
    trendFlaw + flawOf(100 * balance(middle.bar - first.bar, last.bar - middle.bar), TOLERANCE.spacingPct);
  if (flaws > limit) return undefined;

  const left = highestPoint(side, first.bar + 1, middle.bar - 1);
  const right = highestPoint(side, middle.bar + 1, last.bar - 1);
  for (let position = from + 1; position < to; position++) {
    const { bar, price } = side.troughs[position];
    if (exceeds((bar < left.bar ? first : bar < right.bar ? middle : last).price, price)) return undefined;
  }

  const neck = higherOf(left, right);
  const support = lowerOf(lowerOf(first, middle), last);
  const highestLow = Math.max(first.price, middle.price, last.price);
  const height = neck.price - support.price;
  const reversal = {
    first,
    last,
    points: [first, left, middle, right, last],
    roles: ROLES,
    neckline: [neck],
    support,
    height,
    uneven: highestLow - support.price,
    flaws: flaws + flawOf((100 * (lowerOf(left, right).price - highestLow)) / height, TOLERANCE.rallyPct),
  };
  return reversalShape(side, reversal, RULE);
}

/** Three evenly spaced lows at one level after a decline. The neckline is the higher of the two rallies between them. */
export const tripleBottom: PatternDetector = {
  upright: 'triple_bottom',
  mirrored: 'triple_top',
  thresholds: RULE,
  find: amongFloors(shapeOf),
};
