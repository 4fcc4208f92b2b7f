import type { Downloads, Stated } from '@/server/files/downloads';

import type { FigureTable } from './figureTable';
import type { ListingReader } from './listings';

export interface ReadContext extends Stated {
  warn: (message: string) => void;
  readListing: ListingReader;
  figures: FigureTable;
}

/** Takes the rows of one kind of report. A `Refusal` from `add` is given its file and row by the caller. */
export interface ReportReader {
  add: (cells: string[], row: number) => void;
  finish: () => Partial<Downloads>;
}
