import { router } from 'expo-router';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { ChangeText } from '@/components/ui/ChangeText';
import { Icon } from '@/components/ui/Icon';
import { flex } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/layout';
import { toneOfChange } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useStyles, useTheme, type Theme } from '@/contexts/ThemeContext';
import type { Sector } from '@/domain/market';
import { useSectorName } from '@/hooks/useSectorName';
import { formatNumber } from '@/utils/format';

/** The length of the day's largest move. */
const FULL_BAR = 72;

export function openSector(id: string): void {
  router.push({ pathname: '/sector/[id]', params: { id } });
}

function SectorRow({ sector, largestMove }: { sector: Sector; largestMove: number }): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const styles = useStyles(makeStyles);
  const nameOf = useSectorName();
  const bar = {
    width: (Math.abs(sector.changePct) / largestMove) * FULL_BAR,
    backgroundColor: colors[toneOfChange(sector.changePct)],
  };

  return (
    <Touchable testID={`sector-${sector.id}`} style={styles.row} onPress={() => openSector(sector.id)}>
      <View style={flex.fill}>
        <Text variant="label">{nameOf(sector)}</Text>
        <Text variant="secondary" tone="muted">
          {t('common.stocks', { count: formatNumber(sector.stockCount) })}
        </Text>
      </View>
      <View style={styles.change}>
        <ChangeText variant="heading" percent={sector.changePct} />
        <View style={styles.track}>
          <View style={[styles.bar, bar]} />
        </View>
      </View>
      <Icon name="chevron-forward" size={16} tone="dim" />
    </Touchable>
  );
}

/** Every sector, from the day's best to its worst. */
export const SectorList = memo(function SectorList({ sectors }: { sectors: Sector[] }): ReactNode {
  const ranked = [...sectors].sort((a, b) => b.changePct - a.changePct);
  const largestMove = Math.max(1, ...sectors.map(({ changePct }) => Math.abs(changePct)));
  return (
    <Card variant="flush" testID="sectors">
      {ranked.map((sector, rank) => (
        <Fragment key={sector.id}>
          {rank > 0 && <Divider />}
          <SectorRow sector={sector} largestMove={largestMove} />
        </Fragment>
      ))}
    </Card>
  );
});

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingVertical: 9,
      paddingLeft: SPACE.cardPadding,
      paddingRight: 10,
    },
    change: { alignItems: 'flex-end', gap: 4 },
    track: { width: FULL_BAR, alignItems: 'flex-end', borderRadius: 2, backgroundColor: colors.border },
    bar: { height: 4, minWidth: 2, borderRadius: 2 },
  });
