import { useStore } from 'zustand';

import type { SavedScreen } from '@/domain/search';
import { savedScreensStore } from '@/services/savedScreens';

export { changeScreen, deleteScreen, saveScreen } from '@/services/savedScreens';

export function useSavedScreens(): SavedScreen[] {
  return useStore(savedScreensStore, (saved) => saved.screens);
}
