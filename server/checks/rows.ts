import { DAY_FIGURES, dayFigures, type Market, MARKETS, type TradingDay } from '@/domain/market';
import { compareText } from '@/utils/collections';

/** One stock's row of a day. */
export interface Row<Day extends TradingDay = TradingDay> {
  day: Day;
  at: number;
  code: string;
  market: Market;
}

/** The close comes early, as the difference that tells most. */
const ROW_FIELDS = ['codes', 'names', 'markets', 'close', ...DAY_FIGURES] as const;

/** Both markets for a whole day, one for half a day. */
export function marketsOf(day: TradingDay): Market[] {
  return MARKETS.filter((market) => day.markets.includes(market));
}

export function rowsOf<Day extends TradingDay>(day: Day): Row<Day>[] {
  return day.codes.map((code, at) => ({ day, at, code, market: day.markets[at] }));
}

/** The first way in which two rows differ, such as "close 199400 against 199500". */
export function differenceBetween(a: Row, b: Row): string | undefined {
  const field = ROW_FIELDS.find((name) => a.day[name][a.at] !== b.day[name][b.at]);
  return field && `${field} ${a.day[field][a.at]} against ${b.day[field][b.at]}`;
}

export function dayOfRows(date: string, unordered: readonly Row[]): TradingDay {
  const rows = unordered.toSorted((a, b) => compareText(a.code, b.code));
  return {
    date,
    codes: rows.map(({ code }) => code),
    names: rows.map(({ day, at }) => day.names[at]),
    markets: rows.map(({ market }) => market),
    ...dayFigures((figure) => new Float64Array(rows.map(({ day, at }) => day[figure][at]))),
  };
}
