import type { Signal } from '@/domain/signals';
import { CHART_BARS, roundPrice, WARM_UP_BARS, type ChartData } from '@/domain/snapshot';
import type { Bars } from '@/engine/types';

/** A stock that has not traded within the window has a chart with no candles. */
export function buildChart(code: string, bars: Bars, dates: string[], signals: Signal[]): ChartData {
  const { day, open, high, low, close, volume } = bars;
  const first = Math.max(0, day.length - CHART_BARS);
  return {
    code,
    date: dates[dates.length - 1],
    candles: Array.from({ length: day.length - first }, (_, offset) => {
      const bar = first + offset;
      return {
        code,
        date: dates[day[bar]],
        open: roundPrice(open[bar]),
        high: roundPrice(high[bar]),
        low: roundPrice(low[bar]),
        close: roundPrice(close[bar]),
        // A consolidation can shrink a thin day below one share, and no volume would mean no trade.
        volume: Math.max(1, Math.round(volume[bar])),
      };
    }),
    warmUp: Array.from(close.subarray(Math.max(0, first - WARM_UP_BARS), first), roundPrice),
    signals,
  };
}
