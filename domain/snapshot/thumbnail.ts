import type { BarPoint, Outline } from '@/domain/signals';

/** Thumbnail coordinates run from 0 to this, left to right and bottom to top. */
export const THUMBNAIL_GRID = 63;

const THUMBNAIL_POINTS = 40;
const RECENT_BARS = 60;
const LEAD_IN_SHARE = 0.15;

/** A small chart on a coarse grid. */
export interface Thumbnail {
  /** Evenly spaced heights of the close, ending on the latest bar. */
  closes: number[];
  /** The pattern's outline as x, y pairs; empty without a pattern. */
  path: number[];
  /** Its necklines and trendlines, each as x1, y1, x2, y2. */
  lines: number[];
}

/** The latest closes or, given an outline, as many as show that pattern with the move into it. */
export function makeThumbnail(closes: ArrayLike<number>, outline?: Outline): Thumbnail {
  const last = closes.length - 1;
  if (last < 1) return { closes: [], path: [], lines: [] };
  const path = outline?.path ?? [];
  const lineEnds = outline?.lines.flatMap((line) => [line.from, line.to]) ?? [];
  const drawn = [...path, ...lineEnds];
  const reach = last - Math.min(last, ...drawn.map((point) => point.bar));
  const wanted = outline
    ? Math.max(THUMBNAIL_POINTS - 1, Math.ceil(reach * (1 + LEAD_IN_SHARE)))
    : RECENT_BARS;
  const span = Math.min(last, wanted);
  const first = last - span;
  const count = Math.min(THUMBNAIL_POINTS, span + 1);
  const sampled = Array.from(
    { length: count },
    (_, at) => closes[first + Math.round((at * span) / (count - 1))],
  );

  const prices = [...sampled, ...drawn.map((point) => point.price)];
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const y = (price: number): number =>
    Math.round((high > low ? (price - low) / (high - low) : 0.5) * THUMBNAIL_GRID);
  const place = (point: BarPoint): number[] => [
    Math.round(((point.bar - first) / span) * THUMBNAIL_GRID),
    y(point.price),
  ];
  return { closes: sampled.map(y), path: path.flatMap(place), lines: lineEnds.flatMap(place) };
}

const ZERO = '0'.charCodeAt(0);

/** One character a number, and a space between the three lists. */
export function thumbnailToText({ closes, path, lines }: Thumbnail): string {
  return [closes, path, lines].map((list) => String.fromCharCode(...list.map((n) => n + ZERO))).join(' ');
}

export function thumbnailFromText(text: string): Thumbnail {
  const [closes = [], path = [], lines = []] = text
    .split(' ')
    .map((list) => Array.from(list, (character) => character.charCodeAt(0) - ZERO));
  return { closes, path, lines };
}
