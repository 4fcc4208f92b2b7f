import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { flex } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/contexts/LanguageContext';
import type { SearchSort } from '@/domain/search';

interface Props<Sort> {
  options: readonly Sort[];
  value: Sort;
  onChange: (sort: Sort) => void;
}

/** A chip that names the list's order and opens the other orders. */
export function SortMenu<Sort extends SearchSort>({ options, value, onChange }: Props<Sort>): ReactNode {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const labelOf = (sort: SearchSort): string => t(`sort.${sort}`);

  function choose(sort: Sort): void {
    setOpen(false);
    onChange(sort);
  }

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={t(`sort.brief.${value as SearchSort}`)}
        aria-label={`${t('sort.title')}: ${labelOf(value)}`}
        style={flex.shrink}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('sort.title')}>
        {options.map((sort) => (
          <OptionRow
            key={sort}
            role="radio"
            label={labelOf(sort)}
            checked={sort === value}
            onPress={() => choose(sort)}
          />
        ))}
      </Sheet>
    </>
  );
}
