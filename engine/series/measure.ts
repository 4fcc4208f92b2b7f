import type { BarPoint } from '@/domain/signals';

import { extremeBar } from './links';
import type { Side } from './series';
import { meanOfTotals } from './totals';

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

// Means of the bars `from`..`to`, both included.

export function meanClose({ closeTotals, sign }: Side, from: number, to: number): number {
  return sign * meanOfTotals(closeTotals, from, to);
}

export function meanRange({ rangeTotals }: Side, from: number, to: number): number {
  return meanOfTotals(rangeTotals, from, to);
}

export function meanVolume({ volumeTotals }: Side, from: number, to: number): number {
  return meanOfTotals(volumeTotals, from, to);
}
