import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '@/components/ui/ChangeText';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { moveBetween, type ClosePoint } from '@/domain/market';

/** A line's move from end to end. It names its first day, as the line may be shorter than the chosen period. */
export function PeriodMove({ points }: { points: ClosePoint[] }): ReactNode {
  const { t } = useText();
  if (points.length < 2) return null;
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" tone="dim" style={styles.since}>
        {t('market.since', { date: points[0].date })}
      </Text>
      <ChangeText percent={moveBetween(points[0], points[points.length - 1]).percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignSelf: 'flex-end', alignItems: 'flex-end' },
  since: { textAlign: 'right' },
});
