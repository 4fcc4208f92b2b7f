import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/contexts/LanguageContext';
import { newToday, type SearchQuery } from '@/domain/search';
import { changeQuery, useMatches } from '@/hooks/useSearch';
import { useSnapshot } from '@/hooks/useSnapshot';
import { formatNumber } from '@/utils/format';

interface Props {
  name: string;
  query: SearchQuery;
  /** Only the user's own screens can be edited. */
  onEdit?: () => void;
}

/** A saved or starter screen with today's count; tapping it runs it. */
export function ScreenCard({ name, query, onEdit }: Props): ReactNode {
  const { t } = useText();
  const { index } = useSnapshot();
  const matches = useMatches(query);
  const newCount = useMemo(() => newToday(index, query, matches).length, [index, query, matches]);

  function run(): void {
    changeQuery(query);
    router.push('/results');
  }

  return (
    <Card variant="flush" style={styles.card}>
      <Touchable style={[styles.body, !onEdit && styles.alone]} onPress={run} onLongPress={onEdit}>
        <Row gap={5}>
          <Icon name={onEdit ? 'bookmark' : 'flash'} size={13} tone={onEdit ? 'accent' : 'dim'} />
          <Text variant="control" tone={onEdit ? 'text' : 'muted'} numberOfLines={1} style={flex.shrink}>
            {name}
          </Text>
        </Row>
        <Row gap={6}>
          <Text variant="title">{t('common.stocks', { count: formatNumber(matches.length) })}</Text>
          {newCount > 0 && (
            <Badge tone="accent" label={t('results.newCount', { count: formatNumber(newCount) })} />
          )}
        </Row>
      </Touchable>
      {onEdit && (
        <IconButton icon="ellipsis-vertical" tone="dim" label={t('saved.edit', { name })} onPress={onEdit} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { maxWidth: 230, gap: 3, paddingLeft: 12, paddingVertical: 10 },
  alone: { paddingRight: 12 },
});
