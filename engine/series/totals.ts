import { newColumn } from './column';

/** The sum of the values before each bar, and at the end that of all. */
export function runningTotals(values: Float64Array): Float64Array {
  const totals = newColumn(Float64Array, values.length + 1);
  for (let bar = 0, sum = 0; bar < values.length; bar++) totals[bar + 1] = sum += values[bar];
  return totals;
}

/** The mean of the bars `from`..`to`, both included. */
export function meanOfTotals(totals: Float64Array, from: number, to: number): number {
  return (totals[to + 1] - totals[from]) / (to - from + 1);
}
