import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openSector } from '@/components/market/SectorList';
import { Icon } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { toneOfChange } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useSectorName } from '@/hooks/useSectorName';
import { useSector } from '@/hooks/useSnapshot';
import { formatChangePct } from '@/utils/format';

/** Lies over a watched stock's card, beside its small chart, since one button cannot hold another. */
export function SectorLink({ sectorId }: { sectorId: string }): ReactNode {
  const { t } = useText();
  const nameOf = useSectorName();
  const sector = useSector(sectorId);
  if (!sector) return null;
  const change = formatChangePct(sector.changePct);

  return (
    <Touchable
      aria-label={`${t('chart.openSector', { name: nameOf(sector) })} ${change}`}
      style={styles.link}
      onPress={() => openSector(sectorId)}
    >
      <Text variant="caption" tone="dim">
        {t('market.sector')}{' '}
        <Text variant="caption" tone={toneOfChange(sector.changePct)}>
          {change}
        </Text>
      </Text>
      <Row gap={2}>
        <Text variant="secondary" tone="accent" numberOfLines={2} style={flex.shrink}>
          {nameOf(sector)}
        </Text>
        <Icon name="chevron-forward" size={12} tone="accent" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    left: 1,
    bottom: 8,
    maxWidth: '56%',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.cardPadding,
    paddingBottom: 12,
  },
});
