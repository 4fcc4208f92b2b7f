import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACE } from '@/constants/layout';
import { LanguageProvider, useText } from '@/contexts/LanguageContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const { t } = useText();
  return (
    <View role="alert" style={[styles.screen, { backgroundColor: useTheme().colors.background }]}>
      <EmptyState
        tone="attention"
        icon="warning-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

/** Takes the root layout's place when a screen throws, and so brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <LanguageProvider>
        <Apology retry={retry} />
      </LanguageProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center', padding: SPACE.gutter } });
