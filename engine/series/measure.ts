import type { BarPoint } from '@/domain/signals';

import { tieMargin } from './compare';
import type { Side } from './series';

/** The highest high of the bars `from`..`to`, both included; the first of equals. */
export function highestPoint({ high }: Side, from: number, to: number): BarPoint {
  let best = from;
  const margin = tieMargin(high[from]);
  for (let bar = from + 1, toBeat = high[from] + margin; bar <= to; bar++) {
    if (high[bar] > toBeat) {
      best = bar;
      toBeat = high[bar] + margin;
    }
  }
  return { bar: best, price: high[best] };
}

/** The lowest low of the bars `from`..`to`, both included; the first of equals. */
export function lowestPoint({ low }: Side, from: number, to: number): BarPoint {
  let best = from;
  const margin = tieMargin(low[from]);
  for (let bar = from + 1, toBeat = low[from] - margin; bar <= to; bar++) {
    if (low[bar] < toBeat) {
      best = bar;
      toBeat = low[bar] - margin;
    }
  }
  return { bar: best, price: low[best] };
}

/** The mean over the bars `from`..`to`, both included. */
export function meanOver(values: Float64Array, from: number, to: number): number {
  let sum = 0;
  for (let bar = from; bar <= to; bar++) sum += values[bar];
  return sum / (to - from + 1);
}
