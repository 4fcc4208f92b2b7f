import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useText } from '@/contexts/LanguageContext';
import { useRefresh } from '@/hooks/useRefresh';
import { useOverview, useSnapshotState } from '@/hooks/useSnapshot';

import { Briefing } from './Briefing';

function Pending({ failure }: { failure?: string }): ReactNode {
  const { t } = useText();
  const { refresh, refreshing } = useRefresh();
  if (failure === undefined) return <Skeleton rows={1} />;
  const retry = { label: t('common.retry'), disabled: refreshing, onPress: () => refresh('pull') };
  return <Notice icon="alert-circle-outline" tone="attention" text={failure} action={retry} />;
}

function OfSnapshot(): ReactNode {
  const { t } = useText();
  const { data, isError } = useOverview();
  if (data) return <Briefing changes={data.changes} />;
  return <Pending failure={isError ? t('briefing.unavailable') : undefined} />;
}

/** The briefing, or one line on why there is none: missing market data never hides the user's own groups. */
export function BriefingSlot(): ReactNode {
  const { t } = useText();
  const { held, problem } = useSnapshotState();
  if (held) return <OfSnapshot />;
  return <Pending failure={problem && problem !== 'delayed' ? t(`gate.${problem}.title`) : undefined} />;
}
