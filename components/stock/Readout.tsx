import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { toneOfChange } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { moveBetween, type Candle } from '@/domain/market';
import { formatChangePct, formatNumber } from '@/utils/format';

const PRICES = ['open', 'high', 'low', 'close'] as const;

/** The day under the crosshair. */
export function Readout({ candle, before }: { candle: Candle; before?: Candle }): ReactNode {
  const { t } = useText();
  const change = before && moveBetween(before, candle).percent;
  return (
    <View testID="chart-readout">
      <Row>
        <Text variant="control">{candle.date}</Text>
        <Text variant="control" tone={toneOfChange(change ?? 0)}>
          {change !== undefined && formatChangePct(change)}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {`${t('chart.study.volume')} ${formatNumber(candle.volume)}`}
        </Text>
      </Row>
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {PRICES.map((price) => `${t(`chart.${price}`)} ${formatNumber(candle[price])}`).join('\u2002')}
      </Text>
    </View>
  );
}
