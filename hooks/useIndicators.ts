import { useMemo } from 'react';

import type { ChartData } from '@/domain/snapshot';
import { computeIndicators, thresholdsOf, type Indicators } from '@/engine';

export { BOLLINGER, MACD, RSI } from '@/engine/indicators';

const { oversold, overbought } = thresholdsOf('rsi_oversold');
export const RSI_LIMITS = [oversold, overbought];

/** A value for each candle. Plain arrays, so that worklets can take them to the UI thread. */
export type IndicatorLines = Record<keyof Indicators, number[]>;

/** The scan's own indicators; the warm-up makes them agree with the signals. */
export function useIndicators({ warmUp, candles }: ChartData): IndicatorLines {
  return useMemo(() => {
    const indicators = computeIndicators([...warmUp, ...candles.map((candle) => candle.close)]);
    const lines = Object.entries(indicators).map(([name, values]) => [
      name,
      Array.from(values.subarray(warmUp.length)),
    ]);
    return Object.fromEntries(lines) as IndicatorLines;
  }, [warmUp, candles]);
}
