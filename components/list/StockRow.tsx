import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChangeText } from '@/components/ui/ChangeText';
import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import type { Stock } from '@/domain/market';
import { formatNumber, formatWon } from '@/utils/format';

/** Opens a stock's chart; `signal` is the id of the signal to show, and `from` lets it step through results. */
export function openChart(code: string, options: { signal?: string; from?: 'results' } = {}): void {
  router.push({ pathname: '/stock/[code]', params: { code, ...options } });
}

interface Props extends TouchableProps {
  stock: Stock;
  /** Sits after the name. */
  mark?: ReactNode;
  /** An icon button of its own at the row's end. */
  accessory?: ReactNode;
}

/** A stock in any list. Tapping it opens its chart; `children` go under the name and price. */
export function StockRow({ stock, mark, accessory, children, style, ...rest }: Props): ReactNode {
  const { t, language } = useText();
  return (
    <Card variant="flush" testID={`stock-${stock.code}`} style={[styles.card, style]}>
      <Touchable style={styles.body} onPress={() => openChart(stock.code)} {...rest}>
        <View style={accessory !== undefined && styles.besideAccessory}>
          <Row>
            <Row gap={6} style={flex.fill}>
              <Text variant="heading" numberOfLines={1} style={flex.shrink}>
                {stock.name}
              </Text>
              {mark}
            </Row>
            <Text variant="heading">{formatNumber(stock.close)}</Text>
          </Row>
          <Row gap={4}>
            <Text variant="secondary" tone="muted" style={flex.fill}>
              {`${stock.code} · ${t(`market.${stock.market}`)} · ${formatWon(stock.marketCap, language)}`}
            </Text>
            {stock.traded ? (
              <ChangeText percent={stock.changePct} />
            ) : (
              <Text variant="control" tone="muted">
                {t('stock.notTraded')}
              </Text>
            )}
          </Row>
        </View>
        {children}
      </Touchable>
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  body: { paddingHorizontal: SPACE.cardPadding, paddingVertical: 11, gap: 6 },
  besideAccessory: { marginRight: TOUCH_TARGET - SPACE.cardPadding },
  accessory: { position: 'absolute', top: 8, right: 0 },
});
