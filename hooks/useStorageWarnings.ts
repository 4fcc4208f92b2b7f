import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { useText } from '@/contexts/LanguageContext';
import { useStorageTrouble } from '@/services/storage/guardedStorage';

const WARNING_MS = 8000;

/** Tells the user when their data could not be read or saved. */
export function useStorageWarnings(): void {
  const { t } = useText();
  const { trouble } = useStorageTrouble();

  useEffect(() => {
    if (!trouble) return;
    Toast.show({ type: 'error', text1: t(`storage.${trouble}`), visibilityTime: WARNING_MS });
    useStorageTrouble.setState({ trouble: null });
  }, [trouble, t]);
}
