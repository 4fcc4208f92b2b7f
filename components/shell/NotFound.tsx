import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useText } from '@/contexts/LanguageContext';

import { Page } from './Page';
import { StackScreen } from './StackScreen';

/** Where a link that leads nowhere ends. */
export function NotFound(): ReactNode {
  const { t } = useText();
  return (
    <StackScreen title={t('app.name')}>
      <Page>
        <EmptyState
          icon="compass-outline"
          title={t('lost.title')}
          action={{ label: t('lost.home'), onPress: () => router.dismissTo('/') }}
        />
      </Page>
    </StackScreen>
  );
}
