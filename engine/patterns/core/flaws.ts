import { clamp, exceeds, tieMargin } from '@/engine/series';

import type { Shape } from './shape';

/** Between these lengths, the flaws that a zigzag is allowed fall by a third. */
const STRICTER_DAYS = { from: 32, to: 48 };

/** A measurement goes unnoticed up to `fine`, and at `fatal` spoils a shape by itself. Either may be the larger. */
export interface Tolerance {
  fine: number;
  fatal: number;
}

/** 0 when fine and 1 when fatal. It grows as a square, so several slight flaws weigh less than one grave one. */
export function flawOf(value: number, { fine, fatal }: Tolerance): number {
  const share = (value - fine) / (fatal - fine);
  // The square of a positive share and zero otherwise, written without a branch.
  return (share * (share + Math.abs(share))) / 2;
}

/** A long stretch of chart offers many more ways to draw a zigzag, so it must be cleaner to mean as much. */
export function flawLimit(maxFlaws: number, days: number): number {
  const { from, to } = STRICTER_DAYS;
  const limit = (maxFlaws * from) / clamp(days, from, to);
  return limit - tieMargin(limit);
}

/** In the order seen, and of those seen together the least flawed first. */
export function byFlaws({ seenAt, flaws: a = 0 }: Shape, { seenAt: other, flaws: b = 0 }: Shape): number {
  return seenAt - other || Number(exceeds(a, b)) - Number(exceeds(b, a));
}
