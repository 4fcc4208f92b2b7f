import type { IndexSeries } from './series';
import type { Market } from './stock';

export const DAY_FIGURES = [
  'open',
  'high',
  'low',
  'close',
  'change',
  'volume',
  'tradedValue',
  'listedShares',
  'marketCap',
] as const;
export type DayFigure = (typeof DAY_FIGURES)[number];
export type DayFigures = Record<DayFigure, Float64Array>;

/**
 * One day as the exchange published it, unadjusted: a row for each KOSPI and KOSDAQ stock, ordered by code.
 * `change` is 대비, so the day's base price is `close - change`.
 */
export interface TradingDay extends DayFigures {
  date: string;
  codes: string[];
  names: string[];
  markets: Market[];
}

/** A day's columns of figures, each made by `columnOf`. */
export function dayFigures<Column>(
  columnOf: (figure: DayFigure, position: number) => Column,
): Record<DayFigure, Column> {
  const columns = DAY_FIGURES.map((figure, position) => [figure, columnOf(figure, position)]);
  return Object.fromEntries(columns);
}

/** All that a scan reads, whether it comes from files or from the store. */
export interface MarketHistory {
  /** Consecutive trading days, oldest first. */
  days: TradingDay[];
  /** The Korean sector name of each classified code. */
  sectorOf: Map<string, string>;
  indices: IndexSeries[];
}
