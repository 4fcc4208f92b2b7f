import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DIRECTION_TONES } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import type { Signal } from '@/domain/signals';

export function SignalName({ signal: { type, direction } }: { signal: Signal }): ReactNode {
  const { t } = useText();
  return (
    <Row gap={4} style={flex.shrink}>
      <Icon
        name={direction === 'bull' ? 'caret-up' : 'caret-down'}
        size={14}
        tone={DIRECTION_TONES[direction]}
      />
      <Text variant="label" numberOfLines={2} style={flex.shrink}>
        {t(`signal.${type}`)}
      </Text>
    </Row>
  );
}
