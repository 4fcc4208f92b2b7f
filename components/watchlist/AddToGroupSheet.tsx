import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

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

  return (
    <Sheet open title={name ?? code} closeLabel={t('common.done')} onClose={onClose}>
      <Text tone="muted">{t(groups.length > 0 ? 'watch.chooseGroups' : 'watch.empty.title')}</Text>
      {groups.map((group) => (
        <GroupChoice key={group.id} group={group} code={code} />
      ))}
      <View style={styles.form}>
        <NewGroupForm label={t('watch.newGroup')} onCreated={({ id }) => addStock({ groupId: id, code })} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { marginTop: 8 } });
