import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Stock } from '@/domain/market';
import { matchStocks, searchStocks, type SearchQuery } from '@/domain/search';
import { queryStore } from '@/services/searchQuery';

import { useSnapshot } from './useSnapshot';
import { useGroupCodes } from './useWatchlist';

export { changeQuery, toggleCondition, useLastViewedResult } from '@/services/searchQuery';

export function useSearchQuery(): SearchQuery {
  return useStore(queryStore);
}

/** The stocks that a query finds, unordered. */
export function useMatches(query: SearchQuery): Stock[] {
  const { index } = useSnapshot();
  const groups = useGroupCodes();
  return useMemo(() => matchStocks(index, query, groups), [index, query, groups]);
}

/** The current query's results, in its order. */
export function useResults(): Stock[] {
  const { index } = useSnapshot();
  const query = useSearchQuery();
  const everyGroup = useGroupCodes();
  const groups = query.groupId === null ? undefined : everyGroup;
  return useMemo(() => searchStocks(index, query, groups), [index, query, groups]);
}
