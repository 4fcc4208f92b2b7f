import type { Stock, TradingDay } from '@/domain/market';
import { basePriceAt, isTraded } from '@/engine/adjust';

import type { StockHistory } from './stockHistories';

/** To two decimals with halves rounded away from zero, as the exchange does. Dividing last keeps a half exact. */
export function changePct(base: number, close: number): number {
  if (base <= 0) return 0;
  const hundredths = Math.round((Math.abs(close - base) * 10_000) / base);
  return (close < base ? 0 - hundredths : hundredths) / 100;
}

/** The stock on `row` of the snapshot's day. */
export function toStock(
  today: TradingDay,
  row: number,
  { code, rows }: StockHistory,
  sectorId: string,
): Stock {
  const last = rows.day.length - 1;
  return {
    code,
    name: today.names[row],
    market: today.markets[row],
    sectorId,
    close: today.close[row],
    changePct: changePct(basePriceAt(rows, last), today.close[row]),
    marketCap: today.marketCap[row],
    tradedValue: today.tradedValue[row],
    traded: isTraded(rows, last),
    snapshotDate: today.date,
  };
}
