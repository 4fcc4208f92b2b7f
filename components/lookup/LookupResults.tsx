import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PLAIN_ROW_HEIGHT } from '@/components/list/StockRow';
import { usePagePadding } from '@/components/shell/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { RowWithStar } from '@/components/watchlist/RowWithStar';
import { useText } from '@/contexts/LanguageContext';
import { lookupIndexOf, lookUpStocks } from '@/domain/lookup';
import type { Stock } from '@/domain/market';
import { sortStocks } from '@/domain/search';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatNumber } from '@/utils/format';
import { memoize } from '@/utils/memoize';

import { MemberRow } from './MemberRow';

const MOST_TRADED_COUNT = 30;
const ROWS_ABOVE_KEYBOARD = 6;
const INDEX_DELAY_MS = 400;

const mostTraded = memoize((stocks: readonly Stock[]) =>
  sortStocks(stocks, 'value_desc').slice(0, MOST_TRADED_COUNT),
);

/** Each key typed then refills the rows, which is quicker than making new ones. */
const byPosition = (_: Stock, position: number): string => String(position);

interface Props {
  query: string;
  /** The watch group being filled, if any. */
  groupId?: string;
}

/** The stocks that the query finds or, before anything is typed, the day's most traded. */
export const LookupResults = memo(function LookupResults({ query, groupId }: Props): ReactNode {
  const { t } = useText();
  const { stocks } = useSnapshot().index;
  const list = useRef<FlatList<Stock>>(null);
  const found = useMemo(
    () => (query ? lookUpStocks(lookupIndexOf(stocks), query) : mostTraded(stocks)),
    [stocks, query],
  );
  // Most queries give way to the next key unscrolled, so the rows out of sight wait for a scroll.
  const [scrolledQuery, setScrolledQuery] = useState<string>();
  const screenful = Math.ceil(useWindowDimensions().height / PLAIN_ROW_HEIGHT);

  // The index is built after the screen is drawn, and before the first key.
  useEffect(() => {
    const idle = setTimeout(() => lookupIndexOf(stocks), INDEX_DELAY_MS);
    return () => clearTimeout(idle);
  }, [stocks]);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const header = (
    <View style={styles.header}>
      <Text variant="secondary" tone="muted" aria-live="polite">
        {query ? t('common.stocks', { count: formatNumber(found.length) }) : t('lookup.tip')}
      </Text>
      {!query && <SectionHeading title={t('lookup.mostTraded')} />}
    </View>
  );

  // Recycled rows would reach a screen reader out of order, and here the best match must come first.
  return (
    <FlatList
      ref={list}
      testID="lookup-results"
      data={query === scrolledQuery ? found : found.slice(0, screenful)}
      keyExtractor={byPosition}
      renderItem={({ item }) =>
        groupId === undefined ? <RowWithStar stock={item} /> : <MemberRow stock={item} groupId={groupId} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('lookup.none.title')} message={t('lookup.none.message')} />
      }
      initialNumToRender={ROWS_ABOVE_KEYBOARD}
      windowSize={3}
      contentContainerStyle={usePagePadding()}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledQuery(query)}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: 6, marginBottom: 10 } });
