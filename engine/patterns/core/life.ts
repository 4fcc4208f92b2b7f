import { SIGNAL_CATALOGUE } from '@/domain/signals';
import { exceeds } from '@/engine/series';
import type { PatternState } from '@/engine/types';

import { priceOn } from './line';
import type { Sighting } from './shape';

/** A pattern this old, lead-in included, still fits a 250-bar chart through its ten days in a snapshot. */
const MAX_AGE_BARS = 238;

/** One pattern, followed bar by bar from its first sighting. */
export interface Life extends Sighting {
  state: PatternState;
  since: number;
  /** The breakout, or else the last bar on which it was forming. */
  at: number;
  /** The last bar on which it is fresh and fits the chart. */
  deadline: number;
  /** An either-way pattern that broke out against its lean. */
  reversed: boolean;
}

/** Moves a forming pattern on by the close of `bar`. */
function step(life: Life, bar: number): void {
  const { side, shape } = life;
  const trigger = priceOn(shape.trigger, bar);
  const invalidation = priceOn(shape.invalidation, bar);
  const holds =
    bar <= life.deadline &&
    side.readable[bar] === 1 &&
    side.unbrokenFrom[bar] <= shape.startBar &&
    exceeds(trigger, invalidation) &&
    exceeds(side.sign > 0 ? invalidation / trigger : trigger / invalidation, 0);

  if (!holds) life.state = 'expired';
  else if (exceeds(side.close[bar], trigger)) life.state = 'completed';
  else if (exceeds(invalidation, side.close[bar])) {
    life.reversed = SIGNAL_CATALOGUE[life.type].lean === 'either';
    life.state = life.reversed ? 'completed' : 'invalidated';
  }
  if (isStanding(life)) life.at = bar;
}

/** Forming or completed, as opposed to dropped. */
export function isStanding({ state }: Life): boolean {
  return state === 'forming' || state === 'completed';
}

export function advance(life: Life, toBar: number): void {
  while (life.state === 'forming' && life.at < toBar) step(life, life.at + 1);
}

/** Starts a life, unless price had left the shape before it could be known: a breakout is never backdated. */
export function beginLife({ type, side, shape }: Sighting): Life | undefined {
  const firstBar = shape.anchors.reduce((first, anchor) => Math.min(first, anchor.bar), shape.startBar);
  if (firstBar < side.unbrokenFrom[shape.seenAt]) return undefined;
  const life: Life = {
    type,
    side,
    shape,
    state: 'forming',
    since: shape.seenAt,
    at: Math.min(shape.endBar, shape.seenAt) - 1,
    deadline: Math.min(shape.staleAfter, firstBar + MAX_AGE_BARS),
    reversed: false,
  };
  advance(life, shape.seenAt);
  return life.at === shape.seenAt ? life : undefined;
}
