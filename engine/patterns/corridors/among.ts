import { byFlaws, type PatternDetector, type Shape } from '@/engine/patterns/core';
import { tieMargin } from '@/engine/series';

import type { Corridor, CorridorRule } from './corridor';
import { withLevelLine } from './level';
import { corridorsOf } from './search';
import { corridorShape } from './shape';
import { followsRise } from './trend';

/** Both ends are allowed. */
interface Bounds {
  min?: number;
  max?: number;
}

/** Its bounds are in percent of the first distance between the lines. */
interface CorridorKind {
  upperClimb?: Bounds;
  lowerClimb: Bounds;
  /** How much more the lower line climbs than the upper one. */
  narrowing?: Bounds;
  /** Whether it belongs only to the side on which price rose into it. */
  leansWithTrend?: boolean;
  /** Which lines are drawn level. */
  level?: 'upper' | 'both';
}

/** Widened just enough that a tie lies inside. */
function limitsOf({ min = -Infinity, max = Infinity }: Bounds = {}): Required<Bounds> {
  return { min: min - tieMargin(min), max: max + tieMargin(max) };
}

/** One branch for both ends: the outcome is too random for two to be cheap. */
function isOutside(value: number, { min, max }: Required<Bounds>): boolean {
  return (value - min) * (max - value) < 0;
}

/** A finder for one kind of corridor. Corridors look the same upside down, so they are sought on real prices alone. */
export function amongCorridors(rule: CorridorRule, kind: CorridorKind): PatternDetector['find'] {
  const { minTouches, levelPct } = rule;
  const { leansWithTrend, level } = kind;
  const [upperClimb, lowerClimb, narrowing] = [kind.upperClimb, kind.lowerClimb, kind.narrowing].map(
    limitsOf,
  );
  return ({ sign }, fromBar, { upright }) => {
    const shapes: Shape[] = [];
    const isUpright = sign > 0;
    for (const found of corridorsOf(upright, fromBar)) {
      const lower = isUpright ? found.lowerClimbPct : -found.upperClimbPct;
      if (isOutside(lower, lowerClimb)) continue;
      const upper = isUpright ? found.upperClimbPct : -found.lowerClimbPct;
      if (isOutside(upper, upperClimb) || isOutside(lower - upper, narrowing)) continue;
      if (found.touches.length < minTouches) continue;
      if (leansWithTrend && followsRise(upright, found) !== isUpright) continue;
      let corridor: Corridor | undefined = found;
      if (level) corridor = withLevelLine(upright, corridor, isUpright, levelPct);
      if (level === 'both') corridor &&= withLevelLine(upright, corridor, !isUpright, levelPct);
      const shape = corridor && corridorShape(upright, corridor, rule, sign);
      if (shape) shapes.push(shape);
    }
    return shapes.sort(byFlaws);
  };
}
