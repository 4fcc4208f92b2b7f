import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeText } from '@/components/ui/ChangeText';
import { flex, Row } from '@/components/ui/Row';
import { template } from '@/components/ui/template';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import type { Stock } from '@/domain/market';
import { formatNumber, formatWon } from '@/utils/format';

const styles = StyleSheet.create({ close: { marginLeft: 'auto', paddingLeft: 2 } });

const Lines = template<'name' | 'mark' | 'close' | 'listing' | 'change'>(({ slot }) => (
  <>
    <Row gap={6}>
      <Text variant="heading" numberOfLines={1} style={flex.shrink}>
        {slot('name')}
      </Text>
      {slot('mark')}
      <Text variant="heading" style={styles.close}>
        {slot('close')}
      </Text>
    </Row>
    <Row gap={4}>
      <Text testID="listing" variant="secondary" tone="muted" style={flex.fill}>
        {slot('listing')}
      </Text>
      {slot('change')}
    </Row>
  </>
));

/** The first two lines of a stock's row. */
export function StockHeading({ stock, mark }: { stock: Stock; mark?: ReactNode }): ReactNode {
  const { t, language } = useText();
  const change = stock.traded ? (
    <ChangeText percent={stock.changePct} />
  ) : (
    <Text variant="control" tone="muted">
      {t('stock.notTraded')}
    </Text>
  );
  return (
    <Lines
      name={stock.name}
      mark={mark}
      close={formatNumber(stock.close)}
      listing={`${stock.code} · ${t(`market.${stock.market}`)} · ${formatWon(stock.marketCap, language)}`}
      change={change}
    />
  );
}
