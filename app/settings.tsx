import type { ReactNode } from 'react';

import { AboutCards } from '@/components/settings/AboutCards';
import { DataCard } from '@/components/settings/DataCard';
import { DisplayCards } from '@/components/settings/DisplayCards';
import { Page } from '@/components/shell/Page';
import { StackScreen } from '@/components/shell/StackScreen';
import { useText } from '@/contexts/LanguageContext';

export default function SettingsRoute(): ReactNode {
  const { t } = useText();
  return (
    <StackScreen title={t('shell.settings')}>
      <Page>
        <DisplayCards />
        <DataCard />
        <AboutCards />
      </Page>
    </StackScreen>
  );
}
