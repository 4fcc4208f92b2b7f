import type { BarPoint } from '@/domain/signals';
import { SIZE_LIMITS } from '@/engine/patterns/core';
import { exceeds } from '@/engine/series';

export const REVERSAL_RULE = {
  ...SIZE_LIMITS,
  minHeightRanges: 2,
  minQuality: 42,
  /** Two lows are level within this many average ranges, or this share of a tall pattern's height. */
  levelRanges: 0.65,
  levelHeightPct: 16,
  /** The decline into it begins above its peaks, or at most this many average ranges below them. */
  leadSlackRanges: 1,
  /** The mean close before the first low, in percent of the way up to the peaks. */
  minApproachPct: 35,
  /** Shares of the height, beyond the noise of daily bars. */
  maxStrayPct: 15,
  maxSetbackPct: 55,
  maxWickPct: 9,
  /** How far back to the neckline price must close before the last low counts. */
  reboundPct: 25,
  /** It waits for a breakout as long as it took to form, within these limits. */
  minWaitDays: 20,
  maxWaitDays: 50,
};
export type ReversalRule = typeof REVERSAL_RULE;

export const lowerOf = (a: BarPoint, b: BarPoint): BarPoint => (exceeds(a.price, b.price) ? b : a);
export const higherOf = (a: BarPoint, b: BarPoint): BarPoint => (exceeds(b.price, a.price) ? b : a);

export function areLevel(
  a: BarPoint,
  b: BarPoint,
  range: number,
  height: number,
  rule: ReversalRule,
): boolean {
  return !exceeds(
    Math.abs(a.price - b.price),
    Math.max(rule.levelRanges * range, (rule.levelHeightPct / 100) * height),
  );
}

/** The most average ranges by which level lows so many days apart can differ, before their height is known. */
export function widestLevelRanges(days: number): number {
  return Math.min(2, 0.6 + days / 50);
}
