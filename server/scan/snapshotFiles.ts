import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  chartPath,
  makeHeader,
  packChart,
  packDocuments,
  packSnapshot,
  type SnapshotHeader,
} from '@/domain/snapshot';
import { closuresAfter } from '@/server/calendar';
import { Refusal } from '@/server/refusal';

import type { MarketScan } from './scanMarket';

export type Stamp = Pick<SnapshotHeader, 'version' | 'publishedAt'>;

/** Without Firestore's counter, the version is the time in milliseconds, so that it rises from run to run. */
export function stampNow(): Stamp {
  const now = new Date();
  return { publishedAt: now.toISOString(), version: now.getTime() };
}

/** A reader never sees half a file. */
function writeDocument(file: string, document: object): void {
  const draft = `${file}.${process.pid}`;
  try {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(draft, JSON.stringify(document));
    renameSync(draft, file);
  } catch (cause) {
    throw new Refusal(`Cannot write ${file}: ${(cause as Error).message}`, { cause });
  }
}

/** Writes all that the app reads, each document at `<its Firestore path>.json`, and last the header at `latest.json`. */
export function writeSnapshotFiles(
  { content, chartOf }: MarketScan,
  folder: string,
  stamp = stampNow(),
): SnapshotHeader {
  const write = (path: string, document: object): void =>
    writeDocument(join(folder, `${path}.json`), document);
  const packs = packSnapshot(content);
  const header = makeHeader(content, packs, {
    ...stamp,
    closures: closuresAfter(content.date),
    withdrawnVersions: [],
  });
  for (const { path, data } of packDocuments(header, packs)) write(path, { data });
  for (const { code } of content.stocks) write(chartPath(header, code), { data: packChart(chartOf(code)) });
  write(`snapshots/${header.date}`, header);
  write('latest', header);
  return header;
}
