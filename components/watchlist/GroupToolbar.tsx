import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import type { WatchGroup } from '@/domain/watchlist';

import { GroupSheet } from './GroupSheet';

export function lookUpForGroup(groupId: string): void {
  router.push({ pathname: '/lookup', params: { group: groupId } });
}

export function GroupToolbar({ group, count }: { group: WatchGroup; count: number }): ReactNode {
  const { t } = useText();
  const [editing, setEditing] = useState(false);
  return (
    <Row gap={6}>
      <Text variant="control" tone="muted" style={flex.fill}>
        {t('common.stocks', { count })}
      </Text>
      <Chip label={t('watch.editGroup')} onPress={() => setEditing(true)} />
      {count > 0 && (
        <Chip selected icon="add" label={t('watch.addStocks')} onPress={() => lookUpForGroup(group.id)} />
      )}
      {editing && <GroupSheet group={group} onClose={() => setEditing(false)} />}
    </Row>
  );
}
