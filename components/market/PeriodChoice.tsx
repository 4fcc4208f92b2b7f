import type { ReactNode } from 'react';

import { Segmented } from '@/components/ui/Segmented';
import { useText } from '@/contexts/LanguageContext';
import { PERIOD_MONTHS, type PeriodMonths } from '@/domain/market';

export const DEFAULT_PERIOD: PeriodMonths = 3;

export function PeriodChoice(props: {
  value: PeriodMonths;
  onChange: (months: PeriodMonths) => void;
}): ReactNode {
  const { t } = useText();
  return (
    <Segmented
      label={t('market.period')}
      options={PERIOD_MONTHS}
      labelOf={(months) => t(`market.period.${months}`)}
      {...props}
    />
  );
}
