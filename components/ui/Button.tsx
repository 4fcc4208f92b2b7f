import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'text',
  destructive: 'danger',
} as const;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_TONES;
}

export function Button({ label, icon, variant = 'primary', style, ...rest }: Props): ReactNode {
  const styles = useStyles(makeStyles);
  const tone = LABEL_TONES[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...rest}>
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 16,
      paddingVertical: 10,
      borderRadius: RADIUS.track,
      borderWidth: 1,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    secondary: tint(colors.accent),
    neutral: { backgroundColor: colors.card, borderColor: colors.borderStrong },
    destructive: tint(colors.danger),
  });
