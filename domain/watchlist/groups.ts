import { nameSchema } from '@/domain/names';

import { MAX_GROUPS, type WatchGroup, type Watchlist } from './model';
import { orderAfter, reordered } from './order';

export function hasRoomForGroup(groups: readonly WatchGroup[]): boolean {
  return groups.length < MAX_GROUPS;
}

/** The names that a new group, or the group `ownId`, may not take. */
export function takenNames(groups: readonly WatchGroup[], ownId?: string): string[] {
  return groups.filter(({ id }) => id !== ownId).map(({ name }) => name);
}

/** Adds a group after the others. Like every edit, it returns the same watchlist when it would break a rule. */
export function withGroup(watchlist: Watchlist, group: Omit<WatchGroup, 'order'>): Watchlist {
  const { groups } = watchlist;
  const name = nameSchema(takenNames(groups)).safeParse(group.name).data;
  if (name === undefined || !hasRoomForGroup(groups)) return watchlist;
  return { ...watchlist, groups: [...groups, { ...group, name, order: orderAfter(groups) }] };
}

export function withGroupRenamed(watchlist: Watchlist, id: string, typedName: string): Watchlist {
  const { groups } = watchlist;
  const name = nameSchema(takenNames(groups, id)).safeParse(typedName).data;
  if (name === undefined) return watchlist;
  return { ...watchlist, groups: groups.map((group) => (group.id === id ? { ...group, name } : group)) };
}

export function withGroupAt(watchlist: Watchlist, id: string, position: number): Watchlist {
  return { ...watchlist, groups: reordered(watchlist.groups, (group) => group.id === id, position) };
}

export function withoutGroup(watchlist: Watchlist, id: string): Watchlist {
  return {
    ...watchlist,
    groups: watchlist.groups.filter((group) => group.id !== id),
    items: watchlist.items.filter((item) => item.groupId !== id),
  };
}
