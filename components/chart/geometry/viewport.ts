import { clamp } from '@/utils/numbers';

import { invert, type BarSpan, type Scale } from './scale';

/** The `count` bars before position `end`. Both are fractional during a gesture. */
export interface Viewport {
  end: number;
  count: number;
}

export const FEWEST_BARS = 60;
export const DEFAULT_BARS = 120;

/** Room left before a pattern, as a share of its length. */
const LEAD_IN_SHARE = 0.08;

/** Keeps the viewport on the `total` bars that exist. A short history sits at the right of 60 places. */
export function clampViewport({ end, count }: Viewport, total: number): Viewport {
  'worklet';
  const shown = clamp(count, FEWEST_BARS, Math.max(FEWEST_BARS, total));
  return { count: shown, end: clamp(end, Math.min(shown, total), total) };
}

/** Shows `count` bars, holding still the bar that lies `focus` (0–1) of the way across. */
export function zoomViewport(viewport: Viewport, count: number, focus: number, total: number): Viewport {
  'worklet';
  const shown = clampViewport({ end: total, count }, total).count;
  return clampViewport({ count: shown, end: viewport.end + (shown - viewport.count) * (1 - focus) }, total);
}

/** The latest `count` bars, or as many more as bring `firstBar` into view. */
export function viewportReaching(firstBar: number, total: number, count = DEFAULT_BARS): Viewport {
  const needed = Math.ceil((total - firstBar) * (1 + LEAD_IN_SHARE));
  return clampViewport({ end: total, count: Math.max(count, needed) }, total);
}

/** The bars that are at least partly in view. */
export function visibleSpan({ end, count }: Viewport, total: number): BarSpan {
  'worklet';
  return { first: Math.max(0, Math.floor(end - count)), last: Math.min(total, Math.ceil(end)) - 1 };
}

/** Maps a bar to the middle of its place; the slope is the width of a place. */
export function barScale({ end, count }: Viewport, width: number): Scale {
  'worklet';
  const slope = width / count;
  return { slope, offset: (count - end + 0.5) * slope };
}

export function barAt(x: Scale, span: BarSpan, position: number): number {
  'worklet';
  return clamp(Math.round(invert(x, position)), span.first, span.last);
}
