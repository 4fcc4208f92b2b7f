import { useCallback, useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layOutMarkers, MARKER_SIZE, markerNear } from '@/components/chart/geometry';
import { DateHair } from '@/components/chart/parts/Crosshair';
import { DATE_AXIS_HEIGHT, DateAxis } from '@/components/chart/parts/DateAxis';
import { labelWidth, useLabelSize } from '@/components/chart/parts/labelSize';
import type { Size } from '@/components/chart/parts/Measured';
import { timelineOf, type Stage } from '@/components/chart/parts/stage';
import { Surface } from '@/components/chart/parts/Surface';
import { useCrosshair, type Point } from '@/components/chart/parts/useCrosshair';
import { TOUCH_TARGET } from '@/constants/layout';
import { useText } from '@/contexts/LanguageContext';
import type { Study } from '@/hooks/useChartStudies';
import { formatCompact, formatNumber } from '@/utils/format';

import { reachOf, type Focus } from './focus';
import type { Plot } from './plot';
import { PricePane } from './PricePane';
import type { PaneStudy } from './studyContent';
import { StudyPane } from './StudyPane';
import { usePanAndZoom } from './usePanAndZoom';
import { usePriceFrame } from './usePriceFrame';
import type { ViewportControl } from './useViewport';

/** The price pane is as high as this many of the others. */
const PRICE_SHARES = 4.2;

const AXIS_MARGIN = 4;

const panesOf = (studies: Study[]): PaneStudy[] => studies.filter((study) => study !== 'bollinger');

/** The height of a chart whose price pane is `priceHeight` high. */
export function chartHeight(priceHeight: number, studies: Study[]): number {
  return priceHeight + panesOf(studies).length * Math.round(priceHeight / PRICE_SHARES) + DATE_AXIS_HEIGHT;
}

interface Props extends Size {
  plot: Plot;
  focus?: Focus;
  studies: Study[];
  viewport: ViewportControl;
  cursor: Stage['cursor'];
  summary: string;
  onMarkerPress: (signalIds: string[]) => void;
}

export function CandleChart({
  plot,
  focus,
  studies,
  viewport,
  cursor,
  summary,
  onMarkerPress,
  ...size
}: Props): ReactNode {
  const { bars, marks, calendar, dates } = plot;
  const { current, total } = viewport;
  const { digitWidth } = useLabelSize();
  const highest = formatNumber(Math.max(...bars.high, focus?.levels?.measuredMove ?? 0) * 1.2);
  const heaviest = formatCompact(Math.max(...plot.volume) * 1.5, useText().language);
  const axisWidth = Math.max(labelWidth(highest, digitWidth), labelWidth(heaviest, digitWidth));
  const width = size.width - axisWidth - AXIS_MARGIN;
  const barsWidth = width - MARKER_SIZE / 2 - 1;
  const panes = panesOf(studies);
  const hasBands = studies.includes('bollinger');
  const height = size.height - DATE_AXIS_HEIGHT;
  const paneHeight = Math.round(height / (PRICE_SHARES + panes.length));
  const priceHeight = height - panes.length * paneHeight;

  const timeline = useDerivedValue(() => timelineOf(current.get(), total, calendar, barsWidth, digitWidth));
  const stage = useMemo(() => ({ width, axisWidth, timeline, cursor }), [width, axisWidth, timeline, cursor]);
  const frame = usePriceFrame(stage, plot, focus, hasBands, priceHeight);
  const drawn = useMemo(() => reachOf(bars, focus), [bars, focus]);
  const markers = useDerivedValue(() => layOutMarkers(marks, drawn, frame.get()));
  const takeTap = useCallback(
    ({ x, y }: Point) => {
      'worklet';
      const marker = markerNear(markers.get(), x, y, TOUCH_TARGET / 2);
      if (marker) scheduleOnRN(onMarkerPress, marker.ids);
      return marker !== undefined;
    },
    [markers, onMarkerPress],
  );
  const crosshair = useCrosshair(stage, { takeTap });
  const input = usePanAndZoom(viewport, crosshair, barsWidth);

  return (
    <Surface testID="chart" summary={summary} crosshair={crosshair} {...input}>
      <PricePane {...{ stage, frame, markers, plot, focus, hasBands }} height={priceHeight} />
      {panes.map((study, at) => (
        <StudyPane
          key={study}
          {...{ study, stage, plot, focus }}
          top={priceHeight + at * paneHeight}
          height={paneHeight}
        />
      ))}
      <DateAxis stage={stage} />
      <DateHair stage={stage} dates={dates} height={height} />
    </Surface>
  );
}
