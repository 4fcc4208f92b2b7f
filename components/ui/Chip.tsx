import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { flex } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  trailingIcon?: IconName;
}

/** A chip is drawn 36 high inside a full touch target, so wrapped rows of chips need no row gap. */
export function Chip({ label, selected, icon, iconOnly, trailingIcon, style, ...rest }: Props): ReactNode {
  const styles = useStyles(makeStyles);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable aria-label={iconOnly ? label : undefined} style={[styles.target, style]} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={iconOnly ? 18 : 14} tone={tone} />}
        {!iconOnly && (
          <Text variant="control" tone={tone} numberOfLines={1} style={flex.shrink}>
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles(makeStyles).row}>{children}</View>;
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      minHeight: 36,
      paddingHorizontal: 11,
      borderRadius: RADIUS.chip,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.track,
    },
    selected: tint(colors.accent),
  });
