import { Fragment, type ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { DIRECTION_TONES } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import type { SignalSummary } from '@/domain/snapshot';
import type { Translate } from '@/locales/translate';
import { formatMonthDay } from '@/utils/format';

const ARROWS = { bull: '▲', bear: '▼' } as const;

export function nameWithArrow(
  { type, direction }: Pick<SignalSummary, 'type' | 'direction'>,
  t: Translate,
): string {
  return `${ARROWS[direction]} ${t(`signal.${type}`)}`;
}

/** "Forming" or "Failed", and nothing for a signal that stands. */
export function StatusTag({ signal }: { signal: Pick<SignalSummary, 'status' | 'failedOn'> }): ReactNode {
  const { t } = useText();
  if (signal.failedOn) return <Badge label={t('status.failed')} />;
  return signal.status === 'forming' && <Badge label={t('status.forming')} tone="attention" />;
}

/** A dated badge for each signal, each followed by its tag; they belong in a wrapping row. */
export function SignalBadges({ signals }: { signals: SignalSummary[] }): ReactNode {
  const { t } = useText();
  // Keyed by position so that a recycled row reuses its views.
  return signals.map((signal, position) => (
    <Fragment key={position}>
      <Badge
        testID="signal-badge"
        tone={DIRECTION_TONES[signal.direction]}
        label={`${nameWithArrow(signal, t)} · ${formatMonthDay(signal.occurredOn)}`}
      />
      <StatusTag signal={signal} />
    </Fragment>
  ));
}
