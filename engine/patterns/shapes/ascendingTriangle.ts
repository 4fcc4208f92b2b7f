import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';

const RULE = { ...CORRIDOR_RULE, minNarrowingPct: 40, slipRanges: 0.3 };

/** Highs at one level and higher lows on a line that climbs towards it. */
export const ascendingTriangle: PatternDetector = {
  upright: 'ascending_triangle',
  mirrored: 'descending_triangle',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    upperClimb: { min: -RULE.levelPct, max: RULE.levelPct },
    lowerClimb: { min: RULE.minNarrowingPct },
    level: 'upper',
  }),
};
