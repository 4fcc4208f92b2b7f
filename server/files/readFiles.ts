import { Refusal } from '@/server/refusal';

import { parseDate } from './cells/dates';
import { type Downloads, type FileDay, joinDownloads, type ReadOptions } from './downloads';
import type { FileContent } from './fileReader';
import { listFiles } from './listFiles';
import { checkPages } from './pages';
import { helpersWorthStarting, readInThreads } from './threads/readInThreads';

function checkDateWasUsed(date: string, days: readonly FileDay[]): void {
  if (days.length === 0 || days.some((day) => day.date === date)) return;
  throw new Refusal(
    `${days[0].file}: its date column says ${days[0].date}, but --date says ${date}. Leave out --date, or download ${date}.`,
  );
}

/** Reads files and folders into days, sectors and index points. `planImport` checks the result. */
export async function readFiles(paths: readonly string[], options: ReadOptions = {}): Promise<Downloads> {
  const { market, threadScript, onProgress, onWarning } = options;
  const date = options.date === undefined ? undefined : parseDate(options.date);
  const files = await listFiles(paths, onWarning);
  const scripts = threadScript ? Array<string>(helpersWorthStarting(files.length)).fill(threadScript) : [];

  const contents: FileContent[] = [];
  for await (const content of readInThreads(files, { date, market }, scripts)) {
    contents.push(content);
    for (const warning of content.warnings) onWarning?.(warning);
    onProgress?.(contents.length, files.length);
  }

  checkPages(contents.flatMap(({ pages }) => pages));
  const downloads = joinDownloads(contents);
  if (date) checkDateWasUsed(date, downloads.days);
  return downloads;
}
