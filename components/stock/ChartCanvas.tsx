import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CandleChart } from '@/components/chart/candles/CandleChart';
import { Measured } from '@/components/chart/parts/Measured';
import { useText } from '@/contexts/LanguageContext';
import type { Translate } from '@/locales/translate';
import { formatNumber } from '@/utils/format';

import { standingOf } from './signalWords';
import type { StockChart } from './useStockChart';

function spokenSummary({ plot: { dates, bars }, signal }: StockChart, t: Translate): string {
  const last = dates.length - 1;
  const prices = t('chart.summary', {
    from: dates[0],
    to: dates[last],
    first: formatNumber(bars.close[0]),
    last: formatNumber(bars.close[last]),
    high: formatNumber(Math.max(...bars.high)),
    low: formatNumber(Math.min(...bars.low)),
  });
  if (!signal) return prices;
  return `${prices} ${t('chart.summarySignal', { name: t(`signal.${signal.type}`), state: standingOf(signal, t) })}`;
}

/** The candle chart, in whatever room `style` gives it. */
export function ChartCanvas({ chart, style }: { chart: StockChart; style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useText();
  const { plot, focus, viewport, cursor, studies, showNextOf } = chart;
  return (
    <Measured style={style}>
      {(size) => (
        <CandleChart
          {...size}
          {...{ plot, focus, viewport, cursor }}
          studies={studies.shown}
          summary={spokenSummary(chart, t)}
          onMarkerPress={showNextOf}
        />
      )}
    </Measured>
  );
}
