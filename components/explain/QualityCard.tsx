import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { QUALITY_PARTS, QUALITY_WEIGHTS } from '@/domain/signals';
import { formatNumber } from '@/utils/format';

/** How a chart pattern's quality is marked. */
export function QualityCard(): ReactNode {
  const { t } = useText();
  return (
    <Card>
      <Text>{t('marking.lead')}</Text>
      <Divider />
      {QUALITY_PARTS.map((part) => (
        <Row key={part} accessible gap={12}>
          <View style={flex.fill}>
            <Text variant="label">{t(`chart.quality.${part}`)}</Text>
            <Text variant="secondary" tone="muted">
              {t(`marking.${part}`)}
            </Text>
          </View>
          <Badge
            tone="accent"
            label={t('marking.points', { points: formatNumber(100 * QUALITY_WEIGHTS[part]) })}
          />
        </Row>
      ))}
    </Card>
  );
}
