import { compressText, expandText } from './compression';
import type { SnapshotContent } from './content';
import { PACK_NAMES, packPath, SNAPSHOT_FORMAT, type PackName, type SnapshotHeader } from './header';
import { openOverviewPack, overviewPackSchema, toOverviewPack, type Overview } from './overviewPack';
import { openSearchPack, type SearchIndex } from './searchIndex';
import { groupSignals, searchPackSchema, toSearchPack } from './searchPack';
import { thumbnailPackSchema, toThumbnailPack, type ThumbnailPack } from './thumbnailPack';

/** Well under Firestore's 1 MiB for a document. */
export const PACK_PART_CHARACTERS = 700_000;

/** Each pack compressed, and cut into the strings that its documents hold. */
export type Packs = Record<PackName, string[]>;

function toParts(pack: unknown): string[] {
  const data = compressText(JSON.stringify(pack));
  return Array.from({ length: Math.ceil(data.length / PACK_PART_CHARACTERS) }, (_, part) =>
    data.slice(part * PACK_PART_CHARACTERS, (part + 1) * PACK_PART_CHARACTERS),
  );
}

export function packSnapshot(content: SnapshotContent): Packs {
  const groups = groupSignals(content.signals);
  return {
    search: toParts(toSearchPack(content, groups)),
    overview: toParts(toOverviewPack(content)),
    thumbnails: toParts(toThumbnailPack(content, groups)),
  };
}

export type Publication = Pick<SnapshotHeader, 'version' | 'publishedAt' | 'closures' | 'withdrawnVersions'>;

export function makeHeader(content: SnapshotContent, packs: Packs, publication: Publication): SnapshotHeader {
  return {
    date: content.date,
    stockCount: content.stocks.length,
    format: SNAPSHOT_FORMAT,
    packParts: {
      search: packs.search.length,
      overview: packs.overview.length,
      thumbnails: packs.thumbnails.length,
    },
    ...publication,
  };
}

/** Every pack document of a snapshot, with its path. */
export function packDocuments(header: SnapshotHeader, packs: Packs): { path: string; data: string }[] {
  return PACK_NAMES.flatMap((name) =>
    packs[name].map((data, part) => ({ path: packPath(header, name, part), data })),
  );
}

/** A pack's JSON text from the strings of its documents. */
export function joinParts(parts: string[]): string {
  return expandText(parts.join(''));
}

// The readers throw on anything but a whole, valid pack.

export function readSearchPack(json: string, header: SnapshotHeader): SearchIndex {
  const index = openSearchPack(searchPackSchema.parse(JSON.parse(json)));
  if (index.date !== header.date || index.stocks.length !== header.stockCount) {
    throw new Error(`The search pack does not belong to the snapshot of ${header.date}`);
  }
  return index;
}

export function readOverviewPack(json: string): Overview {
  return openOverviewPack(overviewPackSchema.parse(JSON.parse(json)));
}

export function readThumbnailPack(json: string): ThumbnailPack {
  return thumbnailPackSchema.parse(JSON.parse(json));
}
