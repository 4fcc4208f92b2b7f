import { cloneElement, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { useCoveredFoot, usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import type { WatchGroup } from '@/domain/watchlist';
import { placeStock, useCodesOf } from '@/hooks/useWatchlist';

import { BriefingSlot } from './BriefingSlot';
import { GroupToolbar, lookUpForGroup } from './GroupToolbar';
import { StockSheet } from './StockSheet';
import { useListDrag } from './useListDrag';
import { WatchRow } from './WatchRow';

const RENDERED_SCREENS = 5;
/** As many as a phone shows under the briefing. */
const ROWS_AT_A_TIME = 3;
/** The tallest row on the smallest phone. */
const SCREENS_PER_ROW = 0.4;
const OPAQUE = { opacity: 1 };

/** One group's stocks under the day's briefing. */
export function GroupList({ group }: { group: WatchGroup }): ReactNode {
  const { t } = useText();
  const members = useCodesOf(group.id);
  const codes = useMemo(() => [...members], [members]);
  const { rowsPassed, ...drag } = useListDrag();
  const [editedCode, setEditedCode] = useState<string>();
  // Android would take a row dragged downward for a pull to refresh.
  const refreshControl = cloneElement(usePullToRefresh(), { enabled: rowsPassed === null });
  // A dragged row vanishes once the place it came from leaves the rendered window.
  const windowSize = RENDERED_SCREENS + Math.floor((rowsPassed ?? 0) * SCREENS_PER_ROW * 2);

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
        renderItem={({ item }) => (
          <WatchRow code={item} dragGesture={drag.panGesture} onEdit={setEditedCode} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        initialNumToRender={ROWS_AT_A_TIME}
        maxToRenderPerBatch={ROWS_AT_A_TIME}
        windowSize={windowSize}
        contentContainerStyle={usePagePadding()}
        refreshControl={refreshControl}
        cellAnimations={OPAQUE}
        autoscrollThresholdOffset={{ end: useCoveredFoot() }}
        {...drag}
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
