import type { BarPoint } from '@/domain/signals';
import { exceeds, type Side } from '@/engine/series';

/** Daily bars blur any shape by about this many average ranges, which is much of a small one and little of a tall one. */
const NOISE_RANGES = 0.35;
/** However noisy the stock, its wicks may be no more than these multiples of their usual limit. */
const WICK_MULTIPLES = { mean: 2, single: 4.5 };

/** Whether a flaw is larger than daily noise plus a share of the pattern's height. */
export function isBeyondNoise(flaw: number, maxPct: number, height: number, range: number): boolean {
  return exceeds(flaw, NOISE_RANGES * range + (maxPct / 100) * height);
}

/**
 * The largest move against any leg of a zigzag, from a close to a later extreme. A big one is a swing that the
 * zigzag leaves out, so the eye sees another shape.
 */
export function largestSetback({ high, low, close }: Side, points: readonly BarPoint[]): number {
  let largest = 0;
  for (let leg = 1; leg < points.length; leg++) {
    const rises = points[leg].price > points[leg - 1].price;
    let extreme = points[leg - 1].price;
    for (let bar = points[leg - 1].bar + 1; bar < points[leg].bar; bar++) {
      largest = Math.max(largest, rises ? extreme - low[bar] : high[bar] - extreme);
      extreme = rises ? Math.max(extreme, close[bar]) : Math.min(extreme, close[bar]);
    }
  }
  return largest;
}

/** The mean distance of the closes from the straight legs of a zigzag. */
export function meanStray({ close }: Side, points: readonly BarPoint[]): number {
  let sum = 0;
  for (let leg = 1; leg < points.length; leg++) {
    const from = points[leg - 1];
    const to = points[leg];
    const slope = (to.price - from.price) / (to.bar - from.bar);
    for (let bar = from.bar; bar < to.bar; bar++)
      sum += Math.abs(close[bar] - from.price - slope * (bar - from.bar));
  }
  return sum / (points[points.length - 1].bar - points[0].bar);
}

/** Whether a zigzag's turning points stand so far out from the closes around them that only stray wicks draw it. */
export function isDrawnByWicks(
  { close }: Side,
  points: readonly BarPoint[],
  maxPct: number,
  height: number,
  range: number,
): boolean {
  const lastBar = points[points.length - 1].bar + 1;
  const allowed = (maxPct / 100) * height;
  let sum = 0;
  for (const { bar, price } of points) {
    let wick = Infinity;
    for (let each = bar - 2; each <= Math.min(bar + 2, lastBar); each++) {
      wick = Math.min(wick, Math.abs(close[each] - price));
    }
    if (exceeds(wick, WICK_MULTIPLES.single * allowed)) return true;
    sum += wick;
  }
  const mean = sum / points.length;
  return exceeds(mean, WICK_MULTIPLES.mean * allowed) || isBeyondNoise(mean, maxPct, height, range);
}
