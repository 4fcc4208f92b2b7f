import { cloneElement, useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useCoveredFoot, usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import type { WatchGroup } from '@/domain/watchlist';
import { placeStock, useCodesOf } from '@/hooks/useWatchlist';

import { BriefingSlot } from './BriefingSlot';
import { GroupToolbar, lookUpForGroup } from './GroupToolbar';
import { useDragGesture } from './Liftable';
import { StockSheet } from './StockSheet';
import { WatchRow } from './WatchRow';

/** One group's stocks under the day's briefing. */
export function GroupList({ group }: { group: WatchGroup }): ReactNode {
  const { t } = useText();
  const members = useCodesOf(group.id);
  const codes = useMemo(() => [...members], [members]);
  const dragGesture = useDragGesture();
  const [editedCode, setEditedCode] = useState<string>();
  // Android would take a row dragged downward for a pull to refresh.
  const [dragging, setDragging] = useState(false);
  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setDragging, true);
  }, []);
  const onDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setDragging, false);
  }, []);

  const header = (
    <View style={styles.header}>
      {codes.length > 0 && <BriefingSlot />}
      <GroupToolbar group={group} count={codes.length} />
    </View>
  );
  const footer =
    codes.length > 0 ? (
      <Text variant="secondary" tone="dim" style={styles.hint}>
        {t('watch.hint')}
      </Text>
    ) : (
      <EmptyState
        icon="star-outline"
        title={t('watch.emptyGroup.title')}
        message={t('watch.emptyGroup.message')}
        action={{ label: t('watch.addStocks'), onPress: () => lookUpForGroup(group.id) }}
      />
    );

  return (
    <>
      <ReorderableList
        testID="watched-stocks"
        data={codes}
        keyExtractor={(code) => code}
        renderItem={({ item }) => <WatchRow code={item} dragGesture={dragGesture} onEdit={setEditedCode} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        initialNumToRender={5}
        maxToRenderPerBatch={5}
        windowSize={7}
        contentContainerStyle={usePagePadding()}
        refreshControl={cloneElement(usePullToRefresh(), { enabled: !dragging })}
        panGesture={dragGesture}
        autoscrollThresholdOffset={{ end: useCoveredFoot() }}
        onDragStart={onDragStart}
        onDragEnd={onDragEnd}
        onReorder={({ from, to }) => placeStock({ groupId: group.id, code: codes[from] }, to)}
      />
      {editedCode !== undefined && (
        <StockSheet item={{ groupId: group.id, code: editedCode }} onClose={() => setEditedCode(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: 6 },
  hint: { marginTop: 6, paddingHorizontal: 24, textAlign: 'center' },
});
