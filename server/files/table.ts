import type { Downloads, ReadOptions } from './downloads';
import type { ListingReader } from './listings';

/** Where a reply from data.go.kr stands among the pages of its request. */
export interface Page {
  number: number;
  rowCount: number;
  totalCount: number;
}

/** Rows of text cells, whatever format held them. */
export interface Table {
  file: string;
  /** Set only when the workbook has several sheets. */
  sheet?: string;
  page?: Page;
  /** Rows are numbered as an editor or a spreadsheet shows them. */
  forEachRow: (visit: (cells: string[], row: number) => void) => void;
}

export interface ReadContext extends Pick<ReadOptions, 'date' | 'market'> {
  warn: (message: string) => void;
  readListing: ListingReader;
}

/** Takes the rows of one kind of report. A `Refusal` from `add` is given its file and row by the caller. */
export interface ReportReader {
  add: (cells: string[], row: number) => void;
  finish: () => Partial<Downloads>;
}

/** How messages name a table. */
export function sourceOf({ file, sheet }: Table): string {
  return sheet === undefined ? file : `${file} (sheet ${sheet})`;
}
