import type { MarketHistory } from '@/domain/market';
import type { Signal } from '@/domain/signals';
import { CHART_BARS, roundPrice, WARM_UP_BARS, type ChartData } from '@/domain/snapshot';

import { stockHistory } from './stockHistories';

/** A stock that has not traded within the window has a chart with no candles. */
export function buildChart(window: MarketHistory, code: string, signals: Signal[]): ChartData {
  const { days } = window;
  const { day, open, high, low, close, volume } = stockHistory(window, code).bars;
  const first = Math.max(0, day.length - CHART_BARS);
  return {
    code,
    date: days[days.length - 1].date,
    candles: Array.from({ length: day.length - first }, (_, offset) => {
      const bar = first + offset;
      return {
        code,
        date: days[day[bar]].date,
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
