import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Page } from '@/components/shell/Page';
import { SnapshotGate } from '@/components/shell/SnapshotGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { StarButton } from '@/components/watchlist/StarButton';
import { useText } from '@/contexts/LanguageContext';
import type { Stock } from '@/domain/market';
import { findStock, type ChartData } from '@/domain/snapshot';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useChart, useSnapshotState } from '@/hooks/useSnapshot';

import { ChartFallback } from './ChartFallback';
import { ChartPage } from './ChartPage';
import { FullScreenChart } from './FullScreenChart';
import { FullScreenFrame } from './FullScreenFrame';
import { Hero } from './Hero';
import { ResultStepper } from './ResultStepper';
import { useStockChart } from './useStockChart';

interface Opening {
  /** The signal to open on. */
  signalId?: string;
  fromResults: boolean;
}

interface LoadedProps extends Pick<Opening, 'signalId'> {
  stock: Stock;
  data: ChartData;
  isFull: boolean;
}

function LoadedChart({ data, signalId, isFull, stock }: LoadedProps): ReactNode {
  const chart = useStockChart(data, signalId);
  return isFull ? <FullScreenChart chart={chart} /> : <ChartPage chart={chart} stock={stock} />;
}

function ListedStock({ stock, signalId, fromResults }: Opening & { stock: Stock }): ReactNode {
  const { code } = stock;
  const { t } = useText();
  const [isFull, setFull] = useFullScreen();
  const read = useChart(code);
  const { data } = read;
  const star = <StarButton code={code} />;
  const stepper = fromResults && <ResultStepper code={code} compact={isFull} />;
  const content = data?.candles.length ? (
    <LoadedChart key={`${code} ${signalId} ${read.dataUpdatedAt}`} {...{ stock, data, signalId, isFull }} />
  ) : (
    <Page>
      {!isFull && <Hero stock={stock} />}
      <ChartFallback read={read} />
    </Page>
  );

  return isFull ? (
    <FullScreenFrame
      stock={stock}
      date={data?.date ?? stock.snapshotDate}
      actions={
        <>
          {stepper}
          {star}
        </>
      }
      onClose={() => setFull(false)}
    >
      {content}
    </FullScreenFrame>
  ) : (
    <StackScreen
      title={stock.name}
      actions={
        <>
          <IconButton icon="expand" tone="dim" label={t('chart.expand')} onPress={() => setFull(true)} />
          {star}
        </>
      }
    >
      {content}
      {stepper}
    </StackScreen>
  );
}

export function StockScreen({ code, ...opening }: Opening & { code: string }): ReactNode {
  const { t } = useText();
  const index = useSnapshotState((state) => state.held?.index);
  const stock = index && findStock(index, code);
  if (stock) return <ListedStock stock={stock} {...opening} />;
  return (
    <StackScreen title={code}>
      <SnapshotGate>
        <Page>
          <EmptyState
            icon="help-circle-outline"
            title={t('chart.missing.title')}
            message={t('chart.missing.message', { date: index?.date ?? '' })}
            action={{ label: t('shell.lookUp'), onPress: () => router.replace('/lookup') }}
          />
        </Page>
      </SnapshotGate>
    </StackScreen>
  );
}
