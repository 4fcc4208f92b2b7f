import { newColumn } from '@/engine/series';

import { addMultiple, deviation, exponentialAverage, relativeStrength, simpleAverage } from './formulas';

export const RSI = { rsiDays: 14 } as const;
export const MACD = { fastDays: 12, slowDays: 26, signalDays: 9 } as const;
export const BOLLINGER = { bandDays: 20, deviations: 2 } as const;

/** No indicator needs more bars. */
const HALF_YEAR_DAYS = 120;

/** Columns as long as the closes, holding NaN until the indicator has enough bars. */
export type Indicators = Record<
  'rsi' | 'macd' | 'macdSignal' | 'bollingerUpper' | 'bollingerLower' | 'ma5' | 'ma20' | 'ma60' | 'ma120',
  Float64Array
>;

/** TA-Lib's formulas over adjusted closes, oldest first. The scan and the chart's panes both use this. */
export function computeIndicators(adjustedCloses: ArrayLike<number>): Indicators {
  const closes = adjustedCloses instanceof Float64Array ? adjustedCloses : new Float64Array(adjustedCloses);
  const column = (): Float64Array => newColumn(Float64Array, closes.length).fill(NaN, 0, HALF_YEAR_DAYS);
  const ma5 = simpleAverage(closes, 5, column());
  const ma20 = simpleAverage(closes, 20, column());
  const ma60 = simpleAverage(closes, 60, column());
  const ma120 = simpleAverage(closes, HALF_YEAR_DAYS, column());
  const rsi = relativeStrength(closes, RSI.rsiDays, column());

  const firstAverage = MACD.slowDays - 1;
  const firstSignal = firstAverage + MACD.signalDays - 1;
  const slow = exponentialAverage(closes, MACD.slowDays, firstAverage, column());
  const fast = exponentialAverage(closes, MACD.fastDays, firstAverage, column());
  const macd = addMultiple(fast, -1, slow, fast);
  const macdSignal = exponentialAverage(macd, MACD.signalDays, firstSignal, column());
  macd.fill(NaN, 0, firstSignal);

  const spread = deviation(closes, ma20, BOLLINGER.bandDays, column());
  const bollingerUpper = addMultiple(ma20, BOLLINGER.deviations, spread, column());
  const bollingerLower = addMultiple(ma20, -BOLLINGER.deviations, spread, column());
  return { rsi, macd, macdSignal, bollingerUpper, bollingerLower, ma5, ma20, ma60, ma120 };
}
