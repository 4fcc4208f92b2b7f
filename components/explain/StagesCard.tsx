import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { DiagramTile } from '@/components/diagrams/DiagramTile';
import { PATTERN_STAGES } from '@/components/diagrams/drawings';
import { Card, Divider } from '@/components/ui/Card';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { hasStatus, SIGNAL_CATALOGUE, type SignalKey } from '@/domain/signals';

const TONES = { forming: 'attention', completed: 'accent', failed: 'text' } as const;

/** Forming, completed and failed, each with this pattern's own picture. */
export function StagesCard({ type }: { type: SignalKey }): ReactNode {
  const { t } = useText();
  if (!hasStatus(type)) {
    return (
      <Card>
        <Text>{t('stage.always')}</Text>
      </Card>
    );
  }

  const { lean } = SIGNAL_CATALOGUE[type];
  const meanings = {
    forming: t(lean === 'either' ? 'stage.forming.either' : 'stage.forming'),
    completed: t(`stage.completed.${lean}`),
    failed: t('stage.failed'),
  };
  return (
    <Card>
      {PATTERN_STAGES.map((stage, at) => (
        <Fragment key={stage}>
          {at > 0 && <Divider />}
          <Row accessible gap={12}>
            <DiagramTile type={type} stage={stage} />
            <View style={flex.fill}>
              <Text variant="label" tone={TONES[stage]}>
                {t(`status.${stage}`)}
              </Text>
              <Text variant="secondary" tone="muted">
                {meanings[stage]}
              </Text>
            </View>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
