import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';
import { exceeds } from '@/engine/series';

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
    slopes: (upper, lower) => !exceeds(Math.max(Math.abs(upper), Math.abs(lower)), RULE.maxSlopePct),
    leansWithTrend: true,
    levelLines: ['upper', 'lower'],
  }),
};
