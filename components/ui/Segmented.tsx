import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedProps<Value> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>): ReactNode {
  const { label, options, value, labelOf, onChange } = props;
  const styles = useStyles(makeStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.target}
          onPress={() => onChange(option)}
        >
          <View style={[styles.segment, option === value && styles.chosen]}>
            <Text variant="control" tone={option === value ? 'onAccent' : 'muted'} numberOfLines={1}>
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 2,
      borderRadius: RADIUS.track,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.track,
    },
    target: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: 4, paddingHorizontal: 2 },
    segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
    chosen: { backgroundColor: colors.accent },
  });
