import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AdsProvider } from '@/contexts/AdsContext';
import { DataProvider } from '@/contexts/DataContext';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { ThemeProvider } from '@/contexts/ThemeContext';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <LanguageProvider>
          <DataProvider>
            <AdsProvider>{children}</AdsProvider>
          </DataProvider>
        </LanguageProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
