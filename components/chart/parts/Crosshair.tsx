import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { invert, project, type Frame } from '@/components/chart/geometry';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/utils/numbers';

import { AxisTag } from './AxisTag';
import { DATE_AXIS_HEIGHT } from './DateAxis';
import { labelWidth, useLabelSize } from './labelSize';
import { Live } from './Live';
import { Pinned } from './Pinned';
import { pinnedAt, type Place } from './pinning';
import { usePointedBar, type Stage } from './stage';

interface DateHairProps {
  stage: Stage;
  dates: string[];
  /** Of all the panes together. */
  height: number;
}

/** The upright hair and its date. */
export function DateHair({ stage, dates, height }: DateHairProps): ReactNode {
  const { cursor, timeline, width, axisWidth } = stage;
  const { colors } = useTheme();
  const tagWidth = labelWidth(dates[0], useLabelSize().digitWidth);
  const bar = usePointedBar(cursor);
  const x = useDerivedValue(() => {
    const pointed = cursor.get();
    return pointed && project(timeline.get().x, pointed.bar);
  });
  const line = (): Place => {
    'worklet';
    return pinnedAt((x.get() ?? 0) - 0.5, 0, x.get() !== null);
  };
  const tag = (): Place => {
    'worklet';
    return pinnedAt(
      clamp((x.get() ?? 0) - tagWidth / 2, 0, width + axisWidth - tagWidth),
      height,
      x.get() !== null,
    );
  };
  return (
    <>
      <Pinned place={line} style={{ width: 1, height, backgroundColor: colors.dim }} />
      <Pinned place={tag} style={{ height: DATE_AXIS_HEIGHT }}>
        <AxisTag label={<Live value={bar} format={(at) => dates[at]} />} width={tagWidth} tone="text" />
      </Pinned>
    </>
  );
}

interface ValueHairProps {
  stage: Stage;
  frame: DerivedValue<Frame>;
  /** The pane's distance from the top of the chart. */
  top: number;
  height: number;
  format: (value: number) => string;
}

/** The level hair and its value, while the crosshair is in this pane. */
export function ValueHair({ stage, frame, top, height, format }: ValueHairProps): ReactNode {
  const { cursor, width, axisWidth } = stage;
  const { colors } = useTheme();
  const tagHeight = useLabelSize().height;
  const y = useDerivedValue(() => {
    const within = (cursor.get()?.y ?? -1) - top;
    return within >= 0 && within < height ? within : -1;
  });
  const value = useDerivedValue(() => (y.get() < 0 ? null : invert(frame.get().y, y.get())));
  const line = (): Place => {
    'worklet';
    return pinnedAt(0, y.get(), y.get() >= 0);
  };
  const tag = (): Place => {
    'worklet';
    return pinnedAt(width, clamp(y.get() - tagHeight / 2, 0, height - tagHeight), y.get() >= 0);
  };
  return (
    <>
      <Pinned place={line} style={{ width, height: 1, backgroundColor: colors.dim }} />
      <Pinned place={tag}>
        <AxisTag label={<Live value={value} format={format} />} width={axisWidth} tone="text" />
      </Pinned>
    </>
  );
}
