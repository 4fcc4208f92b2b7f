import * as z from 'zod';

import { MARKETS, type ClosePoint } from '@/domain/market';
import { DIRECTIONS, isSignalKey, type SignalKey } from '@/domain/signals';

import { numberColumn, textColumn } from './columns';
import { CHANGE_KINDS, type SnapshotContent } from './content';

export type Overview = Pick<
  SnapshotContent,
  'sectors' | 'sectorTrends' | 'indices' | 'changes' | 'trackRecord'
>;

const moveStats = z.object({ itsWayPct: z.number(), medianPct: z.number() });
const signalKind = { type: z.string(), direction: z.enum(DIRECTIONS) };

export const overviewPackSchema = z.object({
  /** Every line's `closes` run along these days, with 0 where it has no point. */
  dates: textColumn,
  sectors: z.array(
    z.object({ id: z.string(), name: z.string(), changePct: z.number(), stockCount: z.int() }),
  ),
  sectorTrends: z.array(z.object({ sectorId: z.string(), closes: numberColumn })),
  indices: z.array(z.object({ market: z.enum(MARKETS), closes: numberColumn })),
  changes: z.array(
    z.object({ ...signalKind, code: z.string(), since: z.string(), kind: z.enum(CHANGE_KINDS) }),
  ),
  trackRecord: z.object({
    from: z.iso.date(),
    to: z.iso.date(),
    records: z.array(
      z.object({
        ...signalKind,
        horizons: z.array(z.object({ days: z.int(), cases: z.int(), signal: moveStats, market: moveStats })),
        completion: z.object({ cases: z.int(), completedPct: z.number() }).optional(),
      }),
    ),
  }),
});
export type OverviewPack = z.infer<typeof overviewPackSchema>;

export function toOverviewPack({
  sectors,
  sectorTrends,
  indices,
  changes,
  trackRecord,
}: Overview): OverviewPack {
  const everyPoint = [...sectorTrends, ...indices].flatMap((line) => line.points);
  const dates = [...new Set(everyPoint.map((point) => point.date))].sort();
  const closesOf = (points: ClosePoint[]): number[] => {
    const closeOn = new Map(points.map((point) => [point.date, point.close]));
    return dates.map((date) => closeOn.get(date) ?? 0);
  };
  return {
    dates,
    sectors,
    sectorTrends: sectorTrends.map(({ sectorId, points }) => ({ sectorId, closes: closesOf(points) })),
    indices: indices.map(({ market, points }) => ({ market, closes: closesOf(points) })),
    changes,
    trackRecord,
  };
}

function ofKnownType<Item extends { type: string }>(item: Item): item is Item & { type: SignalKey } {
  return isSignalKey(item.type);
}

export function openOverviewPack(pack: OverviewPack): Overview {
  const pointsOf = (closes: number[]): ClosePoint[] =>
    pack.dates.map((date, at) => ({ date, close: closes[at] })).filter((point) => point.close > 0);
  return {
    sectors: pack.sectors,
    sectorTrends: pack.sectorTrends.map(({ sectorId, closes }) => ({ sectorId, points: pointsOf(closes) })),
    indices: pack.indices.map(({ market, closes }) => ({ market, points: pointsOf(closes) })),
    changes: pack.changes.filter(ofKnownType),
    trackRecord: { ...pack.trackRecord, records: pack.trackRecord.records.filter(ofKnownType) },
  };
}
