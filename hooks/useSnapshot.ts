import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Sector } from '@/domain/market';
import type { ChartData, Overview, PackName, ThumbnailPack } from '@/domain/snapshot';
import { chartRead, packRead, type LoadedPack } from '@/services/snapshot/reads';
import { useSnapshotState, type HeldSnapshot } from '@/services/snapshot/refresh';

export { useSnapshotState } from '@/services/snapshot/refresh';

export function useHasSnapshot(): boolean {
  return useSnapshotState((state) => state.held !== null);
}

/** Not inline, since a new selector would cost every recycled row an effect. */
const heldOf = ({ held }: { held: HeldSnapshot | null }): HeldSnapshot | null => held;

/** The snapshot on screen. This and the hooks below work only inside a `SnapshotGate`. */
export function useSnapshot(): HeldSnapshot {
  const held = useSnapshotState(heldOf);
  if (!held) throw new Error('useSnapshot needs a SnapshotGate');
  return held;
}

const contentOf = <Name extends PackName>(pack: LoadedPack<Name>): LoadedPack<Name>['content'] =>
  pack.content;

/** Sectors, indices, the day's changes and the track record. */
export function useOverview(): UseQueryResult<Overview> {
  return useQuery({ ...packRead(useSnapshot().header, 'overview'), select: contentOf });
}

/** Nothing until the overview has loaded. */
export function useSector(sectorId: string | null): Sector | undefined {
  return useOverview().data?.sectors.find(({ id }) => id === sectorId);
}

export function useThumbnails(): ThumbnailPack | undefined {
  return useQuery({ ...packRead(useSnapshot().header, 'thumbnails'), select: contentOf }).data;
}

export function useChart(code: string): UseQueryResult<ChartData> {
  return useQuery(chartRead(useSnapshot().header, code));
}
