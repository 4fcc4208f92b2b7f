import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE, followsRise, withLevelLine } from '@/engine/patterns/corridors';
import { exceeds } from '@/engine/series';

const RULE = {
  ...CORRIDOR_RULE,
  minTouches: 5,
  levelPct: 20,
  maxSlopePct: 22,
  maxOffCentrePct: 14,
  maxWickPct: 9,
};

/** Highs at one level and lows at another. It leans with the trend that led into it. */
export const rectangle: PatternDetector = {
  upright: 'rectangle',
  mirrored: 'rectangle',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    slopes: (upper, lower) => !exceeds(Math.max(Math.abs(upper), Math.abs(lower)), RULE.maxSlopePct),
    refine(side, corridor) {
      const roofed = followsRise(side, corridor)
        ? withLevelLine(side, corridor, 'upper', RULE.levelPct)
        : undefined;
      return roofed && withLevelLine(side, roofed, 'lower', RULE.levelPct);
    },
  }),
};
