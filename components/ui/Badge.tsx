import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { tint, type Tone } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  testID?: string;
}

/** A small tinted label that cannot be tapped. */
export const Badge = memo(function Badge({ label, tone = 'muted', testID }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.badge, tint(colors[tone])]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
  },
});
