import { IndicatorsSync } from '@ixjb94/indicators';

// Each formula gives one value for every bar after its warm-up, and none for a series that is too short.

const library = new IndicatorsSync();

const NEUTRAL_RSI = 50;

export function simpleAverage(values: number[], period: number): number[] {
  return values.length < period ? [] : library.sma(values, period);
}

/** Starts from the plain average of the first `period` values, as TA-Lib does; the library starts from one value. */
function exponentialAverage(values: number[], period: number): number[] {
  if (values.length < period) return [];
  const seeded = values.slice(period - 1);
  [seeded[0]] = library.sma(values, period, period);
  return library.ema(seeded, period);
}

/** Wilder's RSI. Until the price first moves it is 0 ÷ 0, which reads as neutral. */
export function relativeStrength(closes: number[], period: number): number[] {
  const values = closes.length <= period ? [] : library.rsi(closes, period);
  for (let at = 0; Number.isNaN(values[at]); at++) values[at] = NEUTRAL_RSI;
  return values;
}

/** The library's own MACD is seeded unlike TA-Lib's, which moves a new listing's crosses by days. */
export function macdLines(
  closes: number[],
  fastPeriod: number,
  slowPeriod: number,
  signalPeriod: number,
): { line: number[]; signal: number[] } {
  const slow = exponentialAverage(closes, slowPeriod);
  const line = exponentialAverage(closes.slice(slowPeriod - fastPeriod), fastPeriod);
  for (let at = 0; at < line.length; at++) line[at] -= slow[at];
  return { line: line.slice(signalPeriod - 1), signal: exponentialAverage(line, signalPeriod) };
}

/**
 * Bands `width` population deviations either side of `means`, the moving average. The library's running sum
 * of squares cancels badly: on flat prices its bands come out apart or NaN.
 */
export function bollingerBands(
  closes: number[],
  means: number[],
  period: number,
  width: number,
): { upper: number[]; lower: number[] } {
  const upper = means.slice();
  const lower = means.slice();
  for (let first = 0; first < means.length; first++) {
    const mean = means[first];
    let squares = 0;
    for (let at = first; at < first + period; at++) squares += (closes[at] - mean) * (closes[at] - mean);
    const reach = width * Math.sqrt(squares / period);
    upper[first] += reach;
    lower[first] -= reach;
  }
  return { upper, lower };
}
