import { byFlaws, type PatternDetector, type Shape } from '@/engine/patterns/core';
import type { Side } from '@/engine/series';

import { mirrorCorridor, type Corridor, type CorridorRule } from './corridor';
import { corridorsOf } from './search';
import { corridorShape } from './shape';
import { followsRise } from './trend';

interface CorridorKind {
  /** Judges how far the two lines climb, in percent of their first distance. */
  slopes(upper: number, lower: number): boolean;
  /** Whether it belongs only to the side on which price rose into it. */
  leansWithTrend?: boolean;
  /** Turns a corridor with such slopes down, or redraws it. */
  refine?(side: Side, corridor: Corridor): Corridor | undefined;
}

/** A finder for one kind of corridor. */
export function amongCorridors(
  rule: CorridorRule,
  { slopes, leansWithTrend, refine }: CorridorKind,
): PatternDetector['find'] {
  return (side, { upright }) => {
    const shapes: Shape[] = [];
    const isUpright = side === upright;
    for (const found of corridorsOf(upright)) {
      const { touches, upperClimbPct, lowerClimbPct } = found;
      const fits = isUpright ? slopes(upperClimbPct, lowerClimbPct) : slopes(-lowerClimbPct, -upperClimbPct);
      if (!fits || touches.length < rule.minTouches) continue;
      if (leansWithTrend && followsRise(upright, found) !== isUpright) continue;
      const candidate = isUpright ? found : mirrorCorridor(found);
      const corridor = refine ? refine(side, candidate) : candidate;
      const shape = corridor && corridorShape(side, corridor, rule);
      if (shape) shapes.push(shape);
    }
    return shapes.sort(byFlaws);
  };
}
