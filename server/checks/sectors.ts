import type { FileSectors } from '@/server/files';
import { Refusal } from '@/server/refusal';
import { compareText } from '@/utils/collections';

import type { PlannedSectors } from './plan';

/** Stocks change sector, so files overrule the store, and a file with a later date in its name an earlier one. */
export function planSectors(
  files: readonly FileSectors[],
  stored: ReadonlyMap<string, string>,
): PlannedSectors {
  const sectorOf = new Map(stored);
  const sourceOf = new Map<string, FileSectors>();
  for (const source of files.toSorted((a, b) => compareText(a.date ?? '', b.date ?? ''))) {
    for (const [code, sector] of source.sectorOf) {
      const rival = sourceOf.get(code);
      if (rival && sectorOf.get(code) !== sector && (!rival.date || rival.date === source.date)) {
        throw new Refusal(
          `${rival.file} puts ${code} in ${sectorOf.get(code)}, but ${source.file} puts it in ${sector}. Keep only the newer file, or put each one's date in its name.`,
        );
      }
      sectorOf.set(code, sector);
      sourceOf.set(code, source);
    }
  }
  return { sectorOf, changed: [...sectorOf].filter(([code, sector]) => stored.get(code) !== sector).length };
}
