import type { ReactNode } from 'react';

import { Page } from '@/components/shell/Page';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useText } from '@/contexts/LanguageContext';
import { hasStatus, type SignalKey } from '@/domain/signals';
import { useHasSnapshot } from '@/hooks/useSnapshot';

import { FindStocksBar } from './FindStocksBar';
import { QualityCard } from './QualityCard';
import { RuleCard } from './RuleCard';
import { SignalHero } from './SignalHero';
import { StagesCard } from './StagesCard';
import { TrackRecordSection } from './TrackRecordSection';

/** Only the track record and the way to the stocks need a snapshot. */
export function Explanation({ type }: { type: SignalKey }): ReactNode {
  const { t } = useText();
  const hasData = useHasSnapshot();
  return (
    <>
      <Page tabIndex={0}>
        <SignalHero type={type} />
        <SectionHeading title={t('explain.rule')} />
        <RuleCard type={type} />
        <SectionHeading title={t('stage.title')} />
        <StagesCard type={type} />
        <SectionHeading title={t('record.title')} />
        <TrackRecordSection type={type} />
        {hasStatus(type) && (
          <>
            <SectionHeading title={t('marking.title')} />
            <QualityCard />
          </>
        )}
      </Page>
      {hasData && <FindStocksBar type={type} />}
    </>
  );
}
