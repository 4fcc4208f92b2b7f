import { randomUUID } from 'expo-crypto';

import { findStock } from '@/domain/snapshot';
import {
  EMPTY_WATCHLIST,
  watchlistSchema,
  withGroup,
  withGroupAt,
  withGroupRenamed,
  withItem,
  withItemAt,
  withItemMoved,
  withNames,
  withoutGroup,
  withoutItem,
  type ItemKey,
  type Watchlist,
} from '@/domain/watchlist';

import { changeQuery, queryStore } from './searchQuery';
import { useSnapshotState } from './snapshot/refresh';
import { storedState } from './storage/storedState';

export const watchlistStore = storedState({
  key: 'watchlist',
  version: 1,
  schema: watchlistSchema,
  initial: EMPTY_WATCHLIST,
});

function listedName(code: string): string | undefined {
  const { held } = useSnapshotState.getState();
  return held ? findStock(held.index, code)?.name : undefined;
}

/** Saves only a real change, so that merely opening the app never writes over what is stored. */
function edit(change: (watchlist: Watchlist) => Watchlist): void {
  const before = watchlistStore.getState();
  const after = withNames(change(before), listedName);
  if (after !== before) watchlistStore.setState(after, true);
}

const learnNames = (): void => edit((watchlist) => watchlist);

void watchlistStore.loaded.then(() => {
  learnNames();
  useSnapshotState.subscribe((state, before) => state.held !== before.held && learnNames());
});

/** Returns the new group's id. */
export function createGroup(name: string): string {
  const id = randomUUID();
  edit((watchlist) => withGroup(watchlist, { id, name, createdAt: new Date().toISOString() }));
  return id;
}

export function renameGroup(id: string, name: string): void {
  edit((watchlist) => withGroupRenamed(watchlist, id, name));
}

export function placeGroup(id: string, position: number): void {
  edit((watchlist) => withGroupAt(watchlist, id, position));
}

/** A search that was limited to the group is widened again. */
export function deleteGroup(id: string): void {
  edit((watchlist) => withoutGroup(watchlist, id));
  if (queryStore.getState().groupId === id) changeQuery({ groupId: null });
}

export function addStock(key: ItemKey): void {
  edit((watchlist) => withItem(watchlist, { ...key, addedAt: new Date().toISOString() }));
}

export function removeStock(key: ItemKey): void {
  edit((watchlist) => withoutItem(watchlist, key));
}

export function moveStock(key: ItemKey, toGroupId: string): void {
  edit((watchlist) => withItemMoved(watchlist, key, toGroupId));
}

export function placeStock(key: ItemKey, position: number): void {
  edit((watchlist) => withItemAt(watchlist, key, position));
}
