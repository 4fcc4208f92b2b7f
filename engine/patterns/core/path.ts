import type { BarPoint } from '@/domain/signals';
import { exceeds, type Side } from '@/engine/series';

/** Daily bars blur any shape by about this many average ranges, which is much of a small one and little of a tall one. */
const NOISE_RANGES = 0.35;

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

/** How far a zigzag's turning points stand out from the closes around them, on average. */
function meanWick({ close }: Side, points: readonly BarPoint[]): number {
  const lastBar = points[points.length - 1].bar + 1;
  let sum = 0;
  for (const { bar, price } of points) {
    let nearest = Infinity;
    for (let each = bar - 2; each <= Math.min(bar + 2, lastBar); each++) {
      nearest = Math.min(nearest, Math.abs(close[each] - price));
    }
    sum += nearest;
  }
  return sum / points.length;
}

/** Whether a zigzag is only drawn by stray wicks. Daily noise excuses no more than `maxPct` over again. */
export function isDrawnByWicks(
  side: Side,
  points: readonly BarPoint[],
  maxPct: number,
  height: number,
  range: number,
): boolean {
  const wick = meanWick(side, points);
  return isBeyondNoise(wick, maxPct, height, range) || exceeds(100 * wick, 2 * maxPct * height);
}
