import type { Market } from '@/domain/market';
import { CHART_BARS } from '@/domain/snapshot';
import { SCAN_DAYS } from '@/server/scan';
import { digestOf, hasBothMarkets, type Inventory, type StoredDay } from '@/server/store';

type SeriesName = 'prices' | Market;
type Entry = [date: string, content: string | number];

interface Span {
  series: SeriesName;
  from: string;
  to: string;
  digest: string;
}

/** What a snapshot was scanned from. Equal sources give equal snapshots. */
export interface Source {
  date: string;
  spans: Span[];
  sectors: string;
}

function entriesOf({ days, indices }: Inventory, series: SeriesName): Entry[] {
  if (series === 'prices') return days.map((day) => [day.date, day.digest]);
  const points = indices.find((index) => index.market === series)?.points ?? [];
  return points.map((point) => [point.date, point.close]);
}

function digestBetween(inventory: Inventory, { series, from, to }: Omit<Span, 'digest'>): string {
  return digestOf(entriesOf(inventory, series).filter(([date]) => date >= from && date <= to));
}

/** The days that a scan reads when it may see none after `lastDate`. */
export function daysToScan({ days }: Inventory, lastDate: string): StoredDay[] {
  return days.filter((day) => day.date <= lastDate && hasBothMarkets(day)).slice(-SCAN_DAYS);
}

/** The source of the newest snapshot up to `lastDate`, if a whole day is stored by then. */
export function newestSource(inventory: Inventory, lastDate: string): Source | undefined {
  const days = daysToScan(inventory, lastDate);
  const date = days.at(-1)?.date;
  if (!date) return undefined;

  const spanOver = (series: SeriesName, items: { date: string }[]): Span[] => {
    if (items.length === 0) return [];
    const range = { series, from: items[0].date, to: items[items.length - 1].date };
    return [{ ...range, digest: digestBetween(inventory, range) }];
  };
  const indexSpans = inventory.indices.flatMap(({ market, points }) =>
    spanOver(market, points.filter((point) => point.date <= date).slice(-CHART_BARS)),
  );
  return {
    date,
    spans: [...spanOver('prices', days), ...indexSpans],
    sectors: digestOf([...inventory.sectorOf]),
  };
}

/**
 * Whether something that a withdrawn snapshot was made from has been replaced since. Data that was merely
 * added, such as a late index, corrects nothing; nor do sectors that the restored snapshot had too.
 */
export function isCorrected(withdrawn: Source, restored: Source, inventory: Inventory): boolean {
  const sectorsAreSuspect = withdrawn.sectors !== restored.sectors;
  return (
    withdrawn.spans.some((span) => span.digest !== digestBetween(inventory, span)) ||
    (sectorsAreSuspect && withdrawn.sectors !== digestOf([...inventory.sectorOf]))
  );
}
