import type { GroupCodes } from '@/domain/search';
import { groupBy } from '@/utils/collections';
import { memoize } from '@/utils/memoize';

import type { WatchGroup, WatchItem, Watchlist } from './model';
import { inOrder } from './order';

// Each view is the same object for as long as the watchlist is, so it can serve as a store's selector.

export const orderedGroups = memoize(({ groups }: Watchlist): WatchGroup[] => inOrder(groups));

const itemsByGroup = memoize(({ items }: Watchlist) => groupBy(items, (item) => item.groupId));

export function itemsOf(watchlist: Watchlist, groupId: string): WatchItem[] {
  return inOrder(itemsByGroup(watchlist).get(groupId) ?? []);
}

/** Groups and their codes both come in the user's order. */
export const groupCodes = memoize(
  (watchlist: Watchlist): GroupCodes =>
    new Map(
      orderedGroups(watchlist).map(({ id }) => [id, new Set(itemsOf(watchlist, id).map(({ code }) => code))]),
    ),
);

/** Every watched code once, group after group. */
export const watchedCodes = memoize(
  (watchlist: Watchlist): ReadonlySet<string> =>
    new Set([...groupCodes(watchlist).values()].flatMap((codes) => [...codes])),
);
