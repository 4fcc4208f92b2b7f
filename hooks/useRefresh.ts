import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { useText } from '@/contexts/LanguageContext';
import { refreshSnapshot, useSnapshotState } from '@/services/snapshot/refresh';

interface Refresh {
  refresh: (trigger: 'pull' | 'accepted') => Promise<void>;
  refreshing: boolean;
}

/** A check that the user asked for, answered with a toast where no banner tells the outcome. */
export function useRefresh(): Refresh {
  const { t } = useText();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(trigger: 'pull' | 'accepted'): Promise<void> {
    const before = useSnapshotState.getState().held;
    setRefreshing(true);
    await refreshSnapshot(trigger);
    setRefreshing(false);
    const { held, problem, newerAvailable } = useSnapshotState.getState();
    if (!before || !held) return;
    if (held !== before) Toast.show({ text1: t('data.updated', { date: held.header.date }) });
    else if (problem === 'offline') Toast.show({ type: 'error', text1: t('gate.offline.title') });
    else if (!problem && !newerAvailable) Toast.show({ text1: t('data.current') });
  }

  return { refresh, refreshing };
}
