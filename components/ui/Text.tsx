import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { TONES, type Tone } from '@/constants/palette';
import {
  MAX_SYSTEM_TEXT_SCALE,
  SMALLEST_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import { roundTo } from '@/utils/numbers';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'onAccent';
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactNode {
  const { variants, tones } = useStyles(makeStyles);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[variants[variant], tones[tone], style]}
      {...rest}
    />
  );
}

const makeStyles = ({ colors, textScale }: Theme) => ({
  variants: StyleSheet.create(
    Object.fromEntries(
      Object.entries(TEXT_VARIANTS).map(([name, figures]): [string, TextStyle] => [
        name,
        {
          ...figures,
          fontSize: Math.max(SMALLEST_FONT_SIZE, roundTo(figures.fontSize * textScale, 1)),
          lineHeight: Math.round(figures.lineHeight * textScale),
          fontVariant: ['tabular-nums'],
          includeFontPadding: false,
        },
      ]),
    ),
  ),
  tones: StyleSheet.create(
    Object.fromEntries([...TONES, 'onAccent' as const].map((tone) => [tone, { color: colors[tone] }])),
  ),
});
