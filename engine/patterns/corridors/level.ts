import type { BarPoint } from '@/domain/signals';
import { exceeds, highestPoint, lowestPoint, type Side } from '@/engine/series';

import type { Corridor } from './corridor';

/** The corridor with one line redrawn level through its extreme, if each touch of that line is near enough to it. */
export function withLevelLine(
  side: Side,
  corridor: Corridor,
  isUpper: boolean,
  levelPct: number,
): Corridor | undefined {
  const { seenAt, touches, startsOnPeak, upperClimbPct, lowerClimbPct } = corridor;
  const extreme: BarPoint = (isUpper ? highestPoint : lowestPoint)(
    side,
    touches[0].bar,
    touches[touches.length - 1].bar,
  );
  const tolerance = (levelPct / 100) * Math.abs(touches[0].price - touches[1].price);
  for (let position = isUpper === startsOnPeak ? 0 : 1; position < touches.length; position += 2) {
    if (exceeds(Math.abs(touches[position].price - extreme.price), tolerance)) return undefined;
  }
  const upper = isUpper ? [extreme] : corridor.upper;
  const lower = isUpper ? corridor.lower : [extreme];
  return { seenAt, touches, startsOnPeak, upper, lower, upperClimbPct, lowerClimbPct };
}
