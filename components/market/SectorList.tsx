import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import { Card } from '@/components/ui/Card';
import type { Sector } from '@/domain/market';

import { SectorRow } from './SectorRow';

const FIRST_ROWS = 1;

export function openSector(id: string): void {
  router.push({ pathname: '/sector/[id]', params: { id } });
}

/** Every sector, from the day's best to its worst. They start below the fold, so `header` does not wait for them. */
export function SectorList({ sectors, header }: { sectors: Sector[]; header: ReactElement }): ReactNode {
  const ranked = useMemo(() => [...sectors].sort((a, b) => b.changePct - a.changePct), [sectors]);
  const largestMove = Math.max(1, ...sectors.map(({ changePct }) => Math.abs(changePct)));
  // The header's charts render on the first layout, when a list would also add several batches of rows.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const listed = useDeferredValue(isLaidOut) ? ranked : ranked.slice(0, FIRST_ROWS);
  return (
    <FlatList
      testID="sectors"
      data={listed}
      renderItem={({ item, index }) => (
        <Card
          variant="bare"
          style={[index > 0 && styles.joinedAbove, index < ranked.length - 1 && styles.joinedBelow]}
        >
          <SectorRow sector={item} largestMove={largestMove} onOpen={openSector} />
        </Card>
      )}
      ListHeaderComponent={header}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={4}
      onLayout={() => setIsLaidOut(true)}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
