import { memo, type ReactNode } from 'react';

import { SignalDiagram } from '@/components/diagrams/SignalDiagram';
import { ExplainButton } from '@/components/explain/ExplainButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { DIRECTION_TONES } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { matchStocks } from '@/domain/search';
import { keysOfCategory, SIGNAL_CATALOGUE, type SignalCategory, type SignalKey } from '@/domain/signals';
import { toggleCondition, useSearchQuery } from '@/hooks/useSearch';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useGroupCodes } from '@/hooks/useWatchlist';
import { formatNumber } from '@/utils/format';

/** One group's conditions, each with the number of stocks that the search finds once it is ticked. */
export function ConditionPicker({ category }: { category: SignalCategory }): ReactNode {
  const { t } = useText();
  const { index } = useSnapshot();
  const query = useSearchQuery();
  const groups = useGroupCodes();
  const countOf = (conditions: SignalKey[]): number =>
    matchStocks(index, { ...query, conditions }, groups).length;
  return (
    <>
      <Text variant="secondary" tone="muted">
        {t('picker.hint')}
      </Text>
      {keysOfCategory(category).map((type) => (
        <Condition
          key={type}
          type={type}
          checked={query.conditions.includes(type)}
          count={countOf([...query.conditions, type])}
          countAlone={countOf([type])}
        />
      ))}
    </>
  );
}

interface ConditionProps {
  type: SignalKey;
  checked: boolean;
  count: number;
  countAlone: number;
}

const Condition = memo(function Condition({ type, checked, count, countAlone }: ConditionProps): ReactNode {
  const { t } = useText();
  const { lean } = SIGNAL_CATALOGUE[type];
  const name = t(`signal.${type}`);
  return (
    <OptionRow
      role="checkbox"
      label={name}
      checked={checked}
      onPress={() => toggleCondition(type)}
      picture={<SignalDiagram type={type} size="thumbnail" />}
      detail={
        <>
          <Text variant="secondary" tone={DIRECTION_TONES[lean]}>
            {t(`direction.${lean}`)}
          </Text>
          {` · ${t('common.stocks', { count: formatNumber(count) })}`}
          {countAlone > count && ` ${t('picker.alone', { count: formatNumber(countAlone) })}`}
        </>
      }
      accessory={<ExplainButton type={type} />}
    />
  );
});
