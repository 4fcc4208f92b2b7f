import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Live } from '@/components/chart/parts/Live';
import { usePointedBar, type Stage } from '@/components/chart/parts/stage';
import { isolated } from '@/components/ui/isolated';
import { Text } from '@/components/ui/Text';
import { toneOfChange, type Tone } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { moveBetween, type Candle } from '@/domain/market';
import { formatChangePct, formatNumber } from '@/utils/format';

const PRICES = ['open', 'high', 'low', 'close'] as const;
const CHANGE_TONES = [1, 0, -1].map(toneOfChange);
const GAP = '\u00A0\u00A0';

/** The day under the crosshair. */
export function Readout({ candles, cursor }: { candles: Candle[]; cursor: Stage['cursor'] }): ReactNode {
  const { t } = useText();
  const bar = usePointedBar(cursor);
  // Live words cannot change colour, so the change has a place in each tone and fills the one that fits.
  const changeIn = (tone: Tone, at: number): string => {
    if (at === 0) return '';
    const { percent } = moveBetween(candles[at - 1], candles[at]);
    return toneOfChange(percent) === tone ? GAP + formatChangePct(percent) : '';
  };
  const volume = (at: number): string =>
    `${GAP}${t('chart.study.volume')} ${formatNumber(candles[at].volume)}`;
  const prices = (at: number): string =>
    PRICES.map((price) => `${t(`chart.${price}`)} ${formatNumber(candles[at][price])}`).join(GAP);

  return (
    <View testID="chart-readout" style={[isolated, { justifyContent: 'center' }]}>
      <Text variant="control" numberOfLines={1}>
        <Live value={bar} format={(at) => candles[at].date} />
        {CHANGE_TONES.map((tone) => (
          <Text key={tone} variant="control" tone={tone}>
            <Live value={bar} format={(at) => changeIn(tone, at)} />
          </Text>
        ))}
        <Text variant="secondary" tone="muted">
          <Live value={bar} format={volume} />
        </Text>
      </Text>
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        <Live value={bar} format={prices} />
      </Text>
    </View>
  );
}
