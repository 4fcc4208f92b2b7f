import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { addDays } from '@/domain/calendar';
import {
  chartPath,
  makeHeader,
  packChart,
  packDocuments,
  packSnapshot,
  type SnapshotHeader,
} from '@/domain/snapshot';
import { closuresBetween } from '@/server/calendar';

import type { MarketScan } from './scanMarket';

const CLOSURE_DAYS = 366;

/**
 * Writes all that the app reads, each document at `<its Firestore path>.json`, and then the header again at
 * `latest.json`. The version is the time in milliseconds, so it rises from run to run.
 */
export function writeSnapshotFiles({ content, chartOf }: MarketScan, folder: string): SnapshotHeader {
  const write = (path: string, document: object): string => {
    const file = join(folder, `${path}.json`);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(document));
    return file;
  };
  const now = new Date();
  const packs = packSnapshot(content);
  const header = makeHeader(content, packs, {
    version: now.getTime(),
    publishedAt: now.toISOString(),
    closures: closuresBetween(addDays(content.date, 1), addDays(content.date, CLOSURE_DAYS)),
    withdrawnVersions: [],
  });
  for (const { path, data } of packDocuments(header, packs)) write(path, { data });
  for (const { code } of content.stocks) write(chartPath(header, code), { data: packChart(chartOf(code)) });
  write(`snapshots/${header.date}`, header);
  renameSync(write(`latest-${header.version}`, header), join(folder, 'latest.json'));
  return header;
}
