import type { Direction } from '@/domain/signals';
import type { MoveStats } from '@/domain/snapshot';

import { MOVE_UNITS } from './moves';

/** Moves in ascending order, which together count as `weight` cases. */
export interface MoveSample {
  moves: Int32Array;
  weight: number;
}

/** Absorbs the rounding in a sum of weights, so that exactly half is recognised. */
const SHARE_TOLERANCE = 1e-12;

/** A share as a percentage with two decimals. */
export function percentOf(share: number): number {
  return Math.round(share * 10_000) / 100 + 0;
}

/** The least whole number from `low` to `high` that passes a test which every greater one passes too. */
function leastPassing(low: number, high: number, passes: (value: number) => boolean): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function shareAtMost(samples: MoveSample[], limit: number): number {
  let within = 0;
  let total = 0;
  for (const { moves, weight } of samples) {
    within += (weight * leastPassing(0, moves.length, (at) => moves[at] > limit)) / moves.length;
    total += weight;
  }
  return within / total;
}

/** The least move from `low` on that has `share` of the cases at or under it. */
function quantile(samples: MoveSample[], share: number, low: number): number {
  const holds = (limit: number): boolean => shareAtMost(samples, limit) >= share;
  const highest = samples.reduce((top, { moves }) => Math.max(top, moves[moves.length - 1]), low);
  return holds(low) ? low : leastPassing(low, highest, holds);
}

/** Searching by value spares merging a million moves for each signal type. */
function weightedMedian(samples: MoveSample[]): number {
  const lower = quantile(samples, 0.5 - SHARE_TOLERANCE, -MOVE_UNITS);
  const upper = quantile(samples, 0.5 + SHARE_TOLERANCE, lower);
  return (lower + upper) / 2;
}

/** An unchanged price has moved neither way. */
export function moveStats(samples: MoveSample[], direction: Direction): MoveStats {
  return {
    itsWayPct: percentOf(direction === 'bull' ? 1 - shareAtMost(samples, 0) : shareAtMost(samples, -1)),
    medianPct: percentOf(weightedMedian(samples) / MOVE_UNITS),
  };
}
