import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SortMenu } from '@/components/list/SortMenu';
import { FilterMenu } from '@/components/search/Filters';
import { QuerySummary } from '@/components/search/QuerySummary';
import { AdSlot } from '@/components/shell/AdSlot';
import { Page, usePagePadding } from '@/components/shell/Page';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { newToday, SEARCH_SORTS } from '@/domain/search';
import { changeQuery, useResults, useSearchQuery } from '@/hooks/useSearch';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useTextGrowth } from '@/hooks/useTextGrowth';
import { formatNumber } from '@/utils/format';

import { NoMatches } from './NoMatches';
import { ResultList } from './ResultList';

/** The window that holds the longest count and both chips' words, at the standard text size. */
const ROOMY_WIDTH = 330;

export function Results(): ReactNode {
  const { t } = useText();
  const { index } = useSnapshot();
  const { paddingHorizontal } = usePagePadding();
  const isCramped = useWindowDimensions().width < ROOMY_WIDTH * useTextGrowth();
  const query = useSearchQuery();
  const results = useResults();
  const fresh = useMemo(() => new Set(newToday(index, query, results)), [index, query, results]);
  const header = (
    <View style={styles.header}>
      <QuerySummary query={query} />
      <Text variant="caption" tone="dim">
        {t('data.asOf', { date: index.date })}
      </Text>
    </View>
  );

  return (
    <>
      <Row gap={6} style={[styles.bar, { paddingHorizontal }]}>
        <View style={flex.fill}>
          <Text testID="result-count" variant="heading" aria-live="polite">
            {t('common.stocks', { count: formatNumber(results.length) })}
          </Text>
          {fresh.size > 0 && (
            <Text variant="badge" tone="accent">
              {t('results.newCount', { count: formatNumber(fresh.size) })}
            </Text>
          )}
        </View>
        <SortMenu options={SEARCH_SORTS} value={query.sort} onChange={(sort) => changeQuery({ sort })} />
        <FilterMenu label={t('filter.title')} iconOnly={isCramped} />
      </Row>
      {results.length > 0 ? (
        <ResultList results={results} query={query} fresh={fresh} header={header} />
      ) : (
        <Page>
          {header}
          <NoMatches query={query} />
        </Page>
      )}
      <AdSlot />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, paddingBottom: 2 },
  header: { marginTop: -6, paddingBottom: 8 },
});
