import type { ReactNode } from 'react';

import { SignalDiagram } from '@/components/diagrams/SignalDiagram';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DIRECTION_TONES } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { SIGNAL_CATALOGUE, type SignalKey } from '@/domain/signals';
import { useRule } from '@/hooks/useSignalText';

export function SignalHero({ type }: { type: SignalKey }): ReactNode {
  const { t } = useText();
  const { category, lean } = SIGNAL_CATALOGUE[type];
  const { reading } = useRule(type);
  return (
    <Card variant="hero">
      <Row wrap spread>
        <Text variant="display" role="heading" aria-level={2}>
          {t(`signal.${type}`)}
        </Text>
        <Row gap={6}>
          <Badge label={t(`category.${category}`)} />
          <Badge label={t(`direction.${lean}`)} tone={DIRECTION_TONES[lean]} />
        </Row>
      </Row>
      <Card variant="inset">
        <SignalDiagram type={type} size="full" />
      </Card>
      <Text tone="muted">{reading}</Text>
    </Card>
  );
}
