import * as z from 'zod';

import {
  candleSchema,
  CHART_BARS,
  chartPath,
  joinParts,
  packedDocumentSchema,
  packPaths,
  SNAPSHOT_FORMAT,
  snapshotHeaderSchema,
  type ChartData,
  type PackName,
  type SnapshotHeader,
} from '@/domain/snapshot';
import { snapshotSource } from '@/integrations/firestore/snapshotSource';

// The Firestore client waits for ever on a server that accepts a request and never answers.
const SMALL_READ_MS = 10_000;
const PACK_READ_MS = 30_000;

function within<Result>(limitMs: number, read: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The read timed out')), limitMs);
    void read.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

const newerFormat = z.object({ format: z.int().gt(SNAPSHOT_FORMAT) });

/** The latest snapshot, or why there is none for this app. Throws when the read fails or is invalid. */
export async function downloadHeader(): Promise<SnapshotHeader | 'unpublished' | 'outdatedApp'> {
  const header = await within(SMALL_READ_MS, snapshotSource.latestHeader());
  if (header === undefined) return 'unpublished';
  return newerFormat.safeParse(header).success ? 'outdatedApp' : snapshotHeaderSchema.parse(header);
}

/** A pack's JSON text. */
export async function downloadPack(header: SnapshotHeader, name: PackName): Promise<string> {
  const reads = packPaths(header, name).map((path) => snapshotSource.document(path));
  const parts = await within(PACK_READ_MS * reads.length, Promise.all(reads));
  return joinParts(parts.map((part) => packedDocumentSchema.parse(part).data));
}

/** A chart document's packed string, or nothing once its snapshot has been pruned. */
export async function downloadChart(header: SnapshotHeader, code: string): Promise<string | undefined> {
  const document = await within(SMALL_READ_MS, snapshotSource.document(chartPath(header, code)));
  return packedDocumentSchema.optional().parse(document)?.data;
}

/** A stock's latest candles under their own date, without signals. */
export async function downloadBareChart(header: SnapshotHeader, code: string): Promise<ChartData> {
  const documents = await within(PACK_READ_MS, snapshotSource.latestCandles(code, CHART_BARS));
  const candles = z.array(candleSchema).parse(documents).reverse();
  return { code, date: candles.at(-1)?.date ?? header.date, candles, warmUp: [], signals: [] };
}
