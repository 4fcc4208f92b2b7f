import type { ReactNode } from 'react';

import { useText } from '@/contexts/LanguageContext';
import { DIRECTION_CHOICES, STATUS_CHOICES } from '@/domain/search';
import { changeQuery, useSearchQuery } from '@/hooks/useSearch';

import { ChoiceRow } from './ChoiceRow';

export function SignalChoices(): ReactNode {
  const { t } = useText();
  const query = useSearchQuery();
  return (
    <>
      <ChoiceRow
        label={t('search.direction')}
        options={DIRECTION_CHOICES}
        value={query.direction}
        labelOf={(direction) => t(`direction.${direction}`)}
        onChange={(direction) => changeQuery({ direction })}
      />
      <ChoiceRow
        label={t('search.status')}
        hint={t(`search.statusHint.${query.status}`)}
        options={STATUS_CHOICES}
        value={query.status}
        labelOf={(status) => t(`status.${status}`)}
        onChange={(status) => changeQuery({ status })}
      />
    </>
  );
}
