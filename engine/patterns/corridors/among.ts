import { byFlaws, type PatternDetector, type Shape } from '@/engine/patterns/core';

import { mirrorCorridor, type Corridor, type CorridorRule } from './corridor';
import { withLevelLine, type LineName } from './level';
import { corridorsOf } from './search';
import { corridorShape } from './shape';
import { followsRise } from './trend';

interface CorridorKind {
  /** Judges how far the two lines climb, in percent of their first distance. */
  slopes(upper: number, lower: number): boolean;
  /** Whether it belongs only to the side on which price rose into it. */
  leansWithTrend?: boolean;
  /** The lines that are drawn level. */
  levelLines?: readonly LineName[];
}

/** A finder for one kind of corridor. */
export function amongCorridors(
  rule: CorridorRule,
  { slopes, leansWithTrend, levelLines = [] }: CorridorKind,
): PatternDetector['find'] {
  const { minTouches, levelPct } = rule;
  return (side, { upright }) => {
    const shapes: Shape[] = [];
    const isUpright = side === upright;
    for (const found of corridorsOf(upright)) {
      const { touches, upperClimbPct, lowerClimbPct } = found;
      if (touches.length < minTouches) continue;
      const fits = isUpright ? slopes(upperClimbPct, lowerClimbPct) : slopes(-lowerClimbPct, -upperClimbPct);
      if (!fits || (leansWithTrend && followsRise(upright, found) !== isUpright)) continue;
      let corridor: Corridor | undefined = isUpright ? found : mirrorCorridor(found);
      for (const line of levelLines) corridor &&= withLevelLine(side, corridor, line, levelPct);
      const shape = corridor && corridorShape(side, corridor, rule);
      if (shape) shapes.push(shape);
    }
    return shapes.sort(byFlaws);
  };
}
