import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openSector } from '@/components/market/SectorList';
import { Badge } from '@/components/ui/Badge';
import { ChangeText } from '@/components/ui/ChangeText';
import { Icon } from '@/components/ui/Icon';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import type { Stock } from '@/domain/market';
import { useSectorName } from '@/hooks/useSectorName';
import { useSector } from '@/hooks/useSnapshot';
import { formatNumber, formatWon } from '@/utils/format';

/** From seven digits on, a full-size price would crowd out the sector on a small phone. */
const LONG_PRICE = 1_000_000;

export function DayChange({ stock }: { stock: Stock }): ReactNode {
  const { t } = useText();
  return stock.traded ? (
    <ChangeText variant="heading" percent={stock.changePct} />
  ) : (
    <Badge tone="attention" label={t('stock.notTraded')} />
  );
}

/** The price and facts that follow the stock's name in the header. */
export function Hero({ stock }: { stock: Stock }): ReactNode {
  const { t, language } = useText();
  const nameOf = useSectorName();
  const sector = useSector(stock.sectorId);
  const marketCap = t('chart.marketCap', { value: formatWon(stock.marketCap, language) });
  return (
    <View testID="stock-hero" style={styles.hero}>
      <Row spread style={styles.row}>
        <Row>
          <Text variant={stock.close < LONG_PRICE ? 'hero' : 'display'}>{formatNumber(stock.close)}</Text>
          <DayChange stock={stock} />
        </Row>
        {sector && (
          <Touchable
            aria-label={t('chart.openSector', { name: nameOf(sector) })}
            style={styles.sector}
            onPress={() => openSector(sector.id)}
          >
            <Text variant="control" tone="accent" numberOfLines={2} style={[flex.shrink, styles.sectorName]}>
              {nameOf(sector)}
            </Text>
            <Icon name="chevron-forward" size={14} tone="accent" />
          </Touchable>
        )}
      </Row>
      <Text variant="secondary" tone="muted">
        {`${stock.code} · ${t(`market.${stock.market}`)} · ${marketCap}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -6 },
  row: { minHeight: TOUCH_TARGET, marginBottom: -4 },
  sector: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  sectorName: { minWidth: 0, textAlign: 'right' },
});
