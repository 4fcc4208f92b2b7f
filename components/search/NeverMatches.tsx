import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useText } from '@/contexts/LanguageContext';
import { DEFAULT_QUERY, isRuledOut, sameDayClash, type SearchQuery } from '@/domain/search';
import { changeQuery, useSearchQuery } from '@/hooks/useSearch';

/** Says, before the search, that the choices contradict each other, and offers the fix. */
export function NeverMatches(): ReactNode {
  const { t } = useText();
  const query = useSearchQuery();
  const ruledOut = query.conditions.find((key) => isRuledOut(query, key));
  const clash = sameDayClash(query);
  const warn = (text: string, fix: Partial<SearchQuery>): ReactNode => (
    <Notice
      icon="alert-circle"
      tone="attention"
      text={text}
      action={{ label: t('search.fix'), onPress: () => changeQuery(fix) }}
    />
  );

  if (ruledOut) {
    const words = { name: t(`signal.${ruledOut}`), direction: t(`direction.${query.direction}`) };
    return warn(t('search.wrongDirection', words), { direction: 'both' });
  }
  if (clash) {
    const words = { first: t(`signal.${clash[0]}`), second: t(`signal.${clash[1]}`) };
    return warn(t('search.sameDayClash', words), { windowDays: DEFAULT_QUERY.windowDays });
  }
  return null;
}
