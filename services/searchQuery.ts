import { create } from 'zustand';

import { DEFAULT_QUERY, searchQuerySchema, type SearchQuery } from '@/domain/search';
import type { SignalKey } from '@/domain/signals';
import { toggled } from '@/utils/collections';

import { storedState } from './storage/storedState';

export const queryStore = storedState({
  key: 'query',
  version: 1,
  schema: searchQuerySchema,
  initial: DEFAULT_QUERY,
});

export function changeQuery(change: Partial<SearchQuery>): void {
  queryStore.setState(change);
}

export function toggleCondition(key: SignalKey): void {
  changeQuery({ conditions: toggled(queryStore.getState().conditions, key) });
}

/** The result whose chart was open last, so that the list can return to it. */
export const useLastViewedResult = create<{ code: string | null }>(() => ({ code: null }));
