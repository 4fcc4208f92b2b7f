import { tieMargin } from '@/engine/series';

// Each formula fills `out` from the end of its warm-up. They are written here because the fastest library,
// @ixjb94/indicators, takes nearly three times as long, seeds MACD unlike TA-Lib, and on flat prices gives no
// RSI and bands that stand apart.

type Column = Float64Array;

const NEUTRAL_RSI = 50;

/** `values` plus `times` × `others`, bar by bar. */
export function addMultiple(values: Column, times: number, others: Column, out: Column): Column {
  for (let bar = 0; bar < values.length; bar++) out[bar] = values[bar] + times * others[bar];
  return out;
}

export function simpleAverage(values: Column, period: number, out: Column): Column {
  for (let bar = 0, sum = 0; bar < values.length; bar++) {
    sum += values[bar];
    if (bar < period - 1) continue;
    out[bar] = sum / period;
    sum -= values[bar - period + 1];
  }
  return out;
}

/** Starts on the bar `first`, from the plain average of the `period` values that end there. */
export function exponentialAverage(values: Column, period: number, first: number, out: Column): Column {
  if (first >= values.length) return out;
  const weight = 2 / (period + 1);
  let sum = 0;
  for (let bar = first - period + 1; bar <= first; bar++) sum += values[bar];
  let average = sum / period;
  out[first] = average;
  for (let bar = first + 1; bar < values.length; bar++) {
    average += weight * (values[bar] - average);
    out[bar] = average;
  }
  return out;
}

/** Wilder's RSI. Until the price first moves it is 0 ÷ 0, which reads as neutral. */
export function relativeStrength(closes: Column, period: number, out: Column): Column {
  const decay = (period - 1) / period;
  for (let bar = 1, gains = 0, losses = 0; bar < closes.length; bar++) {
    if (bar > period) {
      gains *= decay;
      losses *= decay;
    }
    const change = closes[bar] - closes[bar - 1];
    const size = Math.abs(change);
    // Adjustment can leave equal prices a last digit apart, which is no move.
    if (size > tieMargin(closes[bar])) {
      gains += (size + change) / 2;
      losses += (size - change) / 2;
    }
    if (bar >= period) out[bar] = gains + losses > 0 ? 100 * (gains / (gains + losses)) : NEUTRAL_RSI;
  }
  return out;
}

/** The population deviation of each `period` values from `means`, their moving average. */
export function deviation(values: Column, means: Column, period: number, out: Column): Column {
  // The sum of squares slides along, and starts afresh once a period so that rounding cannot build up.
  for (let first = period - 1; first < values.length; first += period) {
    let squares = 0;
    for (let bar = first - period + 1; bar <= first; bar++) {
      const distance = values[bar] - means[first];
      squares += distance * distance;
    }
    out[first] = Math.sqrt(squares / period);
    for (let bar = first + 1; bar < Math.min(first + period, values.length); bar++) {
      const dropped = values[bar - period];
      squares += (values[bar] - dropped) * (values[bar] - means[bar] + (dropped - means[bar - 1]));
      out[bar] = Math.sqrt(Math.max(0, squares) / period);
    }
  }
  return out;
}
