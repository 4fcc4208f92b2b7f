import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATE_TONES, stateOf } from '@/components/chart/candles/focus';
import { usePointedBar } from '@/components/chart/parts/Crosshair';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';

import { Readout } from './Readout';
import { SignalName } from './SignalName';
import { standingOf } from './signalWords';
import type { StockChart } from './useStockChart';

/** The line over the chart: the signal on show or, while there is a crosshair, the day under it. */
export function ChartHeadline({ chart: { data, signal, cursor } }: { chart: StockChart }): ReactNode {
  const { t } = useText();
  const bar = usePointedBar(cursor);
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
      {bar === null ? title : <Readout candle={data.candles[bar]} before={data.candles[bar - 1]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 300, height: TOUCH_TARGET, justifyContent: 'center' },
});
