/** Maps a bar or a value to a position in points: `offset + slope * value`. */
export interface Scale {
  slope: number;
  offset: number;
}

export interface Extent {
  low: number;
  high: number;
}

/** A run of bars, both ends included. */
export interface BarSpan {
  first: number;
  last: number;
}

/** One value a bar; `NaN` where there is none yet. */
export type Series = ArrayLike<number>;

/** All that is needed to draw in a pane. */
export interface Frame {
  x: Scale;
  y: Scale;
  span: BarSpan;
}

const FLAT_MARGIN = 0.01;

export function project(scale: Scale, value: number): number {
  'worklet';
  return scale.offset + scale.slope * value;
}

export function invert(scale: Scale, position: number): number {
  'worklet';
  return (position - scale.offset) / scale.slope;
}

/** The lowest and highest value within the span. */
export function rangeOf(seriesList: readonly Series[], span: BarSpan): Extent {
  'worklet';
  let low = Infinity;
  let high = -Infinity;
  for (const series of seriesList) {
    for (let bar = span.first; bar <= span.last; bar++) {
      if (series[bar] < low) low = series[bar];
      if (series[bar] > high) high = series[bar];
    }
  }
  return { low, high };
}

/** A range fit for an axis: it has some height even for a flat or empty series. */
export function extentOf(seriesList: readonly Series[], span: BarSpan): Extent {
  'worklet';
  const { low, high } = rangeOf(seriesList, span);
  if (low > high) return { low: 0, high: 1 };
  const margin = low === high ? Math.abs(low) * FLAT_MARGIN || 1 : 0;
  return { low: low - margin, high: high + margin };
}

/** Puts the extent's high at `top` and its low at `bottom`. */
export function valueScale({ low, high }: Extent, top: number, bottom: number): Scale {
  'worklet';
  const slope = (top - bottom) / (high - low);
  return { slope, offset: bottom - slope * low };
}

/** A frame for every bar, fine enough that a drawing in it can be stretched to any zoom. */
export function wholeFrame(seriesList: readonly Series[]): Frame {
  const span = { first: 0, last: seriesList[0].length - 1 };
  return { span, x: { slope: 10, offset: 0 }, y: valueScale(extentOf(seriesList, span), 0, 10_000) };
}

/** The SVG matrix that carries a drawing from one frame into another. */
export function matrixBetween(from: Frame, to: Frame): number[] {
  'worklet';
  const across = to.x.slope / from.x.slope;
  const down = to.y.slope / from.y.slope;
  return [across, 0, 0, down, to.x.offset - across * from.x.offset, to.y.offset - down * from.y.offset];
}
