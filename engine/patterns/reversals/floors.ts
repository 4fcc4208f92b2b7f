import { byFlaws, oncePer, type PatternDetector, type Shape } from '@/engine/patterns/core';
import { exceeds, tieMargin, type Side, type Turn } from '@/engine/series';

import { REVERSAL_RULE } from './rule';

/** Two troughs at roughly one level. */
export class Floor {
  constructor(
    readonly first: Turn,
    readonly last: Turn,
    /** Their positions in `side.troughs`. */
    readonly from: number,
    readonly to: number,
    /** The lowest trough between them, and how many average ranges it lies under both. */
    readonly lowest: Turn | undefined,
    readonly dipRanges: number,
  ) {}
}

/** A low bounds a stretch up to this many times as long as the one that it undercuts. */
const SPAN_PER_REACH = 7;
const MAX_LEVEL_RANGES = 2;

/** The most average ranges by which level lows so many days apart can differ, before their height is known. */
export function widestLevelRanges(days: number): number {
  return Math.min(MAX_LEVEL_RANGES, 0.6 + days / 50);
}

const floorsOf = oncePer(({ troughs, atr, readable }: Side, fromBar: number): Floor[] => {
  const floors: Floor[] = [];
  for (let to = 1; to < troughs.length; to++) {
    const last = troughs[to];
    if (last.bar + REVERSAL_RULE.maxWaitDays < fromBar || !readable[last.bar]) continue;
    const range = atr[last.bar];
    const margin = tieMargin(last.price);
    const earliest = last.bar - Math.min(REVERSAL_RULE.maxDays, SPAN_PER_REACH * last.reach);
    let lowest: Turn | undefined;
    let lowestPrice = Infinity;
    const widest = MAX_LEVEL_RANGES * range + margin;
    for (let from = to - 1; from >= 0; from--) {
      const first = troughs[from];
      if (first.bar < earliest) break;
      const days = last.bar - first.bar;
      const uneven = Math.abs(first.price - last.price);
      if (
        uneven <= widest &&
        days >= REVERSAL_RULE.minDays &&
        days <= SPAN_PER_REACH * first.reach &&
        !exceeds(uneven, widestLevelRanges(days) * range)
      ) {
        const dipRanges = (Math.min(first.price, last.price) - lowestPrice) / range;
        floors.push(new Floor(first, last, from, to, lowest, dipRanges));
      }
      if (first.price > lowestPrice + margin) continue;
      lowest = first;
      lowestPrice = first.price;
    }
  }
  return floors;
});

/** A finder for a shape that stands on a floor. */
export function amongFloors(
  shapeOf: (side: Side, floor: Floor) => Shape | undefined,
): PatternDetector['find'] {
  return (side, fromBar) => {
    const shapes: Shape[] = [];
    for (const floor of floorsOf(side, fromBar)) {
      const shape = shapeOf(side, floor);
      if (shape) shapes.push(shape);
    }
    return shapes.sort(byFlaws);
  };
}
