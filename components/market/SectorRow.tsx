import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

interface Props {
  sector: Sector;
  largestMove: number;
  onOpen: (id: string) => void;
}

export const SectorRow = memo(function SectorRow({ sector, largestMove, onOpen }: Props): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const styles = useStyles(makeStyles);
  const nameOf = useSectorName();
  const bar = {
    width: (Math.abs(sector.changePct) / largestMove) * FULL_BAR,
    backgroundColor: colors[toneOfChange(sector.changePct)],
  };

  return (
    <Touchable style={styles.row} onPress={() => onOpen(sector.id)}>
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
