import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { detectCandles } from '@/engine/candles';
import { detectConditions } from '@/engine/conditions';
import { detectPatterns } from '@/engine/patterns';
import { prepareSeries, withScratchColumns, type Series } from '@/engine/series';
import type { Bars, Detection } from '@/engine/types';

import { changeAt } from './signals';

// The two halves of `detectSignals`, in its order, with only the detections that a snapshot could use.

function recent(bars: Bars, detect: (series: Series) => Detection[]): Detection[] {
  const last = bars.day.length - 1;
  return withScratchColumns(() => detect(prepareSeries(bars))).filter(
    (detection) => last - detection.at < SNAPSHOT_WINDOW_DAYS || changeAt(detection, last),
  );
}

export function recentChartPatterns(bars: Bars): Detection[] {
  return recent(bars, detectPatterns);
}

export function recentOtherSignals(bars: Bars): Detection[] {
  return recent(bars, (series) => detectCandles(series).concat(detectConditions(series)));
}
