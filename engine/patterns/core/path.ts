import type { BarPoint } from '@/domain/signals';
import { larger, smaller, type Side } from '@/engine/series';

import { flawOf } from './flaws';

/** Daily bars blur any shape by about this many average ranges, which is much of a small one and little of a tall one. */
const NOISE_RANGES = 0.35;
const TOLERANCE = {
  /** Against the height, beyond the noise of daily bars. */
  wickPct: { fine: 3, fatal: 22 },
  /** The height without the wicks, against the price. Stray trades draw tall shapes on a stock that stands still. */
  closingHeightPct: { fine: 4.5, fatal: 2.2 },
};

/** What is left of a distance after the noise of daily bars, in percent of a pattern's height. */
export function beyondNoisePct(distance: number, height: number, range: number): number {
  return (100 * (distance - NOISE_RANGES * range)) / height;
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
    for (let bar = points[leg - 1].bar + 1, end = points[leg].bar; bar < end; bar++) {
      largest = larger(largest, rises ? extreme - low[bar] : high[bar] - extreme);
      extreme = rises ? larger(extreme, close[bar]) : smaller(extreme, close[bar]);
    }
  }
  return largest;
}

/** The mean distance of the closes from the straight legs of a zigzag. */
export function meanStray({ close }: Side, points: readonly BarPoint[]): number {
  let sum = 0;
  for (let leg = 1; leg < points.length; leg++) {
    const { bar: from, price } = points[leg - 1];
    const { bar: to, price: next } = points[leg];
    const slope = (next - price) / (to - from);
    for (let bar = from; bar < to; bar++) sum += Math.abs(close[bar] - price - slope * (bar - from));
  }
  return sum / (points[points.length - 1].bar - points[0].bar);
}

/** How far a zigzag's turning points stand out from the closes around them, up to `lastBar`: a root mean square. */
function typicalWick({ close }: Side, points: readonly BarPoint[], lastBar: number): number {
  let squares = 0;
  for (let position = 0; position < points.length; position++) {
    const { bar, price } = points[position];
    let wick = Math.abs(close[bar - 2] - price);
    const end = Math.min(bar + 2, lastBar);
    for (let each = bar - 1; each <= end; each++) wick = smaller(wick, Math.abs(close[each] - price));
    squares += wick * wick;
  }
  return Math.sqrt(squares / points.length);
}

/** How far a zigzag, as it stands on `lastBar`, is drawn by stray wicks alone. */
export function wickFlaws(
  side: Side,
  points: readonly BarPoint[],
  lastBar: number,
  height: number,
  range: number,
): number {
  const wick = typicalWick(side, points, lastBar);
  return (
    flawOf(beyondNoisePct(wick, height, range), TOLERANCE.wickPct) +
    flawOf((100 * (height - 2 * wick)) / Math.abs(points[0].price), TOLERANCE.closingHeightPct)
  );
}
