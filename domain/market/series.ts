import type { Market } from './stock';

/** One adjusted daily bar. */
export interface Candle {
  code: string;
  date: string;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export interface ClosePoint {
  date: string;
  close: number;
}

/** Oldest first. A lagging index ends before the snapshot's date. */
export interface IndexSeries {
  market: Market;
  points: ClosePoint[];
}

export interface Sector {
  /** Safe as a document id and in a URL. */
  id: string;
  /** The exchange's Korean name. */
  name: string;
  changePct: number;
  stockCount: number;
}

/** A sector's daily changes chained into a line, oldest first. */
export interface SectorTrend {
  sectorId: string;
  points: ClosePoint[];
}

/** The sector of stocks that the exchange has not classified. */
export const UNCLASSIFIED_SECTOR = '미분류';
