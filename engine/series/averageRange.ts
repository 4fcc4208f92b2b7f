import type { Bars } from '@/engine/types';

import { newColumn } from './column';

const RANGE_DAYS = 14;

/** The plain mean of the last 14 true ranges. Unlike Wilder's smoothing, it forgets where the history began. */
export function averageTrueRange({ high, low, close }: Bars): Float64Array {
  // Each bar first holds its range plus the one before, which halves the adding.
  const ranges = newColumn(Float64Array, close.length);
  let rangeBefore = 0;
  for (let bar = 0; bar < ranges.length; bar++) {
    const previous = close[Math.max(0, bar - 1)];
    // The bar's range stretched to the previous close, written without a branch.
    const range = (high[bar] - low[bar] + Math.abs(high[bar] - previous) + Math.abs(low[bar] - previous)) / 2;
    ranges[bar] = rangeBefore + range;
    rangeBefore = range;
  }
  // Averaged in place from the newest bar down, so each window still holds such pairs.
  for (let bar = ranges.length - 1; bar > 0; bar--) {
    const first = Math.max(0, bar - RANGE_DAYS + 1);
    let sum = 0;
    for (let each = bar; each >= first; each -= 2) sum += ranges[each];
    ranges[bar] = sum / (bar - first + 1);
  }
  return ranges;
}
