import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { obstacleTo, type ItemKey, type WatchGroup } from '@/domain/watchlist';
import {
  moveStock,
  placeStock,
  removeStock,
  useCodesOf,
  useWatchedName,
  useWatchGroups,
} from '@/hooks/useWatchlist';

import { NewGroupForm } from './NewGroupForm';
import { OrderButtons } from './OrderButtons';

function Destination({
  group,
  code,
  onPress,
}: {
  group: WatchGroup;
  code: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useText();
  const obstacle = obstacleTo(useCodesOf(group.id), code);
  return (
    <Chip
      icon="arrow-forward"
      label={obstacle ? `${group.name} · ${t(`watch.obstacle.${obstacle}`)}` : group.name}
      disabled={obstacle === 'full'}
      onPress={onPress}
    />
  );
}

/** Reorders, moves or removes a watched stock. Open for as long as it is rendered. */
export function StockSheet({ item, onClose }: { item: ItemKey; onClose: () => void }): ReactNode {
  const { t } = useText();
  const name = useWatchedName(item.code);
  const codes = [...useCodesOf(item.groupId)];
  const others = useWatchGroups().filter(({ id }) => id !== item.groupId);

  function remove(): void {
    onClose();
    removeStock(item);
    Toast.show({ text1: t('watch.removed', { name }) });
  }

  function moveTo(group: Pick<WatchGroup, 'id' | 'name'>): void {
    onClose();
    moveStock(item, group.id);
    Toast.show({ text1: t('watch.moved', { name: group.name }) });
  }

  return (
    <Sheet open title={name} closeLabel={t('common.done')} onClose={onClose}>
      <OrderButtons
        along="column"
        position={codes.indexOf(item.code)}
        count={codes.length}
        onPlace={(position) => placeStock(item, position)}
      />
      {others.length === 0 ? (
        <NewGroupForm label={t('watch.moveToNew')} onCreated={moveTo} />
      ) : (
        <View>
          <Text variant="kicker" tone="muted">
            {t('watch.moveTo')}
          </Text>
          <ChipRow>
            {others.map((group) => (
              <Destination key={group.id} group={group} code={item.code} onPress={() => moveTo(group)} />
            ))}
          </ChipRow>
        </View>
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('watch.remove')}
        style={styles.remove}
        onPress={remove}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ remove: { marginTop: 8 } });
