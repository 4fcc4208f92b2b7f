import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Page } from '@/components/shell/Page';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import type { Stock } from '@/domain/market';
import type { Signal } from '@/domain/signals';
import { signalsOfStock, SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { useSnapshot } from '@/hooks/useSnapshot';

import { ChartPanel } from './ChartPanel';
import { ComparisonCard } from './ComparisonCard';
import { Hero } from './Hero';
import { SignalList } from './SignalList';
import type { StockChart } from './useStockChart';
import { WhyCard } from './WhyCard';

interface Props {
  stock: Stock;
  chart: StockChart;
}

export function ChartPage({ stock, chart }: Props): ReactNode {
  const { data, signal } = chart;
  const { t } = useText();
  const { index } = useSnapshot();
  // Once the phone's snapshot has been pruned, the server has only candles for it, under their own date.
  const isBare = data.date !== index.date || data.signals.length < signalsOfStock(index, stock.code).length;
  const page = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const show = (next: Signal): void => {
    chart.show(next);
    page.current?.scrollTo({ y: 0, animated });
  };

  return (
    <Page ref={page}>
      <Hero stock={stock} />
      {isBare && (
        <Notice
          icon="time-outline"
          tone="attention"
          text={t('chart.bare', { date: data.date, priceDate: index.date })}
        />
      )}
      <ChartPanel chart={chart} />
      {signal && (
        <>
          <SectionHeading title={t('chart.why')} />
          <WhyCard chart={chart} signal={signal} />
        </>
      )}
      {!isBare && (
        <>
          <SectionHeading title={t('chart.signals', { days: SNAPSHOT_WINDOW_DAYS })} />
          <SignalList signals={data.signals} shown={signal} onShow={show} />
        </>
      )}
      <Text variant="caption" tone="dim">
        {t('chart.disclaimer')}
      </Text>
      <ComparisonCard stock={stock} candles={data.candles} />
    </Page>
  );
}
