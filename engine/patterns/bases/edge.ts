import type { BarPoint } from '@/domain/signals';
import { exceeds } from '@/engine/series';

/** Two points of real bars that a trendline runs through. */
export type Edge = [BarPoint, BarPoint];

/**
 * The line that bounds `tips`, one for each bar from `firstBar` on, with the least room to spare: the side of
 * their convex hull that spans the middle. It needs no turning points, which a pause of a few days lacks.
 */
export function edgeAround(tips: readonly number[], firstBar: number, outward: 1 | -1): Edge {
  let from = 0;
  let to = 0;
  while (2 * to <= tips.length - 1) {
    from = to;
    to = from + 1;
    for (let next = to + 1; next < tips.length; next++) {
      const onLine = tips[from] + ((tips[to] - tips[from]) * (next - from)) / (to - from);
      if (!exceeds(outward * onLine, outward * tips[next])) to = next;
    }
  }
  return [
    { bar: firstBar + from, price: tips[from] },
    { bar: firstBar + to, price: tips[to] },
  ];
}
