import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page } from '@/components/shell/Page';
import { OverviewGate, SnapshotGate } from '@/components/shell/SnapshotGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useText } from '@/contexts/LanguageContext';
import { useSectorName } from '@/hooks/useSectorName';
import { useOverview, useHasSnapshot } from '@/hooks/useSnapshot';

import { SectorStocks } from './SectorStocks';

/** Waits for the data, or says why it has not come, and only then says that the sector is not in it. */
function UnknownSector(): ReactNode {
  const { t } = useText();
  const toMarket = { label: t('market.allSectors'), onPress: () => router.dismissTo('/market') };
  return (
    <StackScreen title={t('market.sector')}>
      <SnapshotGate>
        <Page>
          <OverviewGate>
            {() => <EmptyState icon="compass-outline" title={t('market.noSector')} action={toMarket} />}
          </OverviewGate>
        </Page>
      </SnapshotGate>
    </StackScreen>
  );
}

function SectorOfSnapshot({ id }: { id: string }): ReactNode {
  const nameOf = useSectorName();
  const overview = useOverview().data;
  const sector = overview?.sectors.find((candidate) => candidate.id === id);
  const trend = overview?.sectorTrends.find(({ sectorId }) => sectorId === id);
  if (!sector) return <UnknownSector />;
  return (
    <StackScreen title={nameOf(sector)}>
      <SectorStocks sector={sector} trend={trend?.points ?? []} />
    </StackScreen>
  );
}

export function SectorScreen({ id }: { id: string }): ReactNode {
  return useHasSnapshot() ? <SectorOfSnapshot id={id} /> : <UnknownSector />;
}
