import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/layout';
import { useStyles, type Theme } from '@/contexts/ThemeContext';

/** The ruled bar at the top of every screen, clear of the status bar. */
export function HeaderBar({ branded, children }: { branded?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles(makeStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.row, branded && styles.branded]}>{children}</View>
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.border },
    row: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: 6 },
    branded: { minHeight: 62, paddingLeft: SPACE.gutter },
  });
