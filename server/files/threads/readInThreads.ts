import { availableParallelism } from 'node:os';

import type { Stated } from '@/server/files/downloads';
import { type FileContent, fileReader } from '@/server/files/fileReader';

import { Helper } from './helper';
import { contentUnpacker, type PackedContent } from './messages';
import { shareOut } from './shareOut';

const MAX_HELPERS = 3;
/** Starting a thread and warming it up takes about as long as reading this many days. */
const MIN_FILES_A_HELPER = 50;
const MAX_BACKLOG = 4;

export function helpersWorthStarting(fileCount: number): number {
  return Math.min(MAX_HELPERS, availableParallelism() - 1, Math.floor(fileCount / MIN_FILES_A_HELPER));
}

/** Each file's content, in order, read by this thread and by a helper for each of `scripts`. */
export function readInThreads(
  files: readonly string[],
  stated: Stated,
  scripts: readonly string[],
): AsyncGenerator<FileContent> {
  const delegates = scripts.map((script) => {
    const helper = new Helper<string, PackedContent>(script, stated);
    const unpack = contentUnpacker();
    return { helper, run: (file: string) => helper.ask(file).then(unpack) };
  });
  return shareOut(files, { runHere: fileReader(stated), delegates, maxBacklog: MAX_BACKLOG });
}
