import { useWindowDimensions } from 'react-native';

import { MAX_SYSTEM_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

/** The most that the app's and the system's text sizes scale any text. The app's never shrinks the smallest. */
export function useTextGrowth(): number {
  const systemScale = Math.min(useWindowDimensions().fontScale, MAX_SYSTEM_TEXT_SCALE);
  return Math.max(1, useTheme().textScale) * systemScale;
}
