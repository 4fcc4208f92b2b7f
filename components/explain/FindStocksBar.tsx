import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCoveredFoot, usePagePadding } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import { withCondition } from '@/domain/search';
import type { SignalKey } from '@/domain/signals';
import { changeQuery, useMatches, useSearchQuery } from '@/hooks/useSearch';
import { formatNumber } from '@/utils/format';

/** Adds the signal to the current search, whose other conditions stay, and shows the results. */
export function FindStocksBar({ type }: { type: SignalKey }): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const current = useSearchQuery();
  const query = useMemo(() => withCondition(current, type), [current, type]);
  const alone = useMemo(() => ({ ...query, conditions: [type] }), [query, type]);
  const [stocks, stocksAlone] = [useMatches(query), useMatches(alone)].map(({ length }) =>
    t('common.stocks', { count: formatNumber(length) }),
  );
  const others = current.conditions.filter((key) => key !== type).map((key) => t(`signal.${key}`));
  const amongOthers = current.conditions.includes(type) ? 'explain.showResults' : 'explain.addToSearch';

  function showStocks(): void {
    changeQuery(query);
    // There is one query, so results that lie under this screen are returned to and not opened twice.
    router.dismissTo('/results');
  }

  return (
    <View style={[styles.bar, usePagePadding(), { paddingBottom: useCoveredFoot() + SPACE.betweenCards }]}>
      {others.length > 0 && (
        <Text variant="secondary" tone="muted" numberOfLines={2} style={styles.others}>
          {t('explain.otherConditions', { stocks: stocksAlone, names: others.join(', ') })}
        </Text>
      )}
      <Button
        icon="search"
        label={t(others.length > 0 ? amongOthers : 'explain.showStocks', { stocks })}
        onPress={showStocks}
      />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { gap: 6, borderTopWidth: 1, borderColor: colors.border },
    others: { textAlign: 'center' },
  });
