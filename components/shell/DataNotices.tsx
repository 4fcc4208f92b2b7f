import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useText } from '@/contexts/LanguageContext';
import { useRefresh } from '@/hooks/useRefresh';
import { useSnapshotState } from '@/hooks/useSnapshot';

const PROBLEM_NOTICES = {
  offline: { icon: 'cloud-offline-outline', text: 'data.offline' },
  unpublished: { icon: 'time-outline', text: 'data.delayed' },
  delayed: { icon: 'time-outline', text: 'data.delayed' },
  outdatedApp: { icon: 'arrow-up-circle-outline', text: 'data.outdatedApp' },
} as const;

/** The strips under a header: what is wrong with the data, if anything, and the offer of newer data. */
export function DataNotices({ alwaysDated }: { alwaysDated?: boolean }): ReactNode {
  const { t } = useText();
  const { held, problem, newerAvailable } = useSnapshotState();
  const { refresh, refreshing } = useRefresh();
  if (!held) return null;
  const { date } = held.header;
  const retry = { label: t('common.retry'), disabled: refreshing, onPress: () => refresh('pull') };

  return (
    <>
      {problem ? (
        <Notice
          strip
          tone="attention"
          icon={PROBLEM_NOTICES[problem].icon}
          text={t(PROBLEM_NOTICES[problem].text, { date })}
          action={problem === 'offline' && !newerAvailable ? retry : undefined}
        />
      ) : (
        alwaysDated && (
          <Notice strip tone="muted" icon="calendar-clear-outline" text={t('data.asOf', { date })} />
        )
      )}
      {newerAvailable && (
        <Notice
          strip
          tone="accent"
          icon="sparkles"
          text={t('data.newer')}
          action={{
            label: t(refreshing ? 'common.loading' : 'data.refresh'),
            disabled: refreshing,
            onPress: () => refresh('accepted'),
          }}
        />
      )}
    </>
  );
}
