import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { findStock } from '@/domain/snapshot';
import { obstacleTo, type WatchGroup } from '@/domain/watchlist';
import { useSnapshotState } from '@/hooks/useSnapshot';
import { addStock, useCodesOf, useMembership, useWatchGroups } from '@/hooks/useWatchlist';

import { NewGroupForm } from './NewGroupForm';

function GroupChoice({ group, code }: { group: WatchGroup; code: string }): ReactNode {
  const { t } = useText();
  const codes = useCodesOf(group.id);
  const { isMember, toggle } = useMembership({ groupId: group.id, code });
  const count = t('common.stocks', { count: codes.size });
  return (
    <OptionRow
      role="checkbox"
      label={group.name}
      detail={obstacleTo(codes, code) === 'full' ? `${count} · ${t('watch.obstacle.full')}` : count}
      checked={isMember}
      onPress={toggle}
    />
  );
}

/** Open for as long as it is rendered. Each tick is saved at once, and a group made here takes the stock. */
export function AddToGroupSheet({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useText();
  const groups = useWatchGroups();
  const name = useSnapshotState(({ held }) => held && findStock(held.index, code)?.name);

  // A keyboard that the screen beneath has open would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  function addToCreated(group: Pick<WatchGroup, 'id' | 'name'>): void {
    addStock({ groupId: group.id, code });
    Keyboard.dismiss();
    Toast.show({ text1: t('watch.added', { name: group.name }) });
  }

  // The form comes first, where no number of groups can push it under the keyboard.
  return (
    <Sheet open title={name ?? code} closeLabel={t('common.done')} onClose={onClose}>
      {groups.length === 0 && <Text tone="muted">{t('watch.empty.title')}</Text>}
      <NewGroupForm label={t('watch.newGroup')} onCreated={addToCreated} />
      {groups.length > 0 && (
        <Text variant="kicker" tone="muted" style={styles.caption}>
          {t('watch.chooseGroups')}
        </Text>
      )}
      {groups.map((group) => (
        <GroupChoice key={group.id} group={group} code={code} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: 8 } });
