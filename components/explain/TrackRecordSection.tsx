import type { ReactNode } from 'react';

import { OverviewGate } from '@/components/shell/SnapshotGate';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { directionsOf, hasStatus, type SignalKey } from '@/domain/signals';
import { useHasSnapshot } from '@/hooks/useSnapshot';

import { RecordCard } from './RecordCard';

export function TrackRecordSection({ type }: { type: SignalKey }): ReactNode {
  const { t } = useText();
  const hasData = useHasSnapshot();
  if (!hasData) {
    return (
      <Card>
        <Text tone="muted">{t('record.noData')}</Text>
      </Card>
    );
  }
  return (
    <OverviewGate>
      {({ trackRecord: { from, to, records } }) => (
        <>
          {directionsOf(type).map((direction) => {
            const record = records.find((each) => each.type === type && each.direction === direction);
            return <RecordCard key={direction} record={record ?? { type, direction, horizons: [] }} />;
          })}
          <Text variant="secondary" tone="dim">
            {t('record.period', { from, to })}{' '}
            {t(hasStatus(type) ? 'record.method.pattern' : 'record.method')}
          </Text>
          <Text variant="secondary" tone="dim">
            {t('record.disclaimer')}
          </Text>
        </>
      )}
    </OverviewGate>
  );
}
