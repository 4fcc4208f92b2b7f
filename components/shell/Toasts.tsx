import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Notice } from '@/components/ui/Notice';
import { MAX_CONTENT_WIDTH, RADIUS } from '@/constants/layout';
import { useStyles, type Theme } from '@/contexts/ThemeContext';
import { useStorageWarnings } from '@/hooks/useStorageWarnings';

function ToastBody({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles(makeStyles);
  if (!text1) return null;
  const failed = type === 'error';
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice
        icon={failed ? 'alert-circle' : 'checkmark-circle'}
        tone={failed ? 'danger' : 'accent'}
        text={text1}
      />
    </View>
  );
}

const render = (params: ToastConfigParams<unknown>): ReactNode => <ToastBody {...params} />;
const CONFIG: ToastConfig = { success: render, error: render };

/** Where `Toast.show({ type: 'success' | 'error', text1 })` appears. Touches pass through it to what it covers. */
export function Toasts(): ReactNode {
  useStorageWarnings();
  return (
    <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 64} visibilityTime={2500} swipeable={false} />
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toast: {
      width: '92%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderRadius: RADIUS.track,
      backgroundColor: colors.card,
      boxShadow: `0 4px 16px ${colors.shadow}`,
      pointerEvents: 'none',
    },
  });
