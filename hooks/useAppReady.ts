import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '@/constants/typography';
import { chartStudiesStore } from '@/services/chartStudies';
import { prefsStore } from '@/services/prefs';
import { savedScreensStore } from '@/services/savedScreens';
import { queryStore } from '@/services/searchQuery';
import { watchlistStore } from '@/services/watchlist';

/** Every stored state; no screen may change one before it has been read. */
const STORES = [prefsStore, queryStore, savedScreensStore, watchlistStore, chartStudiesStore];

/** True once the fonts and the user's stored data are loaded. A font that fails leaves the system's. */
export function useAppReady(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.medium]: require('@/assets/fonts/Pretendard-Medium.otf'),
    [FONTS.bold]: require('@/assets/fonts/Pretendard-Bold.otf'),
    [FONTS.heavy]: require('@/assets/fonts/Pretendard-ExtraBold.otf'),
    ...Ionicons.font,
  });
  const [storesLoaded, setStoresLoaded] = useState(false);

  useEffect(() => {
    void Promise.all(STORES.map((store) => store.loaded)).then(() => setStoresLoaded(true));
  }, []);

  return storesLoaded && (fontsLoaded || fontError !== null);
}
