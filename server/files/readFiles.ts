import { Refusal } from '@/server/refusal';

import { loadBytes } from './bytes';
import { parseDate } from './dates';
import type { Downloads, ReadOptions } from './downloads';
import { tablesOf } from './formats';
import { listFiles } from './listFiles';
import { listingReader } from './listings';
import { checkPages, type FilePage } from './pages';
import { readTable } from './readTable';
import { REPORTS_TO_DOWNLOAD } from './reports';
import { type ReadContext, sourceOf } from './table';

/** While one file is parsed, the thread pool reads and unzips the next few. */
const READ_AHEAD = 8;

type Content = Partial<Downloads> & { page?: FilePage };

async function readContents(file: string, bytes: Buffer, context: ReadContext): Promise<Content[]> {
  const contents: Content[] = [];
  const unread: string[] = [];
  for (const table of await tablesOf(file, bytes)) {
    const reports = readTable(table, context);
    if (reports.length === 0) unread.push(sourceOf(table));
    contents.push(...reports);
    if (table.page) contents.push({ page: { ...table.page, file, date: reports[0]?.days?.[0].date } });
  }
  // Only a text file may be someone's notes.
  if (contents.length === 0 && !/\.txt$/i.test(file)) {
    throw new Refusal(
      `${file} holds no prices, sectors or index: it is empty, or has no header row with known column names. ${REPORTS_TO_DOWNLOAD}`,
    );
  }
  for (const source of unread)
    context.onWarning?.(`Skipped ${source}: it has no header row with known column names.`);
  return contents;
}

/** Reads files and folders into days, sectors and index points. `planImport` checks the result. */
export async function readFiles(paths: readonly string[], options: ReadOptions = {}): Promise<Downloads> {
  const date = options.date === undefined ? undefined : parseDate(options.date);
  const context = { ...options, date, readListing: listingReader() };
  const files = await listFiles(paths, options.onWarning);

  const load = (file: string): Promise<Buffer> => {
    const bytes = loadBytes(file);
    // A failure is reported when its file's turn comes.
    bytes.catch(() => undefined);
    return bytes;
  };
  const loading = files.slice(0, READ_AHEAD).map(load);
  const contents: Content[] = [];
  for (const [at, file] of files.entries()) {
    if (at + READ_AHEAD < files.length) loading.push(load(files[at + READ_AHEAD]));
    contents.push(...(await readContents(file, await loading.shift()!, context)));
    options.onProgress?.(at + 1, files.length);
  }

  checkPages(contents.flatMap(({ page }) => page ?? []));
  const days = contents.flatMap((content) => content.days ?? []);
  if (date && days.length > 0 && !days.some((day) => day.date === date)) {
    throw new Refusal(
      `${days[0].file}: its date column says ${days[0].date}, but --date says ${date}. Leave out --date, or download ${date}.`,
    );
  }
  return {
    days,
    sectors: contents.flatMap((content) => content.sectors ?? []),
    indexPoints: contents.flatMap((content) => content.indexPoints ?? []),
  };
}
