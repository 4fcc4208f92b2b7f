import { LINE_ROLES, TURNING_ROLES, type AnchorRole } from './signal';

/** A place on a chart: a position in the stock's bars, and a price. */
export interface BarPoint {
  bar: number;
  price: number;
}

export interface BarAnchor extends BarPoint {
  role: AnchorRole;
}

export interface OutlineLine {
  role: (typeof LINE_ROLES)[number];
  from: BarPoint;
  to: BarPoint;
}

/** What a chartist would draw for a signal, in bars and prices. */
export interface Outline {
  /** Lead-in or pole, turning points and breakout, joined in order; a bowl is a curve between its rims. */
  path: BarPoint[];
  turningPoints: BarAnchor[];
  /** Necklines and trendlines, from the first turning point to the signal's bar. */
  lines: OutlineLine[];
  breakout: BarPoint | undefined;
}

const BOWL_STEPS = 8;
const isOneOf = (roles: readonly AnchorRole[], anchor: BarAnchor): boolean => roles.includes(anchor.role);

/** The inner points of half a parabola, from its vertex at the bowl out to a rim. */
function halfBowl(bowl: BarPoint, rim: BarPoint): BarPoint[] {
  return Array.from({ length: BOWL_STEPS - 1 }, (_, step) => {
    const share = (step + 1) / BOWL_STEPS;
    return {
      bar: bowl.bar + (rim.bar - bowl.bar) * share,
      price: bowl.price + (rim.price - bowl.price) * share ** 2,
    };
  });
}

function pointOnLine(through: BarPoint[], bar: number): BarPoint {
  const [first, last] = [through[0], through[through.length - 1]];
  const slope = last.bar === first.bar ? 0 : (last.price - first.price) / (last.bar - first.bar);
  return { bar, price: first.price + slope * (bar - first.bar) };
}

/** Reads the drawing from the anchors' roles alone. `signalBar` is the bar of the signal's `occurredOn`. */
export function outlineOf(anchors: readonly BarAnchor[], signalBar: number): Outline {
  const ordered = [...anchors].sort((a, b) => a.bar - b.bar);
  const turningPoints = ordered.filter((anchor) => isOneOf(TURNING_ROLES, anchor));
  const stops = ordered.filter((anchor) => !isOneOf([...LINE_ROLES, 'candle', 'signal'], anchor));
  const path = stops.flatMap<BarPoint>((stop, at) =>
    stop.role === 'bowl' && at > 0 && at < stops.length - 1
      ? [...halfBowl(stop, stops[at - 1]).reverse(), stop, ...halfBowl(stop, stops[at + 1])]
      : [stop],
  );
  const lines = LINE_ROLES.flatMap((role) => {
    const through = ordered.filter((anchor) => anchor.role === role);
    if (through.length === 0) return [];
    const firstBar = Math.min(through[0].bar, turningPoints[0]?.bar ?? Infinity);
    return [{ role, from: pointOnLine(through, firstBar), to: pointOnLine(through, signalBar) }];
  });
  return { path, turningPoints, lines, breakout: ordered.find((anchor) => anchor.role === 'breakout') };
}
