import { Refusal } from '@/server/refusal';

import { type Downloads, joinDownloads, type Stated } from './downloads';
import { tablesOf } from './formats/tablesOf';
import type { FilePage } from './pages';
import { FigureTable } from './reports/figureTable';
import { listingReader } from './reports/listings';
import { readTable } from './reports/readTable';
import type { ReadContext } from './reports/report';
import { REPORTS_TO_DOWNLOAD } from './reports/reportsOf';
import { sourceOf } from './table';

export interface FileContent extends Downloads {
  pages: FilePage[];
  warnings: string[];
}

async function readContent(file: string, shared: Omit<ReadContext, 'warn'>): Promise<FileContent> {
  const warnings: string[] = [];
  const context = { ...shared, warn: (message: string): void => void warnings.push(message) };
  const reports: Partial<Downloads>[] = [];
  const pages: FilePage[] = [];
  for (const table of await tablesOf(file)) {
    const found = readTable(table, context);
    reports.push(...found);
    if (found.length === 0) {
      context.warn(`Skipped ${sourceOf(table)}: it has no header row with known column names.`);
    }
    if (table.page) pages.push({ ...table.page, file, date: found[0]?.days?.[0].date });
  }
  // Only a text file may be someone's notes.
  if (reports.length === 0 && !/\.txt$/i.test(file)) {
    throw new Refusal(
      `${file} holds no prices, sectors or index: it is empty, or has no header row with known column names. ${REPORTS_TO_DOWNLOAD}`,
    );
  }
  return { ...joinDownloads(reports), pages, warnings };
}

/** Reads one file at a time, and remembers the stocks that it has met. */
export function fileReader(stated: Stated): (file: string) => Promise<FileContent> {
  const shared = { ...stated, readListing: listingReader(), figures: new FigureTable() };
  return (file) => readContent(file, shared);
}
