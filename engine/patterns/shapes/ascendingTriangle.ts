import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';
import { exceeds } from '@/engine/series';

const RULE = { ...CORRIDOR_RULE, minNarrowingPct: 40, slipRanges: 0.3 };

/** Highs at one level and higher lows on a line that climbs towards it. */
export const ascendingTriangle: PatternDetector = {
  upright: 'ascending_triangle',
  mirrored: 'descending_triangle',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    slopes: (upper, lower) =>
      !exceeds(Math.abs(upper), RULE.levelPct) && !exceeds(RULE.minNarrowingPct, lower),
    levelLines: ['upper'],
  }),
};
