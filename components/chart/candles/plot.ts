import {
  calendarTicks,
  isRising,
  type DateTick,
  type MarkedSignal,
  type Ohlc,
} from '@/components/chart/geometry';
import type { ChartData } from '@/domain/snapshot';
import type { IndicatorLines } from '@/hooks/useIndicators';

/** A column chart in two colours: each bar has its value on one side and zero on the other. */
export type TwoSided = Record<'rise' | 'fall', number[]>;

/** A stock's chart data as columns, a row for each candle. */
export interface Plot {
  dates: string[];
  calendar: DateTick[];
  bars: Record<keyof Ohlc, number[]>;
  volume: number[];
  lines: IndicatorLines;
  volumeColumns: TwoSided;
  macdColumns: TwoSided;
  marks: MarkedSignal[];
}

function twoSided(values: number[], rises: (bar: number) => boolean): TwoSided {
  return {
    rise: values.map((value, bar) => (rises(bar) ? value : 0)),
    fall: values.map((value, bar) => (rises(bar) ? 0 : value)),
  };
}

export function plotOf({ candles, signals }: ChartData, lines: IndicatorLines): Plot {
  const column = (name: keyof Ohlc | 'volume'): number[] => candles.map((candle) => candle[name]);
  const dates = candles.map((candle) => candle.date);
  const bars = { open: column('open'), high: column('high'), low: column('low'), close: column('close') };
  const volume = column('volume');
  const histogram = lines.macd.map((value, bar) => value - lines.macdSignal[bar]);
  return {
    dates,
    calendar: calendarTicks(dates),
    bars,
    volume,
    lines,
    volumeColumns: twoSided(volume, (bar) => isRising(bars, bar)),
    macdColumns: twoSided(histogram, (bar) => histogram[bar] > 0),
    marks: signals.map(({ id, direction, occurredOn }) => ({
      id,
      direction,
      bar: dates.indexOf(occurredOn),
    })),
  };
}
