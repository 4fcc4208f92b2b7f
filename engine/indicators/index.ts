import { exceeds } from '@/engine/series/compare';

import { bollingerBands, macdLines, relativeStrength, simpleAverage } from './formulas';

export const RSI = { rsiDays: 14 } as const;
export const MACD = { fastDays: 12, slowDays: 26, signalDays: 9 } as const;
export const BOLLINGER = { bandDays: 20, deviations: 2 } as const;

/** Columns as long as the closes, holding NaN until the indicator has enough bars. */
export type Indicators = Record<
  'rsi' | 'macd' | 'macdSignal' | 'bollingerUpper' | 'bollingerLower' | 'ma5' | 'ma20' | 'ma60' | 'ma120',
  Float64Array
>;

/** Adjustment can leave equal prices a last digit apart, which RSI would take for a move. */
function withoutNoise(closes: ArrayLike<number>): number[] {
  const steady = new Array<number>(closes.length);
  let previous = closes[0];
  for (let bar = 0; bar < closes.length; bar++) {
    if (exceeds(closes[bar], previous) || exceeds(previous, closes[bar])) previous = closes[bar];
    steady[bar] = previous;
  }
  return steady;
}

/** TA-Lib's formulas over adjusted closes, oldest first. The scan and the chart's panes both use this. */
export function computeIndicators(adjustedCloses: ArrayLike<number>): Indicators {
  const closes = withoutNoise(adjustedCloses);
  const column = (values: number[]): Float64Array => {
    const warmUp = closes.length - values.length;
    const padded = new Float64Array(closes.length).fill(NaN, 0, warmUp);
    padded.set(values, warmUp);
    return padded;
  };
  const macd = macdLines(closes, MACD.fastDays, MACD.slowDays, MACD.signalDays);
  const ma20 = simpleAverage(closes, BOLLINGER.bandDays);
  const bands = bollingerBands(closes, ma20, BOLLINGER.bandDays, BOLLINGER.deviations);
  return {
    rsi: column(relativeStrength(closes, RSI.rsiDays)),
    macd: column(macd.line),
    macdSignal: column(macd.signal),
    bollingerUpper: column(bands.upper),
    bollingerLower: column(bands.lower),
    ma5: column(simpleAverage(closes, 5)),
    ma20: column(ma20),
    ma60: column(simpleAverage(closes, 60)),
    ma120: column(simpleAverage(closes, 120)),
  };
}
