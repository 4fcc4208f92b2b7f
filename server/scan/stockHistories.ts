import { dayFigures, type DayFigures, type MarketHistory } from '@/domain/market';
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

/** Stocks that are next to each other in code order, in a table that gives each room for every day. */
interface Batch {
  codes: string[];
  table: RawRows;
  /** Where each stock's rows end so far. */
  ends: number[];
}

/** Copies the batch's rows of one day, which start at `row`, and returns the row after them. */
function addDay(
  { codes, table, ends }: Batch,
  listed: string[],
  figures: DayFigures,
  day: number,
  row: number,
): number {
  for (let stock = 0; stock < codes.length && row < listed.length; stock++) {
    if (listed[row] !== codes[stock]) continue;
    const place = ends[stock]++;
    table.day[place] = day;
    table.open[place] = figures.open[row];
    table.high[place] = figures.high[row];
    table.low[place] = figures.low[row];
    table.close[place] = figures.close[row];
    table.change[place] = figures.change[row];
    table.volume[place] = figures.volume[row];
    table.listedShares[place] = figures.listedShares[row];
    row++;
  }
  return row;
}

function everListed(listedOn: string[][]): string[] {
  const codes = new Set<string>();
  let before: string[] = [];
  for (const listed of listedOn) {
    for (let row = 0; row < listed.length; row++) if (listed[row] !== before[row]) codes.add(listed[row]);
    before = listed;
  }
  return [...codes].sort();
}

/** Every stock listed on any of the days, delisted ones included, in code order. */
export function* stockHistories({ days }: Pick<MarketHistory, 'days'>): Generator<StockHistory> {
  const listedOn = days.map(({ codes }) => codes);
  // Days come in many shapes, which would slow the look-up of each column in each row.
  const figuresOn = days.map((day) => dayFigures((figure) => day[figure]));
  const nextRows = new Int32Array(days.length);
  const ordered = everListed(listedOn);
  for (let first = 0; first < ordered.length; first += BATCH_SIZE) {
    const codes = ordered.slice(first, first + BATCH_SIZE);
    const size = codes.length * days.length;
    const table = rowsOf(new Int32Array(size), () => new Float64Array(size));
    const batch = { codes, table, ends: codes.map((_, stock) => stock * days.length) };
    for (let day = 0; day < days.length; day++) {
      nextRows[day] = addDay(batch, listedOn[day], figuresOn[day], day, nextRows[day]);
    }
    for (const [stock, code] of codes.entries()) {
      const span = [stock * days.length, batch.ends[stock]];
      const rows = rowsOf(table.day.subarray(...span), (name) => table[name].subarray(...span));
      yield { code, rows, bars: adjustRows(rows) };
    }
  }
}
