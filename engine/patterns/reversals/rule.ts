import type { BarPoint } from '@/domain/signals';
import { SIZE_LIMITS } from '@/engine/patterns/core';
import { exceeds } from '@/engine/series';

export const REVERSAL_RULE = {
  ...SIZE_LIMITS,
  /** Two lows are level within this many average ranges, or this share of a tall pattern's height. */
  levelRanges: 0.7,
  levelHeightPct: 16,
  /** How far above its peaks, against its height, the decline into a flawless one begins. */
  leadPct: 20,
  /** How far back to the neckline price must close before the last low counts. */
  reboundPct: 25,
  maxFlaws: 0.95,
  /** A shape with more flaws than this is not reported until a breakout confirms it. */
  maxFormingFlaws: 0.3,
  /** It waits for a breakout as long as it took to form, within these limits. */
  minWaitDays: 20,
  maxWaitDays: 50,
};
export type ReversalRule = typeof REVERSAL_RULE;

export const lowerOf = (a: BarPoint, b: BarPoint): BarPoint => (exceeds(a.price, b.price) ? b : a);
export const higherOf = (a: BarPoint, b: BarPoint): BarPoint => (exceeds(b.price, a.price) ? b : a);
