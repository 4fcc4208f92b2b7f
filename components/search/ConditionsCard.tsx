import { useState, type ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { SIGNAL_CATALOGUE, SIGNAL_CATEGORIES, type SignalCategory } from '@/domain/signals';
import { toggleCondition, useSearchQuery } from '@/hooks/useSearch';

import { ConditionPicker } from './ConditionPicker';

/** The condition groups, each opening its picker, and the conditions chosen so far. */
export function ConditionsCard(): ReactNode {
  const { t } = useText();
  const { conditions } = useSearchQuery();
  const [category, setCategory] = useState<SignalCategory>('pattern');
  const [picking, setPicking] = useState(false);

  function pickFrom(group: SignalCategory): void {
    setCategory(group);
    setPicking(true);
  }

  return (
    <Card style={{ paddingVertical: 10, gap: 8 }}>
      <ChipRow>
        {SIGNAL_CATEGORIES.map((group) => {
          const used = conditions.some((key) => SIGNAL_CATALOGUE[key].category === group);
          const label = t(`category.${group}`);
          return (
            <Chip
              key={group}
              label={label}
              icon={used ? 'checkmark' : 'add'}
              onPress={() => pickFrom(group)}
            />
          );
        })}
      </ChipRow>
      <Divider />
      {conditions.length === 0 ? (
        <Text variant="secondary" tone="muted">
          {t('search.noConditions')}
        </Text>
      ) : (
        <ChipRow>
          {conditions.map((key) => (
            <Chip
              key={key}
              selected
              label={t(`signal.${key}`)}
              aria-label={t('search.remove', { name: t(`signal.${key}`) })}
              trailingIcon="close"
              onPress={() => toggleCondition(key)}
            />
          ))}
        </ChipRow>
      )}
      <Sheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t(`category.${category}`)}
        closeLabel={t('common.done')}
      >
        <ConditionPicker category={category} />
      </Sheet>
    </Card>
  );
}
