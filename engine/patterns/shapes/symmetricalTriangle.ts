import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';

const RULE = { ...CORRIDOR_RULE, maxFlaws: 0.8, minSlopePct: 14, minNarrowingPct: 42 };

/** Lower highs and higher lows between two converging lines. It leans with the trend that led into it. */
export const symmetricalTriangle: PatternDetector = {
  upright: 'symmetrical_triangle',
  mirrored: 'symmetrical_triangle',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    upperClimb: { max: -RULE.minSlopePct },
    lowerClimb: { min: RULE.minSlopePct },
    narrowing: { min: RULE.minNarrowingPct },
    leansWithTrend: true,
  }),
};
