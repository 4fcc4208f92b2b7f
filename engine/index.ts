import type { SignalKey } from '@/domain/signals';

import { CANDLE_THRESHOLDS, detectCandles } from './candles';
import { CONDITION_THRESHOLDS, detectConditions } from './conditions';
import { detectPatterns, PATTERN_THRESHOLDS } from './patterns';
import { prepareSeries, withScratchColumns, type Series } from './series';
import type { Bars, Detection, Thresholds } from './types';

export { computeIndicators, type Indicators } from './indicators';

const THRESHOLDS = { ...PATTERN_THRESHOLDS, ...CANDLE_THRESHOLDS, ...CONDITION_THRESHOLDS };

function run(bars: Bars, detect: (series: Series) => Detection[]): Detection[] {
  return withScratchColumns(() => detect(prepareSeries(bars)));
}

function detectOthers(series: Series, fromBar: number): Detection[] {
  return detectCandles(series, fromBar).concat(detectConditions(series, fromBar));
}

/** Every signal in one stock's history, each in its last state. None depends on a bar after its own. */
export function detectSignals(bars: Bars): Detection[] {
  return run(bars, (series) => detectPatterns(series).concat(detectOthers(series, 0)));
}

// The same in two halves, for separate threads.

export function detectChartPatterns(bars: Bars): Detection[] {
  return run(bars, detectPatterns);
}

/** The candles and conditions dated `fromBar` or later. Unlike a chart pattern, none depends on an earlier one. */
export function detectOtherSignals(bars: Bars, fromBar: number): Detection[] {
  return run(bars, (series) => detectOthers(series, fromBar));
}

/** The numbers that a type's `rule.<key>` message quotes. */
export function thresholdsOf(key: SignalKey): Thresholds {
  return THRESHOLDS[key] ?? {};
}
