import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';

const RULE = {
  ...CORRIDOR_RULE,
  maxFlaws: 0.6,
  minTouches: 5,
  levelPct: 20,
  maxSlopePct: 22,
};

/** Highs at one level and lows at another. It leans with the trend that led into it. */
export const rectangle: PatternDetector = {
  upright: 'rectangle',
  mirrored: 'rectangle',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    upperClimb: { min: -RULE.maxSlopePct, max: RULE.maxSlopePct },
    lowerClimb: { min: -RULE.maxSlopePct, max: RULE.maxSlopePct },
    leansWithTrend: true,
    level: 'both',
  }),
};
