import type { BarPoint } from '@/domain/signals';
import { clamp, highestPoint, lowestPoint, type Side } from '@/engine/series';

const LEAD_BARS = { min: 15, max: 40 };

/** The move into a pattern is sought over as many bars as the pattern spans, within limits. */
export function leadStart(side: Side, startBar: number, endBar: number): number {
  const bars = clamp(endBar - startBar, LEAD_BARS.min, LEAD_BARS.max);
  return Math.max(side.unbrokenFrom[startBar], startBar - bars);
}

/** The high from which price fell into a pattern. */
export function declineInto(side: Side, startBar: number, endBar: number): BarPoint {
  return highestPoint(side, leadStart(side, startBar, endBar), startBar - 1);
}

/** The low from which price rose into a pattern. */
export function riseInto(side: Side, startBar: number, endBar: number): BarPoint {
  return lowestPoint(side, leadStart(side, startBar, endBar), startBar - 1);
}
