import { balance, type PatternDetector, type Shape } from '@/engine/patterns/core';
import {
  amongFloors,
  areLevel,
  higherOf,
  lowerOf,
  REVERSAL_RULE,
  reversalShape,
  widestLevelRanges,
  type Floor,
} from '@/engine/patterns/reversals';
import { exceeds, highestPoint, type Side, type Turn } from '@/engine/series';

const RULE = {
  ...REVERSAL_RULE,
  maxSpacingRatio: 2.5,
  minRallyPct: 64,
  levelHeightPct: 15,
  leadSlackRanges: 0.2,
  minApproachPct: 55,
  maxStrayPct: 11,
};
const ROLES = ['trough', 'peak', 'trough', 'peak', 'trough'] as const;

/** The lowest of the troughs that would space the three evenly enough. */
function middleOf({ troughs }: Side, { from, to }: Floor): Turn | undefined {
  let middle: Turn | undefined;
  for (let position = from + 1; position < to; position++) {
    const trough = troughs[position];
    const spacing = balance(trough.bar - troughs[from].bar, troughs[to].bar - trough.bar);
    if (exceeds(1, RULE.maxSpacingRatio * spacing)) continue;
    if (!middle || exceeds(middle.price, trough.price)) middle = trough;
  }
  return middle;
}

function shapeOf(side: Side, floor: Floor): Shape | undefined {
  const first = side.troughs[floor.from];
  const last = side.troughs[floor.to];
  const middle = middleOf(side, floor);
  const tolerance = widestLevelRanges(last.bar - first.bar) * side.atr[last.bar];
  if (!middle || exceeds(middle.price, lowerOf(first, last).price + tolerance)) return undefined;

  const left = highestPoint(side, first.bar + 1, middle.bar - 1);
  const right = highestPoint(side, middle.bar + 1, last.bar - 1);
  const neck = higherOf(left, right);
  const support = lowerOf(lowerOf(first, middle), last);
  const highestLow = higherOf(higherOf(first, middle), last);
  const height = neck.price - support.price;
  if (!areLevel(support, highestLow, side.atr[last.bar], height, RULE)) return undefined;
  if (exceeds((RULE.minRallyPct / 100) * height, lowerOf(left, right).price - highestLow.price))
    return undefined;
  for (let position = floor.from + 1; position < floor.to; position++) {
    const { bar, price } = side.troughs[position];
    if (exceeds((bar < left.bar ? first : bar < right.bar ? middle : last).price, price)) return undefined;
  }

  const between = [left, middle, right];
  return reversalShape(side, { first, between, last, roles: ROLES, neckline: [neck], support, height }, RULE);
}

/** Three evenly spaced lows at one level after a decline. The neckline is the higher of the two rallies between them. */
export const tripleBottom: PatternDetector = {
  upright: 'triple_bottom',
  mirrored: 'triple_top',
  thresholds: RULE,
  find: amongFloors(shapeOf),
};
