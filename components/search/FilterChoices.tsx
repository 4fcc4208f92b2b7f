import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { EXCLUSIONS } from '@/domain/search';
import { changeQuery, useSearchQuery } from '@/hooks/useSearch';
import { useSectorName } from '@/hooks/useSectorName';
import { useOverview } from '@/hooks/useSnapshot';
import { useWatchGroups } from '@/hooks/useWatchlist';
import { compareText, toggled } from '@/utils/collections';
import { formatWon } from '@/utils/format';

import { ChoiceRow } from './ChoiceRow';

const TRADED_VALUE_FLOORS = [0, 1e8, 1e9, 1e10];
const QUALITY_FLOORS = [0, 50, 60, 70, 80];

/** The optional filters, all off by default. */
export function FilterChoices(): ReactNode {
  const { t, language } = useText();
  const query = useSearchQuery();
  const groups = useWatchGroups();
  const sectorName = useSectorName();
  const sectors = (useOverview().data?.sectors ?? [])
    .map((sector) => ({ id: sector.id, name: sectorName(sector) }))
    .sort((a, b) => compareText(a.name, b.name));

  return (
    <View style={styles.filters}>
      <ChipSection role="group" title={t('filter.leaveOut')}>
        {EXCLUSIONS.map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            aria-checked={query.exclude.includes(kind)}
            selected={query.exclude.includes(kind)}
            icon={query.exclude.includes(kind) ? 'checkbox' : 'square-outline'}
            label={t(`filter.kind.${kind}`)}
            onPress={() => changeQuery({ exclude: toggled(query.exclude, kind) })}
          />
        ))}
      </ChipSection>
      <ChoiceRow
        label={t('filter.traded')}
        hint={t('filter.tradedHint')}
        options={TRADED_VALUE_FLOORS}
        value={query.minTradedValue}
        labelOf={(floor) => (floor === 0 ? t('filter.any') : `${formatWon(floor, language)}+`)}
        onChange={(minTradedValue) => changeQuery({ minTradedValue })}
      />
      <ChoiceRow
        label={t('filter.quality')}
        hint={t('search.statusHint.both')}
        options={QUALITY_FLOORS}
        value={query.minQuality}
        labelOf={(floor) => (floor === 0 ? t('filter.any') : `${floor}+`)}
        onChange={(minQuality) => changeQuery({ minQuality })}
      />
      <OneOf
        title={t('filter.group')}
        options={groups}
        value={query.groupId}
        onChange={(groupId) => changeQuery({ groupId })}
      />
      <OneOf
        title={t('filter.sector')}
        options={sectors}
        value={query.sectorId}
        onChange={(sectorId) => changeQuery({ sectorId })}
      />
    </View>
  );
}

function ChipSection(props: { role: 'group' | 'radiogroup'; title: string; children: ReactNode }): ReactNode {
  return (
    <View role={props.role} aria-label={props.title}>
      <Text variant="kicker" tone="muted">
        {props.title}
      </Text>
      <ChipRow>{props.children}</ChipRow>
    </View>
  );
}

interface OneOfProps {
  title: string;
  options: { id: string; name: string }[];
  value: string | null;
  onChange: (id: string | null) => void;
}

function OneOf({ title, options, value, onChange }: OneOfProps): ReactNode {
  const { t } = useText();
  if (options.length === 0) return null;
  return (
    <ChipSection role="radiogroup" title={title}>
      {[{ id: null, name: t('filter.any') }, ...options].map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          aria-checked={id === value}
          selected={id === value}
          label={name}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipSection>
  );
}

const styles = StyleSheet.create({ filters: { gap: 14 } });
