import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** `attention` when something went wrong, as opposed to there being nothing to show. */
  tone?: 'accent' | 'attention';
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={[styles.tile, tint(colors[tone])]}>
        <Icon name={icon} size={26} tone={tone} />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28, gap: 8 },
  tile: {
    width: 56,
    height: 56,
    marginBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: 8, minWidth: 160 },
});
