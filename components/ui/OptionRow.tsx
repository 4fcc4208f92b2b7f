import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { flex } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
} as const satisfies Record<string, IconName[]>;

interface Props {
  role: keyof typeof MARKS;
  label: string;
  detail?: ReactNode;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Drawn between the mark and the label. */
  picture?: ReactNode;
  /** A control of its own at the row's end. */
  accessory?: ReactNode;
}

/** One choice in a sheet. */
export function OptionRow({ role, label, detail, checked, picture, accessory, ...rest }: Props): ReactNode {
  const styles = useStyles(makeStyles);
  return (
    <View style={[styles.row, checked && styles.checked]}>
      <Touchable role={role} aria-checked={checked} style={styles.choice} {...rest}>
        <Icon name={MARKS[role][Number(checked)]} size={20} tone={checked ? 'accent' : 'dim'} />
        {picture}
        <View style={flex.fill}>
          <Text variant="label">{label}</Text>
          {detail !== undefined && (
            <Text variant="secondary" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      {accessory ?? <View style={styles.end} />}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.track,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    checked: tint(colors.accent),
    choice: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 48,
      paddingLeft: 12,
      paddingVertical: 8,
    },
    end: { width: 12 },
  });
