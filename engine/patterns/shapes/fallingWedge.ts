import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';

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
    lowerClimb: { min: -RULE.maxSlopePct, max: -RULE.minSlopePct },
    narrowing: { min: RULE.minNarrowingPct },
  }),
};
