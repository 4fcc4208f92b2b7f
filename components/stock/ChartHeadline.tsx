import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { STATE_TONES } from '@/components/chart/candles/focus';
import { useMirrored } from '@/components/chart/parts/useMirrored';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import { stateOf } from '@/domain/signals';

import { Readout } from './Readout';
import { SignalName } from './SignalName';
import { standingOf } from './signalWords';
import type { StockChart } from './useStockChart';

/** The line over the chart: the signal on show or, while there is a crosshair, the day under it. */
export function ChartHeadline({ chart: { data, signal, cursor } }: { chart: StockChart }): ReactNode {
  const { t } = useText();
  const hasCursor = useDerivedValue(() => cursor.get() !== null);
  const isPointing = useMirrored(hasCursor, false);
  const title = signal ? (
    <Row testID="chart-signal">
      <SignalName signal={signal} />
      <Badge label={standingOf(signal, t)} tone={STATE_TONES[stateOf(signal)]} />
    </Row>
  ) : (
    <Text variant="secondary" tone="dim">
      {t('chart.hint')}
    </Text>
  );
  return (
    <View style={styles.headline}>
      {isPointing ? <Readout candles={data.candles} cursor={cursor} /> : title}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 300, height: TOUCH_TARGET, justifyContent: 'center' },
});
