import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useText } from '@/contexts/LanguageContext';
import type { Overview } from '@/domain/snapshot';
import { useRefresh } from '@/hooks/useRefresh';
import { useHasSnapshot, useOverview, useSnapshotState } from '@/hooks/useSnapshot';

import { Page } from './Page';

const ICONS = {
  offline: 'cloud-offline-outline',
  unpublished: 'hourglass-outline',
  outdatedApp: 'arrow-up-circle-outline',
} as const;

function NoData({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const { t } = useText();
  const { refresh, refreshing } = useRefresh();
  if (refreshing) return <Skeleton />;
  return (
    <EmptyState
      tone="attention"
      icon={ICONS[reason]}
      title={t(`gate.${reason}.title`)}
      message={t(`gate.${reason}.message`)}
      action={{ label: t('common.retry'), onPress: () => refresh('pull') }}
    />
  );
}

/** Shows its children once there is a snapshot, so that having no data never looks like having no matches. */
export function SnapshotGate({ children }: { children: ReactNode }): ReactNode {
  const ready = useHasSnapshot();
  const problem = useSnapshotState((state) => state.problem);
  if (ready) return children;
  return <Page>{problem && problem !== 'delayed' ? <NoData reason={problem} /> : <Skeleton />}</Page>;
}

/** Stands in for the overview pack, which on a first launch arrives after search is ready. */
export function NoOverview(): ReactNode {
  return useOverview().isError ? <NoData reason="offline" /> : <Skeleton rows={2} />;
}

export function OverviewGate({ children }: { children: (overview: Overview) => ReactNode }): ReactNode {
  const { data } = useOverview();
  return data ? children(data) : <NoOverview />;
}
