import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';

export const CAPTION_PADDING = 3;

/** Words over a drawing, on a ground that fades whatever runs under them. */
export function Caption({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const backgroundColor = `${useTheme().colors.card}D9`;
  return (
    <Text variant="caption" numberOfLines={1} style={[styles.caption, { color, backgroundColor }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: CAPTION_PADDING, borderRadius: 4 } });
