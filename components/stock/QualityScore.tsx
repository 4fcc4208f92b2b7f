import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { tint, type Tone } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { QUALITY_PARTS, type QualityParts } from '@/domain/signals';

export function QualityScore({
  score,
  parts,
  tone,
}: {
  score: number;
  parts: QualityParts;
  tone: Tone;
}): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const spoken = (name: string, mark: number): string =>
    t('chart.outOf100', { name, score: Math.round(mark) });
  return (
    <Row gap={12} testID="quality">
      <View
        accessible
        role="img"
        aria-label={spoken(t('chart.quality'), score)}
        style={[styles.tile, tint(colors[tone])]}
      >
        <Text variant="display" tone={tone}>
          {score}
        </Text>
        <Text variant="badge" tone={tone}>
          {t('chart.quality')}
        </Text>
      </View>
      <Row wrap gap={12} style={flex.fill}>
        {QUALITY_PARTS.map((part) => (
          <View
            key={part}
            accessible
            role="img"
            aria-label={spoken(t(`chart.quality.${part}`), parts[part])}
            style={styles.part}
          >
            <Row spread gap={2}>
              <Text variant="caption" tone="muted" style={flex.shrink}>
                {t(`chart.quality.${part}`)}
              </Text>
              <Text variant="badge">{Math.round(parts[part])}</Text>
            </Row>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
              <View style={[styles.bar, { width: `${parts[part]}%`, backgroundColor: colors[tone] }]} />
            </View>
          </View>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 64,
    minHeight: 64,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  part: { flexGrow: 1, flexBasis: '40%', gap: 3 },
  bar: { height: 4, borderRadius: 2 },
});
