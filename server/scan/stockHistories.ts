import { dayFigures, type MarketHistory } from '@/domain/market';
import { adjustRows, type RawRows } from '@/engine/adjust';
import type { Bars } from '@/engine/types';

/** One stock across the market's days. `day` columns are positions in `MarketHistory.days`. */
export interface StockHistory {
  code: string;
  rows: RawRows;
  bars: Bars;
}

/** Neighbouring rows share cache lines, so stocks are lifted out of the days in batches. */
const BATCH_SIZE = 128;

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

/** Where a batch's rows go in a table that gives each of its stocks room for every day. */
interface Layout {
  /** On each day, the batch's rows are the run from `starts[day]` up to `ends[day]`. */
  starts: Int32Array;
  ends: Int32Array;
  /** The place in the table of each of those rows, day after day. */
  places: Int32Array;
  /** The table's column of days. */
  dayColumn: Int32Array;
  rowCounts: Int32Array;
}

/** `codes` are in order, with no listed code missing between them. */
function layOut(listedOn: string[][], codes: string[]): Layout {
  const { length } = listedOn;
  const [starts, ends] = [new Int32Array(length), new Int32Array(length)];
  const [places, dayColumn] = [new Int32Array(codes.length * length), new Int32Array(codes.length * length)];
  const rowCounts = new Int32Array(codes.length);
  for (let day = 0, start = 0, placed = 0; day < length; day++) {
    const listed = listedOn[day];
    // A stock is at most a few rows from where it was the day before.
    start = Math.min(start, listed.length);
    while (start > 0 && listed[start - 1] >= codes[0]) start--;
    while (start < listed.length && listed[start] < codes[0]) start++;
    let end = start;
    for (let stock = 0; stock < codes.length && end < listed.length; stock++) {
      if (listed[end] !== codes[stock]) continue;
      const place = stock * length + rowCounts[stock]++;
      places[placed++] = place;
      dayColumn[place] = day;
      end++;
    }
    starts[day] = start;
    ends[day] = end;
  }
  return { starts, ends, places, dayColumn, rowCounts };
}

function transpose(figuresOn: Float64Array[], { starts, ends, places }: Layout): Float64Array {
  const column = new Float64Array(places.length);
  for (let day = 0, placed = 0; day < figuresOn.length; day++) {
    const figures = figuresOn[day];
    for (let at = starts[day], end = ends[day]; at < end; at++) column[places[placed++]] = figures[at];
  }
  return column;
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
  const figuresOn = dayFigures((figure) => days.map((day) => day[figure]));
  const ordered = everListed(listedOn);
  for (let first = 0; first < ordered.length; first += BATCH_SIZE) {
    const codes = ordered.slice(first, first + BATCH_SIZE);
    const layout = layOut(listedOn, codes);
    const table = rowsOf(layout.dayColumn, (name) => transpose(figuresOn[name], layout));
    for (const [stock, code] of codes.entries()) {
      const span = [stock * days.length, stock * days.length + layout.rowCounts[stock]];
      const rows = rowsOf(table.day.subarray(...span), (name) => table[name].subarray(...span));
      yield { code, rows, bars: adjustRows(rows) };
    }
  }
}
