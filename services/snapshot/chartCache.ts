import { readChart, type ChartData, type SnapshotHeader } from '@/domain/snapshot';
import { readStored, removeStored, storedKeys, writeStored } from '@/integrations/storage/deviceStorage';
import { CHART_CACHE } from '@/services/storage/cacheSpace';

import { downloadBareChart, downloadChart } from './download';
import { cacheName } from './snapshotCache';

/** About 1 MB, which leaves room for two snapshots and the watchlists in the 5 MB that a device allows. */
const MAX_CACHED_CHARTS = 120;

// A key starts with the time of its download, so sorting the keys finds the oldest.
const keyEnding = (header: SnapshotHeader, code: string): string => `.${cacheName(header)}${code}`;

async function cachedChart(header: SnapshotHeader, code: string): Promise<ChartData | undefined> {
  const key = (await storedKeys(CHART_CACHE))
    .sort()
    .findLast((each) => each.endsWith(keyEnding(header, code)));
  return key === undefined ? undefined : readChart((await readStored(key)) ?? '');
}

async function cacheChart(header: SnapshotHeader, code: string, data: string): Promise<void> {
  await removeStored((await storedKeys(CHART_CACHE)).sort().slice(0, 1 - MAX_CACHED_CHARTS));
  await writeStored(`${CHART_CACHE}${Date.now()}${keyEnding(header, code)}`, data);
}

/**
 * A chart is read only when the user opens it: fetching ahead would tell the server what they watch or
 * searched for. A cache that cannot be read or written costs a download and nothing else.
 */
export async function loadChart(header: SnapshotHeader, code: string): Promise<ChartData> {
  const cached = await cachedChart(header, code).catch(() => undefined);
  if (cached) return cached;
  const data = await downloadChart(header, code);
  if (data === undefined) return downloadBareChart(header, code);
  const chart = readChart(data);
  await cacheChart(header, code, data).catch(() => undefined);
  return chart;
}
