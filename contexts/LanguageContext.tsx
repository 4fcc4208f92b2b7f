import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { translator, type Translate } from '@/locales/translate';
import type { Language } from '@/locales/types';
import { prefsStore } from '@/services/prefs';

interface Wording {
  language: Language;
  t: Translate;
}

const LanguageContext = createContext<Wording | null>(null);

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useStore(prefsStore, (prefs) => prefs.language);
  const ofDevice = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'ko' || code === 'en');
  const language = choice === 'system' ? (ofDevice ?? 'en') : choice;
  const wording = useMemo(() => ({ language, t: translator(language) }), [language]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <LanguageContext value={wording}>{children}</LanguageContext>;
}

export function useText(): Wording {
  const wording = use(LanguageContext);
  if (!wording) throw new Error('useText needs a LanguageProvider');
  return wording;
}
