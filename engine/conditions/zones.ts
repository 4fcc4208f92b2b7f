import { newColumn, tieMargin } from '@/engine/series';

/** For each bar: 1 where a rule's upper condition holds, -1 where its lower one does, and otherwise 0. */
export type Zones = Int8Array;

/** 1 if `a` is above `b` and -1 if below; 0 for a tie at the size of `price`, and for the NaN of a warm-up. */
export function sideOf(a: number, b: number, price: number): number {
  const margin = tieMargin(price);
  return +(a - b > margin) - +(b - a > margin);
}

/** A line that is a multiple of a column. */
interface Limit {
  column: Float64Array;
  times: number;
}

/** Where the close is at or beyond a limit. Limits that coincide or are NaN are never reached. */
export function limitsReached(
  close: Float64Array,
  { column: lower, times: lowerTimes }: Limit,
  { column: upper, times: upperTimes }: Limit,
): Zones {
  const zones = newColumn(Int8Array, close.length);
  for (let bar = 0; bar < zones.length; bar++) {
    const price = close[bar];
    const margin = tieMargin(price);
    zones[bar] = +(price - lower[bar] * lowerTimes > margin) - +(upper[bar] * upperTimes - price > margin);
  }
  return zones;
}
