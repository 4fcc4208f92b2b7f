import { project, type Frame, type Series } from './scale';

export type Ohlc = Record<'open' | 'high' | 'low' | 'close', Series>;

/** Bodies are filled. Wicks are stroked, and cross the body so that a doji shows at any scale. */
export type CandlePaths = Record<'riseBodies' | 'riseWicks' | 'fallBodies' | 'fallWicks', string>;

const BODY_SHARE = 0.72;

/** A length to a tenth of a point, which keeps paths short. */
export function coordinate(points: number): number {
  'worklet';
  return Math.round(points * 10) / 10;
}

export function segmentPath(x1: number, y1: number, x2: number, y2: number): string {
  'worklet';
  return `M${coordinate(x1)} ${coordinate(y1)}L${coordinate(x2)} ${coordinate(y2)}`;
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

function linePoints(values: Series, { x, y, span }: Frame): string[] {
  const points: string[] = [];
  for (let bar = span.first; bar <= span.last; bar++) {
    if (Number.isNaN(values[bar])) continue;
    points.push(`${coordinate(project(x, bar))} ${coordinate(project(y, values[bar]))}`);
  }
  return points;
}

export function linePath(values: Series, frame: Frame): string {
  const points = linePoints(values, frame);
  return points.length > 1 ? `M${points.join('L')}` : '';
}

/** The closed area between two lines. */
export function bandPath(upper: Series, lower: Series, frame: Frame): string {
  const points = linePoints(upper, frame).concat(linePoints(lower, frame).reverse());
  return points.length > 2 ? `M${points.join('L')}z` : '';
}
