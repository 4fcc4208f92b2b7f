import { nextTradingDay } from '@/domain/calendar';
import { DAY_FIGURES, MARKETS } from '@/domain/market';
import { closuresBetween } from '@/server/calendar';

import { randomWalk, scaleBars } from './syntheticBars';

/**
 * The exchange's rows for unadjusted bars, with a zeroed row for each untraded day up to `listedUntil`.
 * `resets` multiplies the base price on the given days, and `shares` sets the listed shares from a day on.
 */
export function rawRowsOf(bars, { resets = {}, shares = {}, listedUntil = bars.day.at(-1) } = {}) {
  const rows = [];
  let [previous, listedShares] = [bars.close[0] ?? 1000, 1_000_000];
  for (let day = bars.day[0] ?? 0, bar = 0; day <= listedUntil; day++) {
    const base = previous * (resets[day] ?? 1);
    const traded = bars.day[bar] === day;
    const [open, high, low, volume] = ['open', 'high', 'low', 'volume'].map((name) =>
      traded ? bars[name][bar] : 0,
    );
    const close = traded ? bars.close[bar++] : base;
    listedShares = shares[day] ?? listedShares;
    const totals = { tradedValue: close * volume, marketCap: close * listedShares };
    rows.push({ day, open, high, low, close, change: close - base, volume, listedShares, ...totals });
    previous = close;
  }
  const columns = DAY_FIGURES.map((name) => [name, new Float64Array(rows.map((row) => row[name]))]);
  return { day: new Int32Array(rows.map((row) => row.day)), ...Object.fromEntries(columns) };
}

/** Rows whose adjusted bars are `bars`, for a stock that split `ratio` for 1 just before `bar`. */
export function rowsWithSplit(bars, bar, ratio) {
  const unsplit = scaleBars(bars, ratio);
  const columns = Object.keys(bars).map((name) => [
    name,
    bars[name].map((value, at) => (at < bar ? unsplit[name][at] : value)),
  ]);
  const day = bars.day[bar];
  return rawRowsOf(Object.fromEntries(columns), {
    resets: { [day]: 1 / ratio },
    shares: { [day]: 1_000_000 * ratio },
  });
}

/** A market from each code's rows, starting on 2024-01-02. Stocks take turns between the two markets. */
export function marketOf(rowsOfCode, sectorOf = {}) {
  const stocks = Object.entries(rowsOfCode).sort(([a], [b]) => (a < b ? -1 : 1));
  const closures = closuresBetween('2024-01-01', '2027-12-31');
  let date = '2024-01-01';
  const days = Array.from(
    { length: Math.max(...stocks.map(([, rows]) => rows.day.at(-1))) + 1 },
    (_, day) => {
      const listed = stocks
        .map(([code, rows], position) => ({
          code,
          rows,
          row: day - rows.day[0],
          market: MARKETS[position % 2],
        }))
        .filter(({ rows, row }) => row in rows.day);
      const columns = DAY_FIGURES.map((name) => [
        name,
        new Float64Array(listed.map(({ rows, row }) => rows[name][row])),
      ]);
      return {
        date: (date = nextTradingDay(date, closures)),
        codes: listed.map(({ code }) => code),
        names: listed.map(({ code, market }) => (market === 'KOSPI' ? `가나다${code}` : `ABC${code}`)),
        markets: listed.map(({ market }) => market),
        ...Object.fromEntries(columns),
      };
    },
  );
  return { days, sectorOf: new Map(Object.entries(sectorOf)), indices: [] };
}

/** Independent random walks in whole won, with the codes 000010, 000020 and so on. */
export function randomMarket(stocks, days) {
  const walks = Array.from({ length: stocks }, (_, stock) => [
    `${stock + 1}0`.padStart(6, '0'),
    rawRowsOf(randomWalk(days, { seed: stock + 1, tick: 1 })),
  ]);
  return marketOf(Object.fromEntries(walks));
}
