import { useState, type ReactNode } from 'react';

import { Page } from '@/components/shell/Page';
import { OverviewGate } from '@/components/shell/SnapshotGate';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { MARKETS } from '@/domain/market';

import { IndexCard } from './IndexCard';
import { DEFAULT_PERIOD, PeriodChoice } from './PeriodChoice';
import { SectorList } from './SectorList';

export function MarketScreen(): ReactNode {
  const { t } = useText();
  const [months, setMonths] = useState(DEFAULT_PERIOD);

  return (
    <Page>
      <OverviewGate>
        {({ indices, sectors }) => (
          <>
            <PeriodChoice value={months} onChange={setMonths} />
            {MARKETS.map((market) => (
              <IndexCard
                key={market}
                market={market}
                points={indices.find((series) => series.market === market)?.points ?? []}
                months={months}
              />
            ))}
            <SectionHeading title={t('market.sectors')}>
              <Text variant="secondary" tone="dim">
                {t('market.byChange')}
              </Text>
            </SectionHeading>
            <SectorList sectors={sectors} />
          </>
        )}
      </OverviewGate>
    </Page>
  );
}
