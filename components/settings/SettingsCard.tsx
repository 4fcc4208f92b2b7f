import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function SettingsCard({ icon, title, children }: Props): ReactNode {
  return (
    <Card variant="hero">
      <Row>
        <Icon name={icon} size={16} tone="accent" />
        <Text variant="heading" role="heading" aria-level={2} style={flex.fill}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

/** A named value inside a card. */
export function Fact({ name, value, hint }: { name: string; value: string; hint?: string }): ReactNode {
  return (
    <View accessible style={{ gap: 4 }}>
      <Row spread wrap>
        <Text tone="muted">{name}</Text>
        <Text variant="label">{value}</Text>
      </Row>
      {hint !== undefined && <Hint text={hint} />}
    </View>
  );
}

export function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" tone="dim">
      {text}
    </Text>
  );
}
