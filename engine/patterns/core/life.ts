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
}

function stateAfter({ type, side, shape, deadline }: Life, bar: number): PatternState {
  const trigger = priceOn(shape.trigger, bar);
  const invalidation = priceOn(shape.invalidation, bar);
  const isCurrent =
    bar <= deadline &&
    side.readable[bar] === 1 &&
    exceeds(trigger, invalidation) &&
    exceeds(side.sign > 0 ? invalidation / trigger : trigger / invalidation, 0);
  if (!isCurrent) return 'expired';

  const close = side.close[bar];
  const previous = side.close[bar - 1];
  // A sloping line can run into a price that stands still, which is no breakout.
  if (exceeds(close, trigger)) return exceeds(close, previous) ? 'completed' : 'expired';
  if (exceeds(invalidation, close)) {
    if (SIGNAL_CATALOGUE[type].lean !== 'either') return 'invalidated';
    return exceeds(previous, close) ? 'completed' : 'expired';
  }
  const { staleBelow } = shape;
  return staleBelow && exceeds(priceOn(staleBelow, bar), close) ? 'expired' : 'forming';
}

/** Forming or completed, as opposed to dropped. */
export function isStanding({ state }: Life): boolean {
  return state === 'forming' || state === 'completed';
}

/** Moves a forming pattern on, close by close. */
export function advance(life: Life, toBar: number): void {
  while (life.state === 'forming' && life.at < toBar) {
    life.state = stateAfter(life, life.at + 1);
    if (isStanding(life)) life.at++;
  }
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
  };
  advance(life, shape.seenAt);
  return life.at === shape.seenAt ? life : undefined;
}

/** Whether a sighting, left to itself, would be forming or break out on `bar` or later. */
export function lastsTo(sighting: Sighting, bar: number): boolean {
  const life = beginLife(sighting);
  if (!life) return false;
  advance(life, bar);
  return life.at >= bar;
}
