import type { ClosePoint, Market, TradingDay } from '@/domain/market';

/** What the operator says of files that do not say it themselves. */
export interface Stated {
  /** The day held by price files that have no date column, whatever their names say. */
  date?: string;
  /** The market of price and index files that do not name theirs. */
  market?: Market;
}

export interface ReadOptions extends Stated {
  /** The bundle of `threads/readerThread.ts`. With it, many files are read on several cores. */
  threadScript?: string;
  onProgress?: (filesRead: number, fileCount: number) => void;
  onWarning?: (message: string) => void;
}

/** What one file holds of one day: both markets, one of them, or one page of a reply. */
export interface FileDay extends Omit<TradingDay, 'markets'> {
  file: string;
  /** Each stock's row in the file. */
  rows: Int32Array;
  /** Absent when the file has no market column. */
  markets?: Market[];
  /** A name is weak evidence of a date: the portal names a file after the day it was downloaded. */
  datedByName: boolean;
}

export interface FileSectors {
  file: string;
  /** The date in the file's name, if it has one. */
  date?: string;
  sectorOf: Map<string, string>;
  /** Empty when the file has no market column. */
  marketOf: Map<string, Market>;
}

export interface FileIndexPoint extends ClosePoint {
  file: string;
  row: number;
  market: Market;
}

/** The content of a set of files, not yet checked against each other, the calendar or the store. */
export interface Downloads {
  days: FileDay[];
  sectors: FileSectors[];
  indexPoints: FileIndexPoint[];
}

export function joinDownloads(parts: readonly Partial<Downloads>[]): Downloads {
  return {
    days: parts.flatMap(({ days = [] }) => days),
    sectors: parts.flatMap(({ sectors = [] }) => sectors),
    indexPoints: parts.flatMap(({ indexPoints = [] }) => indexPoints),
  };
}
