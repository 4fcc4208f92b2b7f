import type { BarPoint } from '@/domain/signals';

import { tieMargin } from './compare';
import type { Side } from './series';

/** The highest close of the bars `from`..`to`, both included. */
export function highestClose({ close }: Side, from: number, to: number): number {
  let highest = close[from];
  for (let bar = from + 1; bar <= to; bar++) if (close[bar] > highest) highest = close[bar];
  return highest;
}

/** The lowest close of the bars `from`..`to`, both included; the first of equals. */
export function lowestClose({ close }: Side, from: number, to: number): BarPoint {
  const margin = tieMargin(close[from]);
  let best = from;
  for (let bar = from + 1, toBeat = close[from] - margin; bar <= to; bar++) {
    if (close[bar] >= toBeat) continue;
    best = bar;
    toBeat = close[bar] - margin;
  }
  return { bar: best, price: close[best] };
}

/** The largest move, either way, between closes `stride` bars apart within the bars `from`..`to`. */
export function largestStep({ close }: Side, from: number, to: number, stride = 1): number {
  let largest = 0;
  for (let bar = from + stride; bar <= to; bar++) {
    largest = Math.max(largest, Math.abs(close[bar] - close[bar - stride]));
  }
  return largest;
}
