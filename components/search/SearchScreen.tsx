import type { ReactNode } from 'react';

import { ScreenStrip } from '@/components/saved/ScreenStrip';
import { Page } from '@/components/shell/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';

import { ConditionsCard } from './ConditionsCard';
import { Filters } from './Filters';
import { ScopeChoices } from './ScopeChoices';
import { SearchActions } from './SearchActions';
import { SignalChoices } from './SignalChoices';

export function SearchScreen(): ReactNode {
  const { t } = useText();
  return (
    <>
      <Page contentContainerStyle={{ paddingBottom: SPACE.betweenCards }}>
        <ScreenStrip />
        <SectionHeading title={t('search.conditions')} />
        <ConditionsCard />
        <SignalChoices />
        <SectionHeading title={t('search.scope')} />
        <ScopeChoices />
        <Filters />
      </Page>
      <SearchActions />
    </>
  );
}
