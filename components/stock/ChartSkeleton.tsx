import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

const COLUMN_HEIGHTS = [210, 170, 120, 80, 110, 150, 180, 140, 100, 84, 130, 176, 230, 270];

export function ChartSkeleton(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View>
        <Skeleton rows={1} rowHeight={400} />
        <View style={styles.columns}>
          {COLUMN_HEIGHTS.map((height) => (
            <View key={height} style={[styles.column, { height, backgroundColor: colors.skeleton }]} />
          ))}
        </View>
      </View>
      <Skeleton rows={2} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    position: 'absolute',
    inset: SPACE.cardPadding,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
  },
  column: { flex: 1, borderRadius: 6, opacity: 0.6 },
});
