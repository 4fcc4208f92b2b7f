import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { tint, type Tone } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props {
  icon: IconName;
  tone: Tone;
  text: string;
  action?: Action;
  /** Runs from edge to edge under a header. */
  strip?: boolean;
}

export function Notice({ icon, tone, text, action, strip }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.notice, strip ? styles.strip : styles.inline, tint(colors[tone])]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="control" tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable style={styles.action} disabled={action.disabled} onPress={action.onPress}>
          <Text variant="control" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  strip: { paddingHorizontal: 16, borderBottomWidth: 1 },
  inline: { paddingHorizontal: 12, borderWidth: 1, borderRadius: RADIUS.track },
  text: { flex: 1, paddingVertical: 8 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
