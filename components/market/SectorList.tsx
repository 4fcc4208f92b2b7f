import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { usePagePadding, usePullToRefresh } from '@/components/shell/Page';
import { Card } from '@/components/ui/Card';
import type { Sector } from '@/domain/market';

import { SectorRow } from './SectorRow';

export function openSector(id: string): void {
  router.push({ pathname: '/sector/[id]', params: { id } });
}

/** Every sector, from the day's best to its worst. They start below the fold, so `header` does not wait for them. */
export function SectorList({ sectors, header }: { sectors: Sector[]; header: ReactElement }): ReactNode {
  const ranked = useMemo(() => [...sectors].sort((a, b) => b.changePct - a.changePct), [sectors]);
  const largestMove = Math.max(1, ...sectors.map(({ changePct }) => Math.abs(changePct)));
  return (
    <FlatList
      testID="sectors"
      data={ranked}
      renderItem={({ item, index }) => (
        <Card
          variant="bare"
          style={[index > 0 && styles.joinedAbove, index < ranked.length - 1 && styles.joinedBelow]}
        >
          <SectorRow sector={item} largestMove={largestMove} onOpen={openSector} />
        </Card>
      )}
      ListHeaderComponent={header}
      initialNumToRender={1}
      maxToRenderPerBatch={4}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh()}
    />
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
