import type { BarSpan } from '@/components/chart/geometry';
import type { Tone } from '@/constants/palette';
import {
  outlineOf,
  stateOf,
  type Outline,
  type PatternLevels,
  type Signal,
  type SignalState,
} from '@/domain/signals';
import type { Study } from '@/hooks/useChartStudies';

import type { Plot } from './plot';

export const STATE_TONES = {
  completed: 'accent',
  forming: 'attention',
  failed: 'muted',
} as const satisfies Record<SignalState, Tone>;

export const LEVELS = ['trigger', 'invalidation', 'measuredMove'] as const;
export type Level = (typeof LEVELS)[number];

/** How the chart shows one signal. */
export interface Focus {
  id: string;
  state: SignalState;
  /** The earliest bar that must be in view. */
  firstBar: number;
  /** The days on which a condition held, shaded through every pane. */
  days?: BarSpan;
  /** What is drawn in each pane. */
  outlines: Partial<Record<'price' | 'rsi' | 'macd', Outline>>;
  /** The candles of a candlestick pattern. */
  candles?: BarSpan;
  failedBar?: number;
  levels?: PatternLevels;
  /** The study without which the signal cannot be seen. */
  study?: Study;
  needsAllAverages: boolean;
}

export function toneOfLevel(level: Level, state: SignalState): Tone {
  return level === 'trigger' ? STATE_TONES[state] : 'muted';
}

function studyOf({ type, category }: Signal): Study | undefined {
  if (type === 'volume_surge') return 'volume';
  return category === 'rsi' || category === 'macd' || category === 'bollinger' ? category : undefined;
}

export function focusOf(signal: Signal, { dates, bars, lines }: Plot): Focus {
  const { id, type, category, levels, failedOn } = signal;
  const bar = dates.indexOf(signal.occurredOn);
  const anchors = signal.anchors
    .map(({ date, price, role }) => ({ bar: dates.indexOf(date), price, role }))
    .filter((anchor) => anchor.bar >= 0);
  const firstBar = Math.min(bar, ...anchors.map((anchor) => anchor.bar));
  const outline = outlineOf(anchors, bar);
  const focus = {
    id,
    firstBar,
    state: stateOf(signal),
    study: studyOf(signal),
    needsAllAverages: type.startsWith('ma_aligned'),
  };

  if (category === 'pattern') {
    return {
      ...focus,
      outlines: { price: outline },
      levels,
      failedBar: failedOn ? dates.indexOf(failedOn) : undefined,
    };
  }
  if (category === 'candle') {
    const candles = { first: firstBar, last: bar };
    return { ...focus, outlines: { price: outline }, candles, days: candles };
  }

  const days = { first: Math.max(0, dates.indexOf(signal.since)), last: bar };
  if (type.endsWith('divergence')) {
    const onRsi = anchors.map((anchor) => ({ ...anchor, price: lines.rsi[anchor.bar] }));
    return { ...focus, days, outlines: { price: outline, rsi: outlineOf(onRsi, bar) } };
  }
  const ringOn = (values: ArrayLike<number>): Outline =>
    outlineOf([{ bar, price: values[bar], role: 'breakout' }], bar);
  const measured = {
    high_52w: bars.high,
    low_52w: bars.low,
    ma_golden_cross: lines.ma20,
    ma_dead_cross: lines.ma20,
  };
  const outlines: Focus['outlines'] = {
    price: ringOn(measured[type as keyof typeof measured] ?? bars.close),
  };
  if (category === 'rsi' || category === 'macd') outlines[category] = ringOn(lines[category]);
  return { ...focus, days, outlines };
}

/** How far down and up each bar's drawing goes, with the ends of a pattern's lines. */
export function reachOf(bars: Plot['bars'], focus?: Focus): Record<'low' | 'high', number[]> {
  const [low, high] = [[...bars.low], [...bars.high]];
  for (const { to } of focus?.outlines.price?.lines ?? []) {
    low[to.bar] = Math.min(low[to.bar], to.price);
    high[to.bar] = Math.max(high[to.bar], to.price);
  }
  return { low, high };
}
