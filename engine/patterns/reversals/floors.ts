import { oncePer, type PatternDetector, type Shape } from '@/engine/patterns/core';
import { exceeds, type Side } from '@/engine/series';

import { REVERSAL_RULE, widestLevelRanges } from './rule';

/** Two troughs at roughly one level with nothing much lower between them, as positions in `side.troughs`. */
export interface Floor {
  from: number;
  to: number;
}

/** A low bounds a stretch up to this many times as long as the one that it undercuts. */
const SPAN_PER_REACH = { first: 3, last: 6 };
const MAX_DIP_RANGES = 0.5;

const floorsOf = oncePer(({ troughs, atr }: Side): Floor[] => {
  const floors: Floor[] = [];
  for (let to = 1; to < troughs.length; to++) {
    const last = troughs[to];
    const range = atr[last.bar];
    const maxDays = Math.min(REVERSAL_RULE.maxDays, SPAN_PER_REACH.last * last.reach);
    let lowestBetween = last.price;
    for (let from = to - 1; from >= 0; from--) {
      const first = troughs[from];
      const days = last.bar - first.bar;
      const tolerance = widestLevelRanges(days) * range;
      if (days > maxDays || exceeds(last.price - tolerance, first.price)) break;
      if (
        days >= REVERSAL_RULE.minDays &&
        days <= SPAN_PER_REACH.first * first.reach &&
        !exceeds(first.price, last.price + tolerance) &&
        !exceeds(Math.min(first.price, last.price), lowestBetween + MAX_DIP_RANGES * range)
      ) {
        floors.push({ from, to });
      }
      lowestBetween = Math.min(lowestBetween, first.price);
    }
  }
  return floors;
});

/** A finder for a shape that stands on a floor. */
export function amongFloors(
  shapeOf: (side: Side, floor: Floor) => Shape | undefined,
): PatternDetector['find'] {
  return (side) =>
    floorsOf(side)
      .map((floor) => shapeOf(side, floor))
      .filter((shape) => shape !== undefined);
}
