import type { MarketHistory, TradingDay } from '@/domain/market';
import { adjustRows, type RawRows } from '@/engine/adjust';
import type { Bars } from '@/engine/types';

/** One stock across the market's days. `day` columns are positions in `MarketHistory.days`. */
export interface StockHistory {
  code: string;
  rows: RawRows;
  bars: Bars;
}

/** Neighbouring rows share cache lines, so stocks are lifted out of the days in batches. */
const BATCH_SIZE = 32;

function rowsOf(day: Int32Array, column: (name: Exclude<keyof RawRows, 'day'>) => Float64Array): RawRows {
  return {
    day,
    open: column('open'),
    high: column('high'),
    low: column('low'),
    close: column('close'),
    change: column('change'),
    volume: column('volume'),
    listedShares: column('listedShares'),
  };
}

/** `codes` are in order, with no listed code missing between them. */
function gather(days: TradingDay[], codes: string[]): StockHistory[] {
  const tables = codes.map(() => rowsOf(new Int32Array(days.length), () => new Float64Array(days.length)));
  const counts = new Int32Array(codes.length);
  let start = 0;
  for (let day = 0; day < days.length; day++) {
    const { codes: listed, open, high, low, close, change, volume, listedShares } = days[day];
    // A stock is at most a few rows from where it was the day before.
    while (start > 0 && !(listed[start] <= codes[0])) start--;
    while (listed[start] < codes[0]) start++;
    for (let stock = 0, at = start; stock < codes.length && at < listed.length; stock++) {
      if (listed[at] !== codes[stock]) continue;
      const table = tables[stock];
      const row = counts[stock]++;
      table.day[row] = day;
      table.open[row] = open[at];
      table.high[row] = high[at];
      table.low[row] = low[at];
      table.close[row] = close[at];
      table.change[row] = change[at];
      table.volume[row] = volume[at];
      table.listedShares[row] = listedShares[at];
      at++;
    }
  }
  return tables.map((table, stock) => {
    const rows = rowsOf(table.day.subarray(0, counts[stock]), (name) =>
      table[name].subarray(0, counts[stock]),
    );
    return { code: codes[stock], rows, bars: adjustRows(rows) };
  });
}

/** Every stock listed on any of the days, delisted ones included, in code order. */
export function* stockHistories({ days }: Pick<MarketHistory, 'days'>): Generator<StockHistory> {
  const everListed = new Set<string>();
  let before: string[] = [];
  for (const { codes } of days) {
    for (let row = 0; row < codes.length; row++) if (codes[row] !== before[row]) everListed.add(codes[row]);
    before = codes;
  }
  const ordered = [...everListed].sort();
  for (let first = 0; first < ordered.length; first += BATCH_SIZE) {
    yield* gather(days, ordered.slice(first, first + BATCH_SIZE));
  }
}
