import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { extentOf, MARKER_ROOM, valueScale, type Frame } from '@/components/chart/geometry';
import { useLabelSize } from '@/components/chart/parts/labelSize';
import type { Stage } from '@/components/chart/parts/stage';

import type { Focus } from './focus';
import type { Plot } from './plot';

const USUAL_AVERAGES = ['ma20', 'ma60'] as const;
const ALL_AVERAGES = ['ma5', 'ma20', 'ma60', 'ma120'] as const;

export function averagesFor(focus?: Focus): readonly (typeof ALL_AVERAGES)[number][] {
  return focus?.needsAllAverages ? ALL_AVERAGES : USUAL_AVERAGES;
}

/** Fits the candles and lines in view and, while its pattern is in view, a signal's levels and trendlines. */
export function usePriceFrame(
  { timeline }: Stage,
  { bars, lines }: Plot,
  focus: Focus | undefined,
  hasBands: boolean,
  height: number,
): DerivedValue<Frame> {
  // The legend and the note on the highest price lie above the candles.
  const top = 2 * useLabelSize().height + 4;
  const fitted = useMemo(() => {
    const bands = hasBands ? [lines.bollingerUpper, lines.bollingerLower] : [];
    const lineEnds = focus?.outlines.price?.lines.flatMap((line) => [line.from.price, line.to.price]) ?? [];
    return {
      series: [bars.low, bars.high, ...averagesFor(focus).map((name) => lines[name]), ...bands],
      prices: [...Object.values(focus?.levels ?? {}), ...lineEnds],
      from: focus?.firstBar ?? 0,
    };
  }, [bars, lines, focus, hasBands]);

  return useDerivedValue(() => {
    const { x, span } = timeline.get();
    const { low, high } = extentOf(fitted.series, span);
    const prices = span.last >= fitted.from ? fitted.prices : [];
    const extent = { low: Math.min(low, ...prices), high: Math.max(high, ...prices) };
    return { x, span, y: valueScale(extent, top, height - MARKER_ROOM) };
  });
}
