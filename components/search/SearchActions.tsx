import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCoveredFoot, usePagePadding } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { flex, Row } from '@/components/ui/Row';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import { DEFAULT_QUERY } from '@/domain/search';
import { changeQuery, useMatches, useSearchQuery } from '@/hooks/useSearch';
import { formatNumber } from '@/utils/format';

import { NeverMatches } from './NeverMatches';

const GAP = 8;

/** Reset and Search with its live count, docked above the tab bar. */
export function SearchActions(): ReactNode {
  const { t } = useText();
  const styles = useStyles(makeStyles);
  const { paddingHorizontal } = usePagePadding();
  const count = formatNumber(useMatches(useSearchQuery()).length);
  return (
    <View style={[styles.dock, { paddingHorizontal, paddingBottom: useCoveredFoot() + GAP }]}>
      <NeverMatches />
      <Row>
        <Button variant="neutral" label={t('search.reset')} onPress={() => changeQuery(DEFAULT_QUERY)} />
        <Button
          label={t('search.run', { count })}
          style={flex.fill}
          onPress={() => router.push('/results')}
        />
      </Row>
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({ dock: { gap: GAP, paddingTop: GAP, borderTopWidth: 1, borderColor: colors.border } });
