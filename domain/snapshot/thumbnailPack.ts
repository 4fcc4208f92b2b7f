import * as z from 'zod';

import { hasStatus, type Signal } from '@/domain/signals';

import { textColumn } from './columns';
import type { SnapshotContent } from './content';
import { rowsOfStock, type SearchIndex, type SignalSummary } from './searchIndex';
import { thumbnailFromText, thumbnailToText, type Thumbnail } from './thumbnail';

/** Runs along the search pack of the same version: a text for each stock, and for each row of a pattern group. */
export const thumbnailPackSchema = z.object({ stocks: textColumn, groups: z.array(textColumn) });
export type ThumbnailPack = z.infer<typeof thumbnailPackSchema>;

export function toThumbnailPack({ stocks, thumbnails }: SnapshotContent, groups: Signal[][]): ThumbnailPack {
  const textOf = (key: string): string => (key in thumbnails ? thumbnailToText(thumbnails[key]) : '');
  return {
    stocks: stocks.map((stock) => textOf(stock.code)),
    groups: groups.map((group) => (hasStatus(group[0].type) ? group.map((signal) => textOf(signal.id)) : [])),
  };
}

/** The small chart of `signal` if it is a chart pattern, and otherwise of the stock's recent closes. */
export function thumbnailOf(
  pack: ThumbnailPack,
  index: SearchIndex,
  code: string,
  signal?: Pick<SignalSummary, 'type' | 'since'>,
): Thumbnail {
  const [ofPattern] = (signal ? (index.groupsOf.get(signal.type) ?? []) : []).flatMap((group) =>
    rowsOfStock(index, group, code)
      .filter((row) => index.dates[group.sinceAge[row]] === signal?.since)
      .map((row) => pack.groups[group.position]?.[row]),
  );
  return thumbnailFromText(ofPattern ?? pack.stocks[index.stockPosition.get(code) ?? -1] ?? '');
}
