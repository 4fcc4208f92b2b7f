import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

import { useLabelSize } from './labelSize';

interface Props {
  label: ReactNode;
  width: number;
  tone: Tone;
  outlined?: boolean;
}

/** A marked value on an axis. */
export function AxisTag({ label, width, tone, outlined }: Props): ReactNode {
  const { colors } = useTheme();
  const { height } = useLabelSize();
  const paint = { borderColor: colors[tone], backgroundColor: colors[outlined ? 'card' : tone] };
  return (
    <View style={[styles.tag, { width, height }, paint]}>
      <Text variant={outlined ? 'caption' : 'badge'} tone={outlined ? tone : 'onAccent'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'center', justifyContent: 'center', borderRadius: 4, borderWidth: 1 },
});
