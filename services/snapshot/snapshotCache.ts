import * as z from 'zod';

import {
  PACK_NAMES,
  snapshotHeaderSchema,
  type PackName,
  type SnapshotHeader,
  type SnapshotRef,
} from '@/domain/snapshot';
import { readStored } from '@/integrations/storage/deviceStorage';
import { CHART_CACHE, clearCache, SNAPSHOT_CACHE, writeMakingRoom } from '@/services/storage/cacheSpace';

// Packs are kept as plain JSON: the engine parses that natively, while unzipping would run in JavaScript.

/** Android cannot read back a value of more than about 2 MB. */
const CHUNK_CHARACTERS = 500_000;
const MANIFEST_KEY = `${SNAPSHOT_CACHE}manifest`;

const manifestSchema = z.object({
  version: z.literal(1),
  header: snapshotHeaderSchema,
  chunks: z.record(z.enum(PACK_NAMES), z.int()),
});
type Manifest = z.infer<typeof manifestSchema>;

export const cacheName = ({ date, version }: SnapshotRef): string => `${date}.${version}.`;
const chunkKey = (snapshot: SnapshotRef, name: PackName, chunk: number): string =>
  `${SNAPSHOT_CACHE}${cacheName(snapshot)}${name}.${chunk}`;

async function readManifest(): Promise<Manifest | undefined> {
  try {
    return manifestSchema.parse(JSON.parse((await readStored(MANIFEST_KEY)) ?? ''));
  } catch {
    return undefined;
  }
}

export async function cachedHeader(): Promise<SnapshotHeader | undefined> {
  return (await readManifest())?.header;
}

/** The pack's JSON text; what is missing of it is left out, so that parsing it fails. */
export async function cachedPack(snapshot: SnapshotRef, name: PackName): Promise<string> {
  const length = (await readManifest())?.chunks[name] ?? 0;
  const chunks = Array.from({ length }, (_, chunk) => readStored(chunkKey(snapshot, name, chunk)));
  return (await Promise.all(chunks)).join('');
}

/** Drops the packs and charts of every snapshot but the one that the manifest names. */
async function dropLeftovers(): Promise<void> {
  const header = await cachedHeader();
  const isCurrent = (key: string): boolean =>
    key === MANIFEST_KEY || (!!header && key.includes(cacheName(header)));
  await clearCache(SNAPSHOT_CACHE, isCurrent);
  await clearCache(CHART_CACHE, isCurrent);
}

/** The manifest is written last, so an interruption leaves the previous snapshot whole. */
export async function cacheSnapshot(header: SnapshotHeader, packs: Record<PackName, string>): Promise<void> {
  const manifest: Manifest = { version: 1, header, chunks: { search: 0, overview: 0, thumbnails: 0 } };
  try {
    for (const name of PACK_NAMES) {
      for (let from = 0; from < packs[name].length; from += CHUNK_CHARACTERS) {
        const key = chunkKey(header, name, manifest.chunks[name]++);
        await writeMakingRoom(key, packs[name].slice(from, from + CHUNK_CHARACTERS), [CHART_CACHE]);
      }
    }
    await writeMakingRoom(MANIFEST_KEY, JSON.stringify(manifest), [CHART_CACHE]);
  } finally {
    await dropLeftovers();
  }
}
