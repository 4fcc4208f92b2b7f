import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, TAB_BAR } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, useTheme, type Theme } from '@/contexts/ThemeContext';

const TABS = [
  { route: 'index', icon: 'funnel', label: 'tab.search' },
  { route: 'market', icon: 'stats-chart', label: 'tab.market' },
  { route: 'watchlist', icon: 'star', label: 'tab.watchlist' },
] as const;

/** The glass bar that floats over the foot of each tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useText();
  const { scheme } = useTheme();
  const styles = useStyles(makeStyles);

  function open(route: string): void {
    if (Platform.OS !== 'web') void selectionAsync();
    navigation.navigate(route);
  }

  return (
    <View style={[styles.dock, { bottom: insets.bottom + TAB_BAR.bottom }]}>
      <View style={styles.bar}>
        <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ route, icon, label }) => {
            const selected = state.routes[state.index].name === route;
            const tone = selected ? 'accent' : 'muted';
            return (
              <Touchable
                key={route}
                role="tab"
                aria-selected={selected}
                style={styles.tab}
                onPress={() => open(route)}
              >
                <Icon name={icon} size={21} tone={tone} />
                <Text variant="badge" tone={tone}>
                  {t(label)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      left: TAB_BAR.side,
      right: TAB_BAR.side,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      height: TAB_BAR.height,
      overflow: 'hidden',
      borderRadius: RADIUS.bar,
      borderWidth: 1,
      borderColor: colors.glassBorder,
      boxShadow: `0 3px 13px ${colors.shadow}`,
    },
    tabs: { flex: 1, flexDirection: 'row', backgroundColor: colors.glass },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  });
