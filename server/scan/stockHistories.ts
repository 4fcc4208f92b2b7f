import type { MarketHistory, TradingDay } from '@/domain/market';
import { adjustRows, type RawRows } from '@/engine/adjust';
import type { Bars } from '@/engine/types';

/** One stock across the market's days. `day` columns are positions in `MarketHistory.days`. */
export interface StockHistory {
  code: string;
  rows: RawRows;
  bars: Bars;
}

/** `rowOn` gives the stock's row on a day, or -1 when it was not listed. */
function gather(
  days: TradingDay[],
  code: string,
  rowOn: (codes: string[], day: number) => number,
): StockHistory {
  const listedDays: number[] = [];
  const sourceRows: number[] = [];
  for (let day = 0; day < days.length; day++) {
    const row = rowOn(days[day].codes, day);
    if (row < 0) continue;
    listedDays.push(day);
    sourceRows.push(row);
  }
  const [open, high, low, close, change, volume, listedShares] = Array.from(
    { length: 7 },
    () => new Float64Array(listedDays.length),
  );
  for (let row = 0; row < listedDays.length; row++) {
    const source = days[listedDays[row]];
    const at = sourceRows[row];
    open[row] = source.open[at];
    high[row] = source.high[at];
    low[row] = source.low[at];
    close[row] = source.close[at];
    change[row] = source.change[at];
    volume[row] = source.volume[at];
    listedShares[row] = source.listedShares[at];
  }
  const rows = { day: new Int32Array(listedDays), open, high, low, close, change, volume, listedShares };
  return { code, rows, bars: adjustRows(rows) };
}

/** Every stock listed on any of the days, delisted ones included, in code order and one at a time. */
export function* stockHistories({ days }: Pick<MarketHistory, 'days'>): Generator<StockHistory> {
  const everListed = new Set<string>();
  for (const { codes } of days) for (const code of codes) everListed.add(code);
  const nextRow = new Int32Array(days.length);
  for (const code of [...everListed].sort()) {
    yield gather(days, code, (codes, day) => (codes[nextRow[day]] === code ? nextRow[day]++ : -1));
  }
}

export function stockHistory({ days }: Pick<MarketHistory, 'days'>, code: string): StockHistory {
  // Rows are in code order, so a stock is at most a few rows from where it was the day before.
  let row = 0;
  return gather(days, code, (codes) => {
    while (row > 0 && !(codes[row] <= code)) row--;
    while (codes[row] < code) row++;
    return codes[row] === code ? row : -1;
  });
}
