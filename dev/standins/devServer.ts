import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server that this bundle came from. */
export const devServer = new URL(
  Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
);
