import { useCallback, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { focusOf, type Focus } from '@/components/chart/candles/focus';
import { plotOf, type Plot } from '@/components/chart/candles/plot';
import { useViewport, type ViewportControl } from '@/components/chart/candles/useViewport';
import { DEFAULT_BARS, viewportReaching } from '@/components/chart/geometry';
import type { Cursor, Stage } from '@/components/chart/parts/stage';
import type { Signal } from '@/domain/signals';
import type { ChartData } from '@/domain/snapshot';
import { useChartStudies, type ChartStudies } from '@/hooks/useChartStudies';
import { useIndicators } from '@/hooks/useIndicators';

import { mostTelling } from './signalOrder';

/** One stock's chart as the user has set it. It outlives a change between the page and full screen. */
export interface StockChart {
  data: ChartData;
  plot: Plot;
  signal?: Signal;
  focus?: Focus;
  studies: ChartStudies;
  viewport: ViewportControl;
  cursor: Stage['cursor'];
  show: (signal: Signal) => void;
  /** Shows the first of these signals or, if one of them is on show, the next. */
  showNextOf: (signalIds: string[]) => void;
}

export function useStockChart(data: ChartData, openingId?: string): StockChart {
  const { signals } = data;
  const total = data.candles.length;
  const lines = useIndicators(data);
  const plot = useMemo(() => plotOf(data, lines), [data, lines]);
  const [shownId, setShownId] = useState(openingId);
  const signal = signals.find(({ id }) => id === shownId) ?? mostTelling(signals);
  const focus = useMemo(() => signal && focusOf(signal, plot), [signal, plot]);
  const studies = useChartStudies(focus);
  const viewport = useViewport(total, viewportReaching(focus?.firstBar ?? total, total));
  const cursor = useSharedValue<Cursor | null>(null);

  const showAmong = useCallback(
    (next: Signal, mostBars: number) => {
      const count = Math.min(mostBars, viewport.current.get().count);
      setShownId(next.id);
      cursor.set(null);
      viewport.glideTo(viewportReaching(focusOf(next, plot).firstBar, total, count));
    },
    [viewport, cursor, plot, total],
  );
  const showNextOf = useCallback(
    (ids: string[]) => {
      const nextId = ids[(ids.indexOf(signal?.id ?? '') + 1) % ids.length];
      // Never zooming in keeps the marker under the finger for the next tap.
      showAmong(
        signals.find(({ id }) => id === nextId)!,
        Infinity,
      );
    },
    [signal, signals, showAmong],
  );

  return {
    data,
    plot,
    signal,
    focus,
    studies,
    viewport,
    cursor,
    showNextOf,
    show: (next) => showAmong(next, DEFAULT_BARS),
  };
}
