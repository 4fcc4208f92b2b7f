import type { Ohlc } from './paths';
import { invert, type Frame } from './scale';
import { barAt } from './viewport';

/** The middles of labels `gap` high, parted and kept whole within `height`. One off the scale stays out of sight. */
export function spreadLabels(wanted: readonly number[], gap: number, height: number): number[] {
  'worklet';
  const placed = wanted.map((middle) => (middle >= 0 && middle <= height ? middle : -gap));
  const order = placed
    .map((_, label) => label)
    .filter((label) => placed[label] >= 0)
    .sort((a, b) => wanted[a] - wanted[b]);
  let limit = gap / 2;
  for (const label of order) {
    placed[label] = Math.max(placed[label], limit);
    limit = placed[label] + gap;
  }
  limit = height - gap / 2;
  for (const label of order.reverse()) {
    placed[label] = Math.min(placed[label], limit);
    limit = placed[label] - gap;
  }
  return placed;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

function overlaps(a: Box, b: Box): boolean {
  'worklet';
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

function candlesUnder(box: Box, bars: Ohlc, { x, y, span }: Frame): number {
  'worklet';
  let count = 0;
  const [highest, lowest] = [invert(y, box.top), invert(y, box.top + box.height)];
  for (let bar = barAt(x, span, box.left), last = barAt(x, span, box.left + box.width); bar <= last; bar++) {
    if (bars.low[bar] < highest && bars.high[bar] > lowest) count++;
  }
  return count;
}

/** Of the places that nothing has taken, the first that hides the fewest candles. */
export function clearestPlace(
  places: readonly Box[],
  taken: readonly Box[],
  bars: Ohlc,
  frame: Frame,
): Box | null {
  'worklet';
  let best: Box | null = null;
  let fewest = Infinity;
  for (const place of places) {
    if (taken.some((box) => overlaps(box, place))) continue;
    const hidden = candlesUnder(place, bars, frame);
    if (hidden === 0) return place;
    if (hidden < fewest) [best, fewest] = [place, hidden];
  }
  return best;
}
