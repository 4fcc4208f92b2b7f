import type { PatternDetector } from '@/engine/patterns/core';
import { amongCorridors, CORRIDOR_RULE } from '@/engine/patterns/corridors';

const RULE = { ...CORRIDOR_RULE, minSlopePct: 60, maxWidthChangePct: 30 };

/** Higher highs and higher lows between two near-parallel lines. It leans with its slope. */
export const risingChannel: PatternDetector = {
  upright: 'rising_channel',
  mirrored: 'falling_channel',
  thresholds: RULE,
  find: amongCorridors(RULE, {
    upperClimb: { min: RULE.minSlopePct },
    lowerClimb: { min: RULE.minSlopePct },
    narrowing: { min: -RULE.maxWidthChangePct, max: RULE.maxWidthChangePct },
  }),
};
