import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/contexts/LanguageContext';
import { activeFilters } from '@/domain/search';
import { useRestrictionLabel } from '@/hooks/useRestrictionLabel';
import { changeQuery, useMatches, useSearchQuery } from '@/hooks/useSearch';
import { formatNumber } from '@/utils/format';

import { FilterChoices } from './FilterChoices';

/** A chip that opens the optional filters, whose title counts the matches as they change. */
export function FilterMenu({ label, iconOnly }: { label: string; iconOnly?: boolean }): ReactNode {
  const { t } = useText();
  const count = formatNumber(useMatches(useSearchQuery()).length);
  const [open, setOpen] = useState(false);
  const title = `${t('filter.title')} · ${t('common.stocks', { count })}`;
  return (
    <>
      <Chip icon="options-outline" label={label} iconOnly={iconOnly} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title} closeLabel={t('common.done')}>
        <FilterChoices />
      </Sheet>
    </>
  );
}

/** The filter menu, followed by a removable chip for each filter that is on. */
export function Filters(): ReactNode {
  const { t } = useText();
  const query = useSearchQuery();
  const labelOf = useRestrictionLabel(query);
  return (
    <ChipRow>
      <FilterMenu label={t('filter.more')} />
      {activeFilters(query).map((filter) => (
        <Chip
          key={labelOf(filter)}
          selected
          label={labelOf(filter)}
          aria-label={t('search.remove', { name: labelOf(filter) })}
          trailingIcon="close"
          onPress={() => changeQuery(filter.lift)}
        />
      ))}
    </ChipRow>
  );
}
