import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';

import { StockList, type StockListHandle } from '@/components/list/StockList';
import type { Stock } from '@/domain/market';
import type { SearchQuery } from '@/domain/search';
import { useLastViewedResult } from '@/hooks/useSearch';
import { useThumbnails } from '@/hooks/useSnapshot';

import { ResultRow } from './ResultRow';

/** Of a row whose badges are no taller than its small chart. */
const ROW_HEIGHT = 129;

interface Props {
  results: Stock[];
  query: SearchQuery;
  fresh: Set<Stock>;
  header: ReactElement;
}

export function ResultList({ results, query, fresh, header }: Props): ReactNode {
  const list = useRef<StockListHandle>(null);
  const isFocused = useIsFocused();
  const thumbnails = useThumbnails();
  const lastViewed = useLastViewedResult(({ code }) => code);
  const renderRow = useCallback(
    (stock: Stock) => (
      <ResultRow
        stock={stock}
        query={query}
        isNew={fresh.has(stock)}
        viewedLast={stock.code === lastViewed}
        thumbnails={thumbnails}
      />
    ),
    [query, fresh, lastViewed, thumbnails],
  );

  useEffect(() => {
    useLastViewedResult.setState({ code: null });
    list.current?.toTop();
  }, [query]);

  // The list stays where it was, unless the user stepped through charts to a stock that is out of sight.
  const revealLastViewed = useEffectEvent(() => {
    const position = results.findIndex((stock) => stock.code === lastViewed);
    if (position >= 0) list.current?.reveal(position);
  });
  useEffect(() => {
    if (isFocused) revealLastViewed();
  }, [isFocused]);

  return (
    <StockList
      ref={list}
      testID="results"
      header={header}
      stocks={results}
      renderRow={renderRow}
      rowHeight={ROW_HEIGHT}
    />
  );
}
