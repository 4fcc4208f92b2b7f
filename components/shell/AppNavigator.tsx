import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { Welcome } from '@/components/settings/Welcome';
import { useTheme } from '@/contexts/ThemeContext';

import { SCREEN_OPTIONS, ScreenHost } from './ScreenHost';
import { Toasts } from './Toasts';

const hosted = ({ children }: { children: ReactNode }): ReactElement => <ScreenHost>{children}</ScreenHost>;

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
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={hosted} />
      <Welcome />
      <Toasts />
    </ThemeProvider>
  );
}
