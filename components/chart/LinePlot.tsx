import { useCallback, useId, useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  bandPath,
  calendarTicks,
  extentOf,
  invert,
  niceTicks,
  project,
  valueScale,
  type Frame,
} from './geometry';
import type { AlignedSeries } from './lineSeries';
import { DateHair } from './parts/Crosshair';
import { DATE_AXIS_HEIGHT, DateAxis } from './parts/DateAxis';
import { labelWidth, useLabelSize } from './parts/labelSize';
import type { Size } from './parts/Measured';
import { Pane } from './parts/Pane';
import { SeriesLine } from './parts/SeriesLine';
import { timelineOf, type Stage, type Timeline } from './parts/stage';
import { Surface } from './parts/Surface';
import { useCrosshair } from './parts/useCrosshair';

const INSET = 8;
const POINTS_A_TICK = 26;
const FINEST_TICK = 0.01;

interface AreaProps {
  frame: Frame;
  values: number[];
  color: string;
  height: number;
}

function Area({ frame, values, color, height }: AreaProps): ReactNode {
  const id = useId();
  const floor = values.map(() => invert(frame.y, height));
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={bandPath(values, floor, frame)} fill={`url(#${id})`} />
    </>
  );
}

interface Props extends AlignedSeries, Size {
  colors: string[];
  cursor: Stage['cursor'];
  format: (value: number) => string;
  summary: string;
}

export function LinePlot({ dates, columns, colors, cursor, format, summary, ...size }: Props): ReactNode {
  const { digitWidth } = useLabelSize();
  const total = dates.length;
  const extent = useMemo(() => extentOf(columns, { first: 0, last: total - 1 }), [columns, total]);
  const axisWidth = Math.max(...[extent.low, extent.high].map((end) => labelWidth(format(end), digitWidth)));
  const [width, height] = [size.width - axisWidth, size.height - DATE_AXIS_HEIGHT];

  const fixed = useMemo(
    () => ({
      ...timelineOf({ end: total, count: total }, total, calendarTicks(dates), width, digitWidth),
      y: valueScale(extent, INSET, height - INSET),
    }),
    [total, dates, width, height, digitWidth, extent],
  );
  const timeline = useDerivedValue<Timeline>(() => fixed);
  const frame = useDerivedValue<Frame>(() => fixed);
  const ticks = useDerivedValue(() => niceTicks(extent, Math.ceil(height / POINTS_A_TICK), FINEST_TICK));
  const tags = useDerivedValue(() => [cursor.get()?.y ?? NaN]);
  const stage = useMemo(() => ({ width, axisWidth, timeline, cursor }), [width, axisWidth, timeline, cursor]);
  const levelAt = useCallback(
    (bar: number) => {
      'worklet';
      return project(frame.get().y, columns[0][bar]);
    },
    [frame, columns],
  );
  const crosshair = useCrosshair(stage, { levelAt });

  return (
    <Surface testID="line-chart" summary={summary} gesture={crosshair.gesture} crosshair={crosshair}>
      <Pane stage={stage} frame={frame} ticks={ticks} tags={tags} top={0} height={height} format={format}>
        {columns.length === 1 && <Area frame={fixed} values={columns[0]} color={colors[0]} height={height} />}
        {columns
          .map((values, at) => (
            <SeriesLine
              key={at}
              frame={frame}
              values={values}
              color={colors[at]}
              width={at === 0 ? 1.8 : 1.2}
            />
          ))
          .reverse()}
      </Pane>
      <DateAxis stage={stage} />
      <DateHair stage={stage} dates={dates} height={height} />
    </Surface>
  );
}
