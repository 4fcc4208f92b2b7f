import type { IndexSeries, Market, TradingDay } from '@/domain/market';

export interface PlanOptions {
  /** Epoch milliseconds. */
  now: number;
  /** Lets different content take the place of what is stored. */
  replace?: boolean;
  /** The market of files with no market column. It also lets that market alone pass as half a day. */
  market?: Market;
  /** Weekdays without trading. With them, dates taken from file names are held against the calendar. */
  closures?: readonly string[];
}

export interface PlannedDay {
  /** All that the date holds after the import. */
  day: TradingDay;
  /** `completed` is a stored half day that gains its other market. */
  outcome: 'added' | 'completed' | 'replaced' | 'unchanged';
  files: string[];
}

export interface PlannedSectors {
  /** The stored sectors with the new ones laid over them. */
  sectorOf: Map<string, string>;
  /** How many codes gained or changed their sector. */
  changed: number;
}

export interface PlannedIndex {
  /** The stored points with the new ones laid over them. */
  series: IndexSeries;
  added: number;
  replaced: number;
}

/** What an import would do to the store. */
export interface ImportPlan {
  /** The days in the files, oldest first. */
  days: PlannedDay[];
  /** Closures under which a day was stored by mistake, and which this import stores under its true date. */
  removedDates: string[];
  sectors: PlannedSectors;
  /** The indices in the files. */
  indices: PlannedIndex[];
  warnings: string[];
}

/** A day in the history that an import would leave. A stored day has no files. */
export type SourcedDay = Pick<PlannedDay, 'day' | 'files'>;

/** How messages name a day: "2026-03-20 (stored)". */
export function describeDay({ day, files }: SourcedDay): string {
  return `${day.date} (${files.join(', ') || 'stored'})`;
}
