import * as z from 'zod';

import { isSignalKey, signalSchema } from '@/domain/signals';
import { roundTo } from '@/utils/numbers';

import { haveOneLength, numberColumn, textColumn } from './columns';
import { compressText, expandText } from './compression';
import type { ChartData } from './content';

/** Adjusted prices are published to a ten-thousandth of a won. */
export function roundPrice(price: number): number {
  return roundTo(price, 4);
}

const chartSchema = z.object({
  code: z.string(),
  date: z.iso.date(),
  candles: z
    .object({
      date: textColumn,
      open: numberColumn,
      high: numberColumn,
      low: numberColumn,
      close: numberColumn,
      volume: numberColumn,
    })
    .refine(haveOneLength),
  warmUp: numberColumn,
  signals: z.array(z.looseObject({ type: z.string() })),
});

/** The `data` string of a chart document. */
export function packChart({ code, date, candles, warmUp, signals }: ChartData): string {
  const chart: z.infer<typeof chartSchema> = {
    code,
    date,
    candles: {
      date: candles.map((candle) => candle.date),
      open: candles.map((candle) => candle.open),
      high: candles.map((candle) => candle.high),
      low: candles.map((candle) => candle.low),
      close: candles.map((candle) => candle.close),
      volume: candles.map((candle) => candle.volume),
    },
    warmUp,
    signals,
  };
  return compressText(JSON.stringify(chart));
}

export function readChart(data: string): ChartData {
  const { code, date, candles, warmUp, signals } = chartSchema.parse(JSON.parse(expandText(data)));
  return {
    code,
    date,
    candles: candles.date.map((day, row) => ({
      code,
      date: day,
      open: candles.open[row],
      high: candles.high[row],
      low: candles.low[row],
      close: candles.close[row],
      volume: candles.volume[row],
    })),
    warmUp,
    signals: signals.filter((signal) => isSignalKey(signal.type)).map((signal) => signalSchema.parse(signal)),
  };
}
