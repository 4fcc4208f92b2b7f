import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { Welcome } from '@/components/settings/Welcome';
import { useTheme } from '@/contexts/ThemeContext';

import { Toasts } from './Toasts';

/** Each screen hosts its own sheets, so a screen pushed from a sheet covers it and going back finds it open. */
const withSheets = ({ children }: { children: ReactNode }): ReactElement => (
  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
);

export function AppNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const navigatorTheme = useMemo(() => {
    const { accent: primary, background, card, text, border } = colors;
    return {
      ...DarkTheme,
      dark: scheme === 'dark',
      colors: { ...DarkTheme.colors, primary, background, card, text, border },
    };
  }, [scheme, colors]);

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ThemeProvider value={navigatorTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }} screenLayout={withSheets} />
      <Welcome />
      <Toasts />
    </ThemeProvider>
  );
}
