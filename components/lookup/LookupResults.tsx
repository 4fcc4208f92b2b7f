import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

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

import { MemberRow } from './MemberRow';

const MOST_TRADED_COUNT = 30;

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
  const mostTraded = useMemo(() => sortStocks(stocks, 'value_desc').slice(0, MOST_TRADED_COUNT), [stocks]);
  const found = useMemo(() => lookUpStocks(lookupIndexOf(stocks), query), [stocks, query]);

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
      data={query ? found : mostTraded}
      keyExtractor={byPosition}
      renderItem={({ item }) =>
        groupId === undefined ? <RowWithStar stock={item} /> : <MemberRow stock={item} groupId={groupId} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('lookup.none.title')} message={t('lookup.none.message')} />
      }
      windowSize={3}
      contentContainerStyle={usePagePadding()}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: 6, marginBottom: 10 } });
