import type { BarPoint } from '@/domain/signals';
import { SIZE_LIMITS } from '@/engine/patterns/core';

export const CORRIDOR_RULE = {
  ...SIZE_LIMITS,
  /** A kind that chance draws easily is allowed fewer. */
  maxFlaws: 0.9,
  minTouches: 4,
  /** Beyond this length, two touches of each line are a coincidence. */
  maxFourTouchDays: 40,
  /** A turning point touches a line within this share of the distance between the lines. */
  touchPct: 20,
  /** Each touch of a level line comes within this share of the first swing. */
  levelPct: 15,
  /** Between the first and last touch, a close may lie this many average ranges outside a line. */
  maxPokeRanges: 0.2,
  /** How many average ranges a later close may slip beyond the far line, which the next touch then redraws. */
  slipRanges: 0,
  /** How long it may wait for a breakout after its last touch: a share of its length, and a limit. */
  maxWaitPct: 55,
  maxWaitDays: 40,
};
export type CorridorRule = typeof CORRIDOR_RULE;

/** How long a corridor of so many days waits for a breakout. */
export function waitOf(days: number): number {
  return Math.min(CORRIDOR_RULE.maxWaitDays, Math.ceil((CORRIDOR_RULE.maxWaitPct * days) / 100));
}

/** Two trendlines between which price has swung from side to side. */
export interface Corridor {
  seenAt: number;
  /** Alternately on one line and the other. */
  touches: BarPoint[];
  startsOnPeak: boolean;
  /** The two extremes that each line passes through. */
  upper: BarPoint[];
  lower: BarPoint[];
  /** How far each line climbs from the first touch to the last, in percent of their distance at the first. */
  upperClimbPct: number;
  lowerClimbPct: number;
}
