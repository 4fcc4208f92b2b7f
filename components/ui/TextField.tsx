import type { ComponentType, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { FONTS, MAX_SYSTEM_TEXT_SCALE } from '@/constants/typography';
import { useStyles, useTheme, type Theme } from '@/contexts/ThemeContext';

import { SheetInput } from './SheetInput';

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
  inSheet?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, invalid, inSheet, style, ...rest }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles(makeStyles);
  const Input: ComponentType<TextInputProps> = inSheet ? SheetInput : TextInput;
  return (
    <Input
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_SYSTEM_TEXT_SCALE}
      placeholderTextColor={colors.dim}
      selectionColor={colors.accent}
      style={[styles.input, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    input: {
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 12,
      borderRadius: RADIUS.track,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      outlineColor: colors.accent,
      backgroundColor: colors.track,
      color: colors.text,
      fontFamily: FONTS.medium,
      // Safari zooms in on an input with smaller text.
      fontSize: 16,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  });
