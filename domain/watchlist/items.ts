import { MAX_GROUP_STOCKS, type WatchItem, type Watchlist } from './model';
import { orderAfter, reordered } from './order';
import { groupCodes, itemsOf, watchedCodes } from './views';

/** Names one stock in one group. */
export type ItemKey = Pick<WatchItem, 'groupId' | 'code'>;

/** Why a group holding `codes` cannot take the stock, if it cannot. */
export function obstacleTo(codes: ReadonlySet<string>, code: string): 'present' | 'full' | undefined {
  if (codes.has(code)) return 'present';
  return codes.size >= MAX_GROUP_STOCKS ? 'full' : undefined;
}

/** Adds a stock at its group's end. */
export function withItem(watchlist: Watchlist, item: Omit<WatchItem, 'order'>): Watchlist {
  const codes = groupCodes(watchlist).get(item.groupId);
  if (!codes || obstacleTo(codes, item.code)) return watchlist;
  const order = orderAfter(itemsOf(watchlist, item.groupId));
  return { ...watchlist, items: [...watchlist.items, { ...item, order }] };
}

export function withoutItem(watchlist: Watchlist, { groupId, code }: ItemKey): Watchlist {
  return {
    ...watchlist,
    items: watchlist.items.filter((item) => item.groupId !== groupId || item.code !== code),
  };
}

/** A stock leaves its group only once the other one holds it; where it was there already, it keeps its place. */
export function withItemMoved(watchlist: Watchlist, key: ItemKey, toGroupId: string): Watchlist {
  const item = itemsOf(watchlist, key.groupId).find(({ code }) => code === key.code);
  if (!item || toGroupId === key.groupId) return watchlist;
  const copied = withItem(watchlist, { ...item, groupId: toGroupId });
  return groupCodes(copied).get(toGroupId)?.has(key.code) ? withoutItem(copied, key) : watchlist;
}

export function withItemAt(watchlist: Watchlist, { groupId, code }: ItemKey, position: number): Watchlist {
  const others = watchlist.items.filter((item) => item.groupId !== groupId);
  const own = reordered(itemsOf(watchlist, groupId), (item) => item.code === code, position);
  return { ...watchlist, items: [...others, ...own] };
}

/** Keeps a name for exactly the watched codes: the listed one if there is one, and otherwise the last known. */
export function withNames(watchlist: Watchlist, listedName: (code: string) => string | undefined): Watchlist {
  const known = watchlist.names;
  const names = [...watchedCodes(watchlist)].map((code) => [code, listedName(code) ?? known[code] ?? code]);
  const same =
    names.length === Object.keys(known).length && names.every(([code, name]) => known[code] === name);
  return same ? watchlist : { ...watchlist, names: Object.fromEntries(names) };
}
