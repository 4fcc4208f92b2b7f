import type { SignalKey } from '@/domain/signals';

import { CANDLE_THRESHOLDS, detectCandles } from './candles';
import { CONDITION_THRESHOLDS, detectConditions } from './conditions';
import { detectPatterns, PATTERN_THRESHOLDS } from './patterns';
import { prepareSeries, withScratchColumns } from './series';
import type { Bars, Detection, Thresholds } from './types';

export { computeIndicators, type Indicators } from './indicators';

const THRESHOLDS = { ...PATTERN_THRESHOLDS, ...CANDLE_THRESHOLDS, ...CONDITION_THRESHOLDS };

/**
 * One stock's signals dated `fromBar` or later, each in its last state. None depends on a bar after its own.
 * Starting late saves time and changes none of them.
 */
export function detectSignals(bars: Bars, fromBar = 0): Detection[] {
  return withScratchColumns(() => {
    const series = prepareSeries(bars);
    return detectPatterns(series, fromBar).concat(
      detectCandles(series, fromBar),
      detectConditions(series, fromBar),
    );
  });
}

/** The numbers that a type's `rule.<key>` message quotes. */
export function thresholdsOf(key: SignalKey): Thresholds {
  return THRESHOLDS[key] ?? {};
}
