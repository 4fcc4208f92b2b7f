import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/**
 * Under any other presentation, a browser takes the covered screen out of the layout. Its lists and sheets then
 * measure nothing, and lose the user's place.
 */
export const SCREEN_OPTIONS = { headerShown: false, presentation: 'transparentModal' } as const;

/** Hides a covered screen from the eye and the keyboard, and leaves it its size. */
export function ScreenHost({ children }: PropsWithChildren): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  const style = { flex: 1, backgroundColor: useTheme().colors.background, contentVisibility } as ViewStyle;
  return (
    <View style={style}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </View>
  );
}
