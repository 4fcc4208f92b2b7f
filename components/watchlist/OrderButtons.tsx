import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { clamp } from '@/utils/numbers';

const STEPS = {
  column: ['top', 'up', 'down', 'bottom'],
  row: ['first', 'earlier', 'later', 'last'],
} as const;

interface Props {
  /** How the things being ordered are laid out. */
  along: keyof typeof STEPS;
  position: number;
  count: number;
  onPlace: (position: number) => void;
}

/** Reordering without a drag. */
export function OrderButtons({ along, position, count, onPlace }: Props): ReactNode {
  const { t } = useText();
  if (count < 2) return null;
  const targets = [0, position - 1, position + 1, count].map((target) => clamp(target, 0, count - 1));

  return (
    <View style={styles.section}>
      <Text variant="kicker" tone="muted" aria-live="polite">
        {t('watch.order', { position: position + 1, count })}
      </Text>
      <Row gap={6}>
        {STEPS[along].map((step, at) => (
          <Button
            key={step}
            variant="neutral"
            label={t(`watch.step.${step}`)}
            disabled={targets[at] === position}
            style={styles.button}
            onPress={() => onPlace(targets[at])}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, marginVertical: 8 },
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 2 },
});
