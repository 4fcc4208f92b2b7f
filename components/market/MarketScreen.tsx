import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/shell/Page';
import { NoOverview } from '@/components/shell/SnapshotGate';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { MARKETS, type IndexSeries } from '@/domain/market';
import { useOverview } from '@/hooks/useSnapshot';

import { IndexCard } from './IndexCard';
import { DEFAULT_PERIOD, PeriodChoice } from './PeriodChoice';
import { SectorList } from './SectorList';

function AboveSectors({ indices }: { indices: IndexSeries[] }): ReactNode {
  const { t } = useText();
  const [months, setMonths] = useState(DEFAULT_PERIOD);

  return (
    <View style={styles.cards}>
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
    </View>
  );
}

export function MarketScreen(): ReactNode {
  const overview = useOverview().data;
  return overview ? (
    <SectorList sectors={overview.sectors} header={<AboveSectors indices={overview.indices} />} />
  ) : (
    <Page>
      <NoOverview />
    </Page>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.betweenCards, marginBottom: SPACE.betweenCards } });
