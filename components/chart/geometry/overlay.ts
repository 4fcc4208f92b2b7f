import type { BarPoint, Outline } from '@/domain/signals';

import { boxPath, circlePath, pathThrough, segmentPath, vertex, type Ohlc } from './paths';
import { project, rangeOf, type BarSpan, type Frame } from './scale';

/** `outline` and `lines` are stroked; `turningPoints` and `breakout` are circles. */
export type OverlayPaths = Record<'outline' | 'lines' | 'turningPoints' | 'breakout', string>;

const TURNING_RADIUS = 3;
const BREAKOUT_RADIUS = 5.5;
const BOX_MARGIN = 2.5;
const CROSS_ARM = 4.5;

function polylinePath(points: readonly BarPoint[], frame: Frame): string {
  'worklet';
  return pathThrough(points.map(({ bar, price }) => vertex(frame, bar, price)));
}

function dotsPath(points: readonly BarPoint[], { x, y }: Frame, radius: number): string {
  'worklet';
  return points.map((point) => circlePath(project(x, point.bar), project(y, point.price), radius)).join('');
}

export function overlayPaths(outline: Outline, frame: Frame): OverlayPaths {
  'worklet';
  return {
    outline: polylinePath(outline.path, frame),
    lines: outline.lines.map((line) => polylinePath([line.from, line.to], frame)).join(''),
    turningPoints: dotsPath(outline.turningPoints, frame, TURNING_RADIUS),
    breakout: dotsPath(outline.breakout ? [outline.breakout] : [], frame, BREAKOUT_RADIUS),
  };
}

/** A box over a run of bars, a little wider than they are. */
export function daysPath(days: BarSpan, { x }: Frame, top: number, bottom: number): string {
  'worklet';
  const left = project(x, days.first - 0.5) - BOX_MARGIN;
  return boxPath(left, top, project(x, days.last + 0.5) + BOX_MARGIN - left, bottom - top);
}

export function candleBoxPath(bars: Ohlc, candles: BarSpan, frame: Frame): string {
  'worklet';
  const { low, high } = rangeOf([bars.low, bars.high], candles);
  return daysPath(
    candles,
    frame,
    project(frame.y, high) - 2 * BOX_MARGIN,
    project(frame.y, low) + 2 * BOX_MARGIN,
  );
}

export function crossPath(point: BarPoint, frame: Frame): string {
  'worklet';
  const x = project(frame.x, point.bar);
  const y = project(frame.y, point.price);
  return [CROSS_ARM, -CROSS_ARM]
    .map((rise) => segmentPath(x - CROSS_ARM, y - rise, x + CROSS_ARM, y + rise))
    .join('');
}
