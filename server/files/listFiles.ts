import type { Stats } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { Refusal } from '@/server/refusal';

import { LIMITS, pastLimit } from './limits';

const DATA_FILE = /\.(csv|tsv|txt|json|xlsx)(\.gz)?$/i;
/** Hidden files, spreadsheets' lock files, what operating systems leave behind, and notes. */
const STRAY = /^(\.|~\$|__MACOSX$|thumbs\.db$|desktop\.ini$|readme\b)|(\.md|:Zone\.Identifier)$/i;

export function unopenable(path: string, error: unknown): Refusal {
  const { code } = error as NodeJS.ErrnoException;
  return new Refusal(
    code === 'ENOENT'
      ? `${path}: no such file or folder. Check the path.`
      : `${path} cannot be opened (${code}). Check its permissions, and close any program that has it open.`,
  );
}

/** The named files, and the data files in and below the named folders, each once. */
export async function listFiles(
  paths: readonly string[],
  warn?: (message: string) => void,
): Promise<string[]> {
  const files: string[] = [];
  const visited = new Set<string>();

  // A shell's `*` names a folder's strays along with its data.
  const isWanted = (path: string, named: boolean): boolean =>
    named ? paths.length === 1 || !STRAY.test(basename(path)) : DATA_FILE.test(path);

  async function visit(candidates: readonly string[], named: boolean): Promise<void> {
    for (const { path, target, stats } of await Promise.all(candidates.map(inspect))) {
      if (visited.has(target)) continue;
      if (stats.isDirectory()) {
        visited.add(target);
        const names = await readdir(path).catch((error) => Promise.reject(unopenable(path, error)));
        const entries = names.filter((name) => !STRAY.test(name)).map((name) => join(path, name));
        await visit(entries.sort(), false);
      } else if (stats.isFile() && isWanted(path, named)) {
        if (stats.size > LIMITS.fileBytes) throw pastLimit(path, 'fileBytes');
        visited.add(target);
        files.push(path);
      } else {
        warn?.(`Skipped ${path}: only CSV, xlsx and JSON downloads are read.`);
      }
    }
  }

  await visit(paths, true);
  if (files.length === 0) {
    throw new Refusal(`${paths.join(', ')}: no CSV, xlsx or JSON files. Name the downloads or their folder.`);
  }
  return files;
}

async function inspect(path: string): Promise<{ path: string; target: string; stats: Stats }> {
  try {
    return { path, target: await realpath(path), stats: await stat(path) };
  } catch (error) {
    throw unopenable(path, error);
  }
}
