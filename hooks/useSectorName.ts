import { useCallback } from 'react';

import { useText } from '@/contexts/LanguageContext';
import type { Sector } from '@/domain/market';
import { SECTOR_NAMES } from '@/locales/en/sectors';

/** Names a sector in the user's language. One that the exchange has since added keeps its Korean name. */
export function useSectorName(): (sector: Sector) => string {
  const { language } = useText();
  return useCallback(({ name }) => (language === 'en' && SECTOR_NAMES.get(name)) || name, [language]);
}
