import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { readCache } from '@/services/snapshot/reads';
import { openSnapshot, refreshSnapshot } from '@/services/snapshot/refresh';

/** Opens the snapshot at launch and checks for a newer one on each return to the foreground. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    void openSnapshot();
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshSnapshot('foreground');
    });
    return () => listener.remove();
  }, []);

  return <QueryClientProvider client={readCache}>{children}</QueryClientProvider>;
}
