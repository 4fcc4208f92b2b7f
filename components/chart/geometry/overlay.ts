import type { BarPoint, Outline } from '@/domain/signals';

import { circlePath, coordinate } from './paths';
import { project, type Frame } from './scale';

/** `outline` and `lines` are stroked; `turningPoints` and `breakout` are circles. */
export type OverlayPaths = Record<'outline' | 'lines' | 'turningPoints' | 'breakout', string>;

const TURNING_RADIUS = 3;
const BREAKOUT_RADIUS = 5.5;

export function polylinePath(points: readonly BarPoint[], { x, y }: Frame): string {
  'worklet';
  const places = points.map(
    (point) => `${coordinate(project(x, point.bar))} ${coordinate(project(y, point.price))}`,
  );
  return places.length > 1 ? `M${places.join('L')}` : '';
}

export function dotsPath(points: readonly BarPoint[], { x, y }: Frame, radius: number): string {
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
