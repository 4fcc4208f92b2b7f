import type { Direction } from '@/domain/signals';

import type { Ohlc } from './paths';
import { project, rangeOf, type Frame } from './scale';
import { barAt } from './viewport';

export interface MarkedSignal {
  id: string;
  bar: number;
  direction: Direction;
}

/** One or more signals of a direction, newest first, and the centre of their marker. */
export interface Marker {
  ids: string[];
  direction: Direction;
  x: number;
  y: number;
}

export const MARKER_SIZE = 18;
const MARKER_GAP = 2;
const CANDLE_CLEARANCE = 10;

/** What a pane must leave free above its highest and below its lowest candle. */
export const MARKER_ROOM = CANDLE_CLEARANCE + MARKER_SIZE + MARKER_GAP;

/**
 * Bullish markers go under the candles and bearish ones over them, clear of every candle near them.
 * Signals too close to be told apart share the marker of the newest.
 */
export function layOutMarkers(
  signals: readonly MarkedSignal[],
  bars: Pick<Ohlc, 'low' | 'high'>,
  { x, y, span }: Frame,
): Marker[] {
  'worklet';
  const markers: Marker[] = [];
  const inView = signals.filter(({ bar }) => bar >= span.first && bar <= span.last);
  for (const { id, bar, direction } of inView.sort((a, b) => b.bar - a.bar)) {
    const middle = project(x, bar);
    const shared = markers.find(
      (marker) => marker.direction === direction && marker.x - middle < MARKER_SIZE + MARKER_GAP,
    );
    if (shared) {
      shared.ids.push(id);
      continue;
    }
    const half = MARKER_SIZE / 2;
    const spanned = {
      first: barAt(x, span, middle - MARKER_SIZE - MARKER_GAP),
      last: barAt(x, span, middle + half),
    };
    const { low, high } = rangeOf([bars.low, bars.high], spanned);
    const away = CANDLE_CLEARANCE + half;
    const centre = direction === 'bull' ? project(y, low) + away : project(y, high) - away;
    markers.push({ ids: [id], direction, x: middle, y: centre });
  }
  return markers;
}

/** The marker nearest to a touch, if one lies within `reach` points both ways. */
export function markerNear(
  markers: readonly Marker[],
  x: number,
  y: number,
  reach: number,
): Marker | undefined {
  'worklet';
  return markers
    .filter((marker) => Math.abs(marker.x - x) <= reach && Math.abs(marker.y - y) <= reach)
    .sort((a, b) => Math.hypot(a.x - x, a.y - y) - Math.hypot(b.x - x, b.y - y))[0];
}
