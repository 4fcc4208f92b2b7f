import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

interface Props extends ViewProps {
  /** `bare` has no padding, and `flush` also clips what reaches its edges; `summary` is tinted; `inset` lies in a card. */
  variant?: 'plain' | 'hero' | 'bare' | 'flush' | 'summary' | 'inset';
}

export function Card({ variant = 'plain', style, ...rest }: Props): ReactNode {
  const styles = useStyles(makeStyles);
  return <View style={[styles.card, styles[variant], style]} {...rest} />;
}

/** The line between two parts of a card. */
export function Divider(): ReactNode {
  return <View style={useStyles(makeStyles).divider} />;
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    plain: { padding: SPACE.cardPadding, gap: 10 },
    hero: { padding: SPACE.heroPadding, gap: 12, borderRadius: RADIUS.hero },
    inset: { backgroundColor: colors.inset, borderRadius: RADIUS.track },
    bare: {},
    flush: { overflow: 'hidden' },
    summary: {
      padding: SPACE.cardPadding,
      gap: 10,
      borderRadius: RADIUS.hero,
      borderWidth: 2,
      borderColor: tint(colors.accent).borderColor,
    },
    divider: { height: 1, backgroundColor: colors.border },
  });
