import type { SignalKey } from '@/domain/signals';

import { CANDLE_THRESHOLDS, detectCandles } from './candles';
import { CONDITION_THRESHOLDS, detectConditions } from './conditions';
import { detectPatterns, PATTERN_THRESHOLDS } from './patterns';
import { prepareSeries, withScratchColumns } from './series';
import type { Bars, Detection, Thresholds } from './types';

export { computeIndicators, type Indicators } from './indicators';

const THRESHOLDS = { ...PATTERN_THRESHOLDS, ...CANDLE_THRESHOLDS, ...CONDITION_THRESHOLDS };

/** Every signal in one stock's history, each in its last state. None depends on a bar after its own. */
export function detectSignals(bars: Bars): Detection[] {
  return withScratchColumns(() => {
    const series = prepareSeries(bars);
    return detectPatterns(series).concat(detectCandles(series), detectConditions(series));
  });
}

/** The numbers that a type's `rule.<key>` message quotes. */
export function thresholdsOf(key: SignalKey): Thresholds {
  return THRESHOLDS[key] ?? {};
}
