import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useText } from '@/contexts/LanguageContext';
import type { ChartData } from '@/domain/snapshot';

import { ChartSkeleton } from './ChartSkeleton';

/** What stands in for a chart that is loading, could not be loaded or has no candles. */
export function ChartFallback({ read }: { read: UseQueryResult<ChartData> }): ReactNode {
  const { t } = useText();
  if (read.data) {
    return (
      <EmptyState
        icon="pause-circle-outline"
        title={t('chart.noCandles.title')}
        message={t('chart.noCandles.message')}
      />
    );
  }
  if (!read.isError || read.isFetching) return <ChartSkeleton />;
  return (
    <EmptyState
      tone="attention"
      icon="cloud-offline-outline"
      title={t('chart.offline.title')}
      message={t('chart.offline.message')}
      action={{ label: t('common.retry'), onPress: () => void read.refetch() }}
    />
  );
}
