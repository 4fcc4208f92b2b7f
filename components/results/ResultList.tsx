import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import { StockList } from '@/components/list/StockList';
import type { Stock } from '@/domain/market';
import type { SearchQuery } from '@/domain/search';
import { useLastViewedResult } from '@/hooks/useSearch';
import { useThumbnails } from '@/hooks/useSnapshot';

import { ResultRow } from './ResultRow';

interface Props {
  results: Stock[];
  query: SearchQuery;
  fresh: Set<Stock>;
  header: ReactElement;
}

export function ResultList({ results, query, fresh, header }: Props): ReactNode {
  const list = useRef<FlashListRef<Stock>>(null);
  const thumbnails = useThumbnails();
  const renderRow = useCallback<ListRenderItem<Stock>>(
    ({ item }) => <ResultRow stock={item} query={query} isNew={fresh.has(item)} thumbnails={thumbnails} />,
    [query, fresh, thumbnails],
  );

  useEffect(() => {
    useLastViewedResult.setState({ code: null });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // The list stays where it was, unless the user stepped through charts to a stock that is out of sight.
  useFocusEffect(
    useCallback(() => {
      const { code } = useLastViewedResult.getState();
      const index = list.current?.props.data?.findIndex((stock) => stock.code === code) ?? -1;
      if (!list.current || index < 0) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (index < startIndex || index > endIndex)
        void list.current.scrollToIndex({ index, viewPosition: 0.4 });
    }, []),
  );

  return (
    <StockList
      ref={list}
      testID="results"
      data={results}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}
