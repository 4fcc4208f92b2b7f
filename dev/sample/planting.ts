import type { SignalKey } from '@/domain/signals';

import type { DaySpan } from './events';
import type { Random } from './random';
import { type Shape, SHAPES } from './shapes';

/** A pattern's place among a stock's days. The span includes its lead-in, and may run past the last day. */
export interface Planting extends DaySpan {
  type: SignalKey;
  shape: Shape;
  /** The first and last turning point, and the breakout. */
  start: number;
  end: number;
  breakout: number;
  /** In deviations of a day's move; negative when the shape is upside down. */
  height: number;
}

const RECENT_SHARE = 0.4;
const DAYS_BETWEEN = [40, 300] as const;

const VARIANTS = SHAPES.flatMap((shape) => [
  { shape, type: shape.upright, sign: 1 },
  ...(shape.mirrored ? [{ shape, type: shape.mirrored, sign: -1 }] : []),
]);

function place({ shape, type, sign }: (typeof VARIANTS)[number], breakout: number, random: Random): Planting {
  const days = random.integer(...shape.days);
  const times = shape.corners.map(([time]) => Math.round(time * days));
  const start = breakout - times[times.length - 2];
  const [from, to] = [start + times[0], start + times[times.length - 1] + 1];
  return {
    type,
    shape,
    from,
    to,
    start,
    end: start + days,
    breakout,
    height: sign * random.between(...shape.height),
  };
}

/**
 * Gives each stock's plantings, oldest first. Those at the chart's end, about to break out or just past it,
 * take the types in turn so that a small market has them all.
 */
export function planter(dayCount: number, random: Random): () => Planting[] {
  let turn = 0;
  return () => {
    const plantings: Planting[] = [];
    const before = (day: number): Planting =>
      place(random.pick(VARIANTS), day - random.integer(...DAYS_BETWEEN), random);
    let next =
      turn < VARIANTS.length || random.chance(RECENT_SHARE)
        ? place(VARIANTS[turn++ % VARIANTS.length], dayCount + random.integer(-7, 4), random)
        : before(dayCount);
    for (; next.from > 0; next = before(next.from)) plantings.unshift(next);
    return plantings;
  };
}
