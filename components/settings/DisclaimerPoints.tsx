import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';

const POINTS = [
  ['information', 'information-circle-outline'],
  ['mechanical', 'hardware-chip-outline'],
  ['delayed', 'time-outline'],
  ['responsibility', 'person-outline'],
] as const;

export function DisclaimerPoints(): ReactNode {
  const { t } = useText();
  return POINTS.map(([point, icon]) => (
    <Row key={point} accessible gap={10} style={styles.point}>
      <Icon name={icon} size={19} />
      <View style={[flex.fill, styles.words]}>
        <Text variant="label">{t(`disclaimer.${point}`)}</Text>
        <Text variant="secondary" tone="muted">
          {t(`disclaimer.${point}.detail`)}
        </Text>
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' }, words: { gap: 2 } });
