import { useStore } from 'zustand';

import { prefsStore, type Prefs } from '@/services/prefs';

export { changePrefs, type Prefs } from '@/services/prefs';

export function usePref<Name extends keyof Prefs>(name: Name): Prefs[Name] {
  return useStore(prefsStore, (prefs) => prefs[name]);
}
