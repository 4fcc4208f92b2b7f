import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useText } from '@/contexts/LanguageContext';
import { koreaDate, koreaTime } from '@/domain/calendar';
import { useRefresh } from '@/hooks/useRefresh';
import { useSnapshotState } from '@/hooks/useSnapshot';
import { formatNumber } from '@/utils/format';

import { Fact, Hint, SettingsCard } from './SettingsCard';

/** The snapshot's facts or, since no strip under the header says it then, why there is none. */
export function DataCard(): ReactNode {
  const { t } = useText();
  const header = useSnapshotState((state) => state.held?.header);
  const problem = useSnapshotState((state) => state.problem);
  const { refresh, refreshing } = useRefresh();
  return (
    <SettingsCard icon="calendar-clear-outline" title={t('settings.data')}>
      <Fact
        name={t('settings.data.date')}
        value={header ? t('settings.data.close', { date: header.date }) : t('settings.data.none')}
      />
      {header && (
        <>
          <Fact
            name={t('settings.data.published')}
            value={t('settings.data.koreaTime', {
              date: koreaDate(header.publishedAt),
              time: koreaTime(header.publishedAt),
            })}
          />
          <Fact
            name={t('settings.data.covers')}
            value={t('common.stocks', { count: formatNumber(header.stockCount) })}
          />
        </>
      )}
      {!header && problem && problem !== 'delayed' && (
        <Notice icon="alert-circle" tone="attention" text={t(`gate.${problem}.title`)} />
      )}
      <Hint text={t('settings.data.hint')} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t(refreshing ? 'common.loading' : 'settings.data.check')}
        disabled={refreshing}
        onPress={() => refresh('pull')}
      />
    </SettingsCard>
  );
}
