import { useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import {
  boxPath,
  extentOf,
  invert,
  niceTicks,
  project,
  valueScale,
  type Frame,
} from '@/components/chart/geometry';
import { useLabelSize } from '@/components/chart/parts/labelSize';
import { LivePath } from '@/components/chart/parts/LivePath';
import { Pane } from '@/components/chart/parts/Pane';
import { SeriesLine } from '@/components/chart/parts/SeriesLine';
import type { Stage } from '@/components/chart/parts/stage';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';

import type { Focus } from './focus';
import { Overlay } from './Overlay';
import { PaneLegend } from './PaneLegend';
import type { Plot } from './plot';
import { Columns } from './series';
import { Shade } from './Shade';
import { contentOf, type PaneStudy } from './studyContent';

const FOOT = 7;

interface Props {
  study: PaneStudy;
  stage: Stage;
  plot: Plot;
  focus?: Focus;
  top: number;
  height: number;
}

/** Volume, RSI or MACD, under the candles. */
export function StudyPane({ study, stage, plot, focus, top, height }: Props): ReactNode {
  const { timeline, width } = stage;
  const { t, language } = useText();
  const { colors } = useTheme();
  const labelHeight = useLabelSize().height;
  const { legend, lines, columns, covers, zone, format } = useMemo(
    () => contentOf(study, plot, colors, t, language),
    [study, plot, colors, t, language],
  );
  const fitted = useMemo(
    () => [...lines.map((line) => line.values), ...Object.values(columns ?? {})],
    [lines, columns],
  );
  // A low pane has no room to keep its drawing under the legend.
  const head = height > 2.8 * labelHeight ? labelHeight + 2 : FOOT;
  const bottom = height - (study === 'volume' ? 1 : FOOT);
  const outline = study === 'volume' ? undefined : focus?.outlines[study];

  const frame = useDerivedValue<Frame>(() => {
    const { x, span } = timeline.get();
    const { low, high } = extentOf(fitted, span);
    const extent = { low: Math.min(low, covers.low), high: Math.max(high, covers.high) };
    return { x, span, y: valueScale(extent, head, bottom) };
  });
  const ticks = useDerivedValue(() => {
    const { y } = frame.get();
    const extent = { low: invert(y, bottom), high: invert(y, FOOT) };
    return zone ?? niceTicks(extent, Math.max(2, Math.floor((bottom - FOOT) / labelHeight)), 1);
  });
  const paths = useDerivedValue(() => {
    const [lower, upper] = (zone ?? [0, 0]).map((edge) => project(frame.get().y, edge));
    return { zone: boxPath(0, upper, width, lower - upper) };
  });

  const labels = <PaneLegend cursor={stage.cursor} items={legend} format={format} />;
  return (
    <Pane testID={`pane-${study}`} {...{ stage, frame, ticks, top, height, format, labels }}>
      {zone && <LivePath paths={paths} name="zone" fill={colors.lineViolet} fillOpacity={0.09} />}
      {focus?.days && <Shade frame={frame} days={focus.days} height={height} />}
      {columns && <Columns frame={frame} {...columns} />}
      {lines.map(({ label, values, color }) => (
        <SeriesLine key={label} frame={frame} values={values} color={color} width={1.2} />
      ))}
      {outline && <Overlay frame={frame} outline={outline} state="completed" />}
    </Pane>
  );
}
