import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { flex } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { waysOut, type SearchQuery } from '@/domain/search';
import { useRestrictionLabel } from '@/hooks/useRestrictionLabel';
import { changeQuery } from '@/hooks/useSearch';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useGroupCodes } from '@/hooks/useWatchlist';
import { formatNumber } from '@/utils/format';

/** The empty result, with each single change that would fill it. */
export function NoMatches({ query }: { query: SearchQuery }): ReactNode {
  const { t } = useText();
  const labelOf = useRestrictionLabel(query);
  const ways = waysOut(useSnapshot().index, query, useGroupCodes());

  return (
    <>
      <EmptyState
        icon="funnel-outline"
        title={t('results.empty')}
        message={ways.length === 0 ? t('results.noWayOut') : undefined}
        action={{ label: t('results.edit'), onPress: () => router.dismissTo('/') }}
      />
      {ways.length > 0 && <SectionHeading title={t('results.waysOut')} />}
      {ways.map(({ restriction, count }) => (
        <Card key={restriction.kind + labelOf(restriction)} variant="bare">
          <Touchable style={styles.way} onPress={() => changeQuery(restriction.lift)}>
            <Text variant="label" style={flex.fill}>
              {restriction.lift.windowDays
                ? t('results.widen', { days: restriction.lift.windowDays })
                : t('results.drop', { name: labelOf(restriction) })}
            </Text>
            <Text variant="control" tone="accent">
              {t('common.stocks', { count: formatNumber(count) })}
            </Text>
            <Icon name="chevron-forward" size={16} tone="dim" />
          </Touchable>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  way: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: SPACE.cardPadding },
});
