import type { Bars } from '@/engine/types';

const RANGE_DAYS = 14;

/** The plain mean of the last 14 true ranges. Unlike Wilder's smoothing, it forgets where the history began. */
export function averageTrueRange({ high, low, close }: Bars): Float64Array {
  const ranges = new Float64Array(close.length);
  for (let bar = 0; bar < ranges.length; bar++) {
    const previous = close[Math.max(0, bar - 1)];
    // The bar's range stretched to the previous close, written without a branch.
    ranges[bar] = (high[bar] - low[bar] + Math.abs(high[bar] - previous) + Math.abs(low[bar] - previous)) / 2;
  }
  // Averaged in place from the newest bar down, so each window still holds plain ranges.
  for (let bar = ranges.length - 1; bar > 0; bar--) {
    const first = Math.max(0, bar - RANGE_DAYS + 1);
    let sum = 0;
    for (let each = first; each <= bar; each++) sum += ranges[each];
    ranges[bar] = sum / (bar - first + 1);
  }
  return ranges;
}
