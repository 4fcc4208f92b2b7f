import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE, TAB_BAR } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useRefresh } from '@/hooks/useRefresh';

/** The height at the foot of the screen that the home bar and, on a tab, the floating tab bar cover. */
export function useCoveredFoot(): number {
  const onTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (onTab ? TAB_BAR.height + TAB_BAR.bottom : 0);
}

/** The padding of a screen's scrolling content; lists use it as their `contentContainerStyle`. */
export function usePagePadding(): { paddingTop: number; paddingHorizontal: number; paddingBottom: number } {
  const { width } = useWindowDimensions();
  return {
    paddingTop: SPACE.betweenCards,
    paddingHorizontal: Math.max(SPACE.gutter, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: useCoveredFoot() + SPACE.betweenSections,
  };
}

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { refresh, refreshing } = useRefresh();
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => refresh('pull')}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** A screen's scrolling column of cards. */
export function Page({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[usePagePadding(), { gap: SPACE.betweenCards }, contentContainerStyle]}
      {...rest}
    />
  );
}
