import type { PatternDetector, Shape } from '@/engine/patterns/core';
import type { Side } from '@/engine/series';

import { mirrorCorridor, type Corridor, type CorridorRule } from './corridor';
import { corridorsFromPeaks } from './search';
import { corridorShape } from './shape';

interface CorridorKind {
  /** Judges how far the two lines climb, in percent of their first distance. */
  slopes(upper: number, lower: number): boolean;
  /** Turns a corridor with such slopes down, or redraws it. */
  refine?(side: Side, corridor: Corridor): Corridor | undefined;
}

/** A finder for one kind of corridor. */
export function amongCorridors(
  rule: CorridorRule,
  { slopes, refine }: CorridorKind,
): PatternDetector['find'] {
  return (side, { upright, mirrored }) => {
    const shapes: Shape[] = [];
    function consider(candidate: Corridor): void {
      const corridor = refine ? refine(side, candidate) : candidate;
      const shape = corridor && corridorShape(side, corridor, rule);
      if (shape) shapes.push(shape);
    }
    for (const own of corridorsFromPeaks(side)) {
      if (own.touches.length >= rule.minTouches && slopes(own.upperClimbPct, own.lowerClimbPct))
        consider(own);
    }
    for (const other of corridorsFromPeaks(side === upright ? mirrored : upright)) {
      if (other.touches.length >= rule.minTouches && slopes(-other.lowerClimbPct, -other.upperClimbPct))
        consider(mirrorCorridor(other));
    }
    return shapes;
  };
}
