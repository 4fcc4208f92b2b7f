import { project, type Frame, type Scale, type Series } from './scale';

export type Ohlc = Record<'open' | 'high' | 'low' | 'close', Series>;

/** Bodies are filled. Wicks are stroked, and cross the body so that a doji shows at any scale. */
export type CandlePaths = Record<'riseBodies' | 'riseWicks' | 'fallBodies' | 'fallWicks', string>;

const BODY_SHARE = 0.72;

/** A length to a tenth of a point, which keeps paths short. */
function coordinate(points: number): number {
  'worklet';
  return Math.round(points * 10) / 10;
}

export function segmentPath(x1: number, y1: number, x2: number, y2: number): string {
  'worklet';
  return `M${coordinate(x1)} ${coordinate(y1)}L${coordinate(x2)} ${coordinate(y2)}`;
}

/** A line across a pane at a value, centred on a row of pixels so that it stays sharp. */
export function levelPath(y: Scale, value: number, width: number): string {
  'worklet';
  const row = Math.round(project(y, value)) + 0.5;
  return segmentPath(0, row, width, row);
}

/** A bar's value as a point of a path. */
export function vertex({ x, y }: Frame, bar: number, value: number): string {
  'worklet';
  return `${coordinate(project(x, bar))} ${coordinate(project(y, value))}`;
}

export function pathThrough(vertices: readonly string[]): string {
  'worklet';
  return vertices.length > 1 ? `M${vertices.join('L')}` : '';
}

export function boxPath(left: number, top: number, width: number, height: number): string {
  'worklet';
  const across = coordinate(width);
  return `M${coordinate(left)} ${coordinate(top)}h${across}v${coordinate(height)}h-${across}z`;
}

export function circlePath(x: number, y: number, radius: number): string {
  'worklet';
  const half = `a${radius} ${radius} 0 1 0 `;
  return `M${coordinate(x - radius)} ${coordinate(y)}${half}${2 * radius} 0${half}${-2 * radius} 0z`;
}

/** A candle that closes at its open takes the colour of its move from the close before. */
export function isRising({ open, close }: Ohlc, bar: number): boolean {
  return close[bar] === open[bar] ? !(close[bar] < close[bar - 1]) : close[bar] > open[bar];
}

export function candlePaths(bars: Ohlc, { x, y, span }: Frame): CandlePaths {
  const paths = { riseBodies: '', riseWicks: '', fallBodies: '', fallWicks: '' };
  const width = x.slope * BODY_SHARE;
  for (let bar = span.first; bar <= span.last; bar++) {
    const middle = project(x, bar);
    const open = project(y, bars.open[bar]);
    const close = project(y, bars.close[bar]);
    const body = boxPath(middle - width / 2, Math.min(open, close), width, Math.abs(open - close));
    const wick =
      segmentPath(middle, project(y, bars.high[bar]), middle, project(y, bars.low[bar])) +
      segmentPath(middle - width / 2, (open + close) / 2, middle + width / 2, (open + close) / 2);
    if (isRising(bars, bar)) {
      paths.riseBodies += body;
      paths.riseWicks += wick;
    } else {
      paths.fallBodies += body;
      paths.fallWicks += wick;
    }
  }
  return paths;
}

/** Filled columns from zero, as for volume or a histogram. */
export function columnPath(values: Series, { x, y, span }: Frame): string {
  const width = x.slope * BODY_SHARE;
  let path = '';
  for (let bar = span.first; bar <= span.last; bar++) {
    if (values[bar]) path += boxPath(project(x, bar) - width / 2, y.offset, width, y.slope * values[bar]);
  }
  return path;
}

function verticesOf(values: Series, frame: Frame): string[] {
  const vertices: string[] = [];
  for (let bar = frame.span.first; bar <= frame.span.last; bar++) {
    if (!Number.isNaN(values[bar])) vertices.push(vertex(frame, bar, values[bar]));
  }
  return vertices;
}

export function linePath(values: Series, frame: Frame): string {
  return pathThrough(verticesOf(values, frame));
}

/** The closed area between two lines. */
export function bandPath(upper: Series, lower: Series, frame: Frame): string {
  const vertices = verticesOf(upper, frame).concat(verticesOf(lower, frame).reverse());
  return vertices.length > 2 ? `${pathThrough(vertices)}z` : '';
}
