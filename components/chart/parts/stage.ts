import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

import {
  barScale,
  dateTicks,
  visibleSpan,
  type BarSpan,
  type DateTick,
  type Scale,
  type Viewport,
} from '@/components/chart/geometry';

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

const DATE_LABEL_DIGITS = 4.8;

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

/** The bar under the crosshair, while there is one. */
export function usePointedBar(cursor: Stage['cursor']): DerivedValue<number | null> {
  return useDerivedValue(() => cursor.get()?.bar ?? null);
}
