import type { BarPoint } from '@/domain/signals';

import { extremeBar } from './links';
import type { Side } from './series';

/** The highest high of the bars `from`..`to`, both included; the first of equals. */
export function highestPoint({ high, lastAsHigh }: Side, from: number, to: number): BarPoint {
  const bar = extremeBar(lastAsHigh, from, to);
  return { bar, price: high[bar] };
}

/** The lowest low of the bars `from`..`to`, both included; the first of equals. */
export function lowestPoint({ low, lastAsLow }: Side, from: number, to: number): BarPoint {
  const bar = extremeBar(lastAsLow, from, to);
  return { bar, price: low[bar] };
}

/** The mean over the bars `from`..`to`, both included. */
export function meanOver(values: Float64Array, from: number, to: number): number {
  let sum = 0;
  for (let bar = from; bar <= to; bar++) sum += values[bar];
  return sum / (to - from + 1);
}
