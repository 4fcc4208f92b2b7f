import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';
import { exceeds } from '@/engine/series';

const RULE = {
  ...CORRIDOR_RULE,
  minTouches: 5,
  minSlopePct: 20,
  maxSlopePct: 150,
  minNarrowingPct: 38,
  slipRanges: 0.3,
};

/** Two falling lines that converge, because the highs fall faster than the lows. */
export const fallingWedge: PatternDetector = {
  upright: 'falling_wedge',
  mirrored: 'rising_wedge',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    slopes: (upper, lower) =>
      exceeds(-lower, RULE.minSlopePct) &&
      !exceeds(-lower, RULE.maxSlopePct) &&
      !exceeds(RULE.minNarrowingPct, lower - upper),
  }),
};
