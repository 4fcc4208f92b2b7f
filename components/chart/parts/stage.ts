import { useWindowDimensions } from 'react-native';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

import {
  barScale,
  dateTicks,
  visibleSpan,
  type BarSpan,
  type DateTick,
  type Scale,
  type Viewport,
} from '@/components/chart/geometry';
import { MAX_SYSTEM_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

/** The crosshair's bar, and its distance from the top of the chart. */
export interface Cursor {
  bar: number;
  y: number;
}

export interface Timeline {
  x: Scale;
  span: BarSpan;
  ticks: DateTick[];
}

/** What the panes and axes of one chart share. Gestures change its shared values, never React state. */
export interface Stage {
  /** Of the panes, without the value axis at their right. */
  width: number;
  axisWidth: number;
  timeline: DerivedValue<Timeline>;
  cursor: SharedValue<Cursor | null>;
}

export interface LabelSize {
  height: number;
  digitWidth: number;
}

const DATE_LABEL_DIGITS = 4.8;

export function useLabelSize(): LabelSize {
  const systemScale = Math.min(useWindowDimensions().fontScale, MAX_SYSTEM_TEXT_SCALE);
  const scale = Math.max(1, useTheme().textScale) * systemScale;
  return { height: Math.round(17 * scale), digitWidth: 7 * scale };
}

/** The width of a label with its padding. Separators are narrow and Hangul is wide. */
export function labelWidth(text: string, digitWidth: number): number {
  const count = (characters: RegExp): number => text.match(characters)?.length ?? 0;
  return (
    Math.ceil(
      (text.length - 0.5 * count(/[,. il]/g) - 0.08 * count(/[a-z]/g) + 0.5 * count(/[가-힣%M]/g)) *
        digitWidth,
    ) + 10
  );
}

export function timelineOf(
  viewport: Viewport,
  total: number,
  calendar: DateTick[],
  width: number,
  digitWidth: number,
): Timeline {
  'worklet';
  const x = barScale(viewport, width);
  const span = visibleSpan(viewport, total);
  return { x, span, ticks: dateTicks(calendar, span, x.slope, DATE_LABEL_DIGITS * digitWidth) };
}
