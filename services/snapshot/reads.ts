import { QueryClient } from '@tanstack/react-query';

import {
  readOverviewPack,
  readSearchPack,
  readThumbnailPack,
  type ChartData,
  type Overview,
  type PackName,
  type SearchIndex,
  type SnapshotHeader,
  type ThumbnailPack,
} from '@/domain/snapshot';

import { loadChart } from './chartCache';
import { downloadPack } from './download';
import { cachedPack } from './snapshotCache';

/** A published version never changes, so no read goes stale. The device's cache answers offline too. */
export const readCache = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, networkMode: 'always', retry: false, structuralSharing: false },
  },
});

/** Tries again what a screen is waiting for, once the server is known to be within reach. */
export function repeatFailedReads(): void {
  void readCache.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}

interface Read<Data> {
  queryKey: unknown[];
  queryFn: () => Promise<Data>;
}

interface OpenedPacks {
  search: SearchIndex;
  overview: Overview;
  thumbnails: ThumbnailPack;
}

export interface LoadedPack<Name extends PackName> {
  content: OpenedPacks[Name];
  json: string;
  downloaded: boolean;
}

const READERS: { [Name in PackName]: (json: string, header: SnapshotHeader) => OpenedPacks[Name] } = {
  search: readSearchPack,
  overview: readOverviewPack,
  thumbnails: readThumbnailPack,
};

/** A validated pack: from the device if it is whole there, and otherwise from the server. */
export function packRead<Name extends PackName>(header: SnapshotHeader, name: Name): Read<LoadedPack<Name>> {
  const open = (json: string, downloaded: boolean): LoadedPack<Name> => ({
    content: READERS[name](json, header),
    json,
    downloaded,
  });
  return {
    queryKey: [name, header.date, header.version],
    queryFn: () =>
      cachedPack(header, name)
        .then((json) => open(json, false))
        .catch(async () => open(await downloadPack(header, name), true)),
  };
}

export function chartRead(header: SnapshotHeader, code: string): Read<ChartData> {
  return { queryKey: ['chart', header.date, header.version, code], queryFn: () => loadChart(header, code) };
}
