import type { BarPoint } from '@/domain/signals';

/** A straight line through a point; `slope` is price per bar. */
export interface Line extends BarPoint {
  slope: number;
}

export function levelLine({ bar, price }: BarPoint): Line {
  return { bar, price, slope: 0 };
}

export function lineThrough(first: BarPoint, second: BarPoint): Line {
  return {
    bar: first.bar,
    price: first.price,
    slope: (second.price - first.price) / (second.bar - first.bar),
  };
}

export function priceOn(line: Line, bar: number): number {
  return line.price + line.slope * (bar - line.bar);
}

/** The line that anchors of one role draw: level through one point, sloping through two. */
export function lineOf(points: readonly BarPoint[]): Line {
  return points.length > 1 ? lineThrough(points[0], points[1]) : levelLine(points[0]);
}

export function gapBetween(upper: Line, lower: Line, bar: number): number {
  return priceOn(upper, bar) - priceOn(lower, bar);
}
