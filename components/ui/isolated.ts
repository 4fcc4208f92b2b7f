import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** Fills its parent. A browser then lays out changes inside it without laying out the page around it. */
export const { isolated } = StyleSheet.create<{ isolated: ViewStyle }>({
  isolated: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    ...(Platform.OS === 'web' && ({ contain: 'size layout' } as ViewStyle)),
  },
});
