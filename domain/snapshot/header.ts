import * as z from 'zod';

/** The layout of packs and chart documents. An app refuses a higher one and asks to be updated. */
export const SNAPSHOT_FORMAT = 1;

export const PACK_NAMES = ['search', 'overview', 'thumbnails'] as const;
export type PackName = (typeof PACK_NAMES)[number];

const MAX_PACK_PARTS = 64;

/** The document at `snapshots/{date}`, with `publishedAt` as ISO text. */
export const snapshotHeaderSchema = z.object({
  date: z.iso.date(),
  publishedAt: z.iso.datetime(),
  stockCount: z.int().positive(),
  version: z.int().positive(),
  format: z.literal(SNAPSHOT_FORMAT),
  /** How many documents each pack is split over. */
  packParts: z.record(z.enum(PACK_NAMES), z.int().min(1).max(MAX_PACK_PARTS)),
  /** The weekdays after `date` on which the market is expected to be closed. */
  closures: z.array(z.iso.date()),
  /** Versions that the operator has rolled back; a phone holding one replaces it without asking. */
  withdrawnVersions: z.array(z.int()),
});
export type SnapshotHeader = z.infer<typeof snapshotHeaderSchema>;
export type SnapshotRef = Pick<SnapshotHeader, 'date' | 'version'>;

/** A pack part or a chart document. */
export const packedDocumentSchema = z.object({ data: z.string() });

/** `part` counts from 0; only later parts are numbered in the id. */
export function packPath({ date, version }: SnapshotRef, name: PackName, part: number): string {
  return `snapshots/${date}/packs/${version}-${name}${part > 0 ? `-${part + 1}` : ''}`;
}

export function packPaths(header: SnapshotHeader, name: PackName): string[] {
  return Array.from({ length: header.packParts[name] }, (_, part) => packPath(header, name, part));
}

export function chartPath({ date, version }: SnapshotRef, code: string): string {
  return `snapshots/${date}/charts/${version}-${code}`;
}
