import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

export const SCREEN_OPTIONS = { headerShown: false };

/** Each screen hosts its own sheets, so a screen pushed from a sheet covers it and going back finds it open. */
export const ScreenHost = BottomSheetModalProvider;
