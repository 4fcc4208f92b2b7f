import type { ReactNode } from 'react';
import { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { invert, project, type Frame } from '@/components/chart/geometry';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/utils/numbers';

import { AxisTag } from './AxisTag';
import { DATE_AXIS_HEIGHT } from './DateAxis';
import { Pinned, pinnedAt } from './Pinned';
import { labelWidth, useLabelSize, type Stage } from './stage';
import { useMirrored } from './useMirrored';

/** The bar under the crosshair, or null without one. */
export function usePointedBar(cursor: Stage['cursor']): number | null {
  const bar = useDerivedValue(() => cursor.get()?.bar ?? null);
  return useMirrored(bar, null);
}

function DateTag({ stage, dates, width }: { stage: Stage; dates: string[]; width: number }): ReactNode {
  const bar = usePointedBar(stage.cursor);
  return bar !== null && <AxisTag label={dates[bar]} width={width} tone="text" />;
}

/** The upright hair, through panes that are `height` high together, and its date. */
export function DateHair({
  stage,
  dates,
  height,
}: {
  stage: Stage;
  dates: string[];
  height: number;
}): ReactNode {
  const { cursor, timeline, width, axisWidth } = stage;
  const { colors } = useTheme();
  const tagWidth = labelWidth(dates[0], useLabelSize().digitWidth);
  const x = useDerivedValue(() => {
    const pointed = cursor.get();
    return pointed && project(timeline.get().x, pointed.bar);
  });
  const line = useAnimatedStyle(() => pinnedAt((x.get() ?? 0) - 0.5, 0, x.get() !== null));
  const tag = useAnimatedStyle(() =>
    pinnedAt(clamp((x.get() ?? 0) - tagWidth / 2, 0, width + axisWidth - tagWidth), height, x.get() !== null),
  );
  return (
    <>
      <Pinned style={[{ width: 1, height, backgroundColor: colors.dim }, line]} />
      <Pinned style={[{ height: DATE_AXIS_HEIGHT }, tag]}>
        <DateTag stage={stage} dates={dates} width={tagWidth} />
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

function ValueTag(
  props: Pick<ValueHairProps, 'stage' | 'format'> & { value: DerivedValue<number | null> },
): ReactNode {
  const value = useMirrored(props.value, null);
  return value !== null && <AxisTag label={props.format(value)} width={props.stage.axisWidth} tone="text" />;
}

/** The level hair and its value, while the crosshair is in this pane. */
export function ValueHair({ stage, frame, top, height, format }: ValueHairProps): ReactNode {
  const { cursor, width } = stage;
  const { colors } = useTheme();
  const tagHeight = useLabelSize().height;
  const y = useDerivedValue(() => {
    const within = (cursor.get()?.y ?? -1) - top;
    return within >= 0 && within < height ? within : -1;
  });
  const value = useDerivedValue(() => (y.get() < 0 ? null : invert(frame.get().y, y.get())));
  const line = useAnimatedStyle(() => pinnedAt(0, y.get(), y.get() >= 0));
  const tag = useAnimatedStyle(() =>
    pinnedAt(width, clamp(y.get() - tagHeight / 2, 0, height - tagHeight), y.get() >= 0),
  );
  return (
    <>
      <Pinned style={[{ width, height: 1, backgroundColor: colors.dim }, line]} />
      <Pinned style={tag}>
        <ValueTag stage={stage} value={value} format={format} />
      </Pinned>
    </>
  );
}
