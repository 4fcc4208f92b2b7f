import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}

/** One figure inside a card. */
export function StatTile({ label, value, note, tone }: Props): ReactNode {
  return (
    <View accessible style={useStyles(makeStyles).tile}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="control" tone={tone}>
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="dim">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Tiles of equal width and height, side by side. */
export function StatTiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles(makeStyles).tiles}>{children}</View>;
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', gap: 6 },
    tile: {
      flex: 1,
      gap: 2,
      padding: 8,
      borderRadius: RADIUS.track,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
  });
