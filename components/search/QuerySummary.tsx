import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { restrictionsOf, type SearchQuery } from '@/domain/search';
import { useRestrictionLabel } from '@/hooks/useRestrictionLabel';

/** A query in one run of words. */
export function QuerySummary({ query }: { query: SearchQuery }): ReactNode {
  const { t } = useText();
  const phrases = restrictionsOf(query).map(useRestrictionLabel(query));
  return (
    <Text variant="secondary" tone="muted">
      {phrases.join(' · ') || t('search.everything')}
    </Text>
  );
}
