import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppNavigator } from '@/components/shell/AppNavigator';
import { AppProviders } from '@/components/shell/AppProviders';
import { Splash } from '@/components/shell/Splash';
import { useAppReady } from '@/hooks/useAppReady';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const ready = useAppReady();

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return <AppProviders>{ready ? <AppNavigator /> : <Splash />}</AppProviders>;
}
