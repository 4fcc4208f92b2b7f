import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { breadthOf, type Stock } from '@/domain/market';
import { formatNumber } from '@/utils/format';

const PARTS = [
  ['rising', 'rise'],
  ['flat', 'dim'],
  ['falling', 'fall'],
] as const;

/** How many of the stocks rose, stood still and fell on the day. */
export function BreadthBar({ stocks }: { stocks: readonly Stock[] }): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const breadth = useMemo(() => breadthOf(stocks), [stocks]);

  return (
    <View accessible style={styles.breadth}>
      <Row gap={2}>
        {PARTS.filter(([part]) => breadth[part] > 0).map(([part, tone]) => (
          <View key={part} style={[styles.share, { flex: breadth[part], backgroundColor: colors[tone] }]} />
        ))}
      </Row>
      <Row spread>
        {PARTS.map(([part, tone]) => (
          <Text key={part} variant="control" tone={tone}>
            {t(`market.${part}`, { count: formatNumber(breadth[part]) })}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  breadth: { gap: 6 },
  share: { minWidth: 3, height: 5, borderRadius: 3 },
});
