import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Logo } from './Logo';

/** The native splash's twin, for browsers. It has no words, as the fonts are still loading. */
export function Splash(): ReactNode {
  return (
    <View style={[styles.splash, { backgroundColor: useTheme().colors.background }]}>
      <Logo size={112} />
    </View>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
