import type { BarPoint } from '@/domain/signals';
import { flawOf } from '@/engine/patterns/core';

/** Percentages are of the corridor's length. */
const TOLERANCE = {
  longestLegPct: { fine: 38, fatal: 58 },
  /** A long first crossing is really the move into the pattern, and leaves its mouth empty. */
  firstLegPct: { fine: 26, fatal: 51 },
  /** From a line's first touch to its last, for the line on which that is shorter. */
  lineSpanPct: { fine: 52, fatal: 28 },
};

/** The days that the slowest crossing takes. */
export function longestLeg(touches: readonly BarPoint[]): number {
  let longest = 0;
  for (let leg = 1; leg < touches.length; leg++) {
    longest = Math.max(longest, touches[leg].bar - touches[leg - 1].bar);
  }
  return longest;
}

/** How unevenly alternating touches are spread along their two lines. */
export function spacingFlaws(touches: readonly BarPoint[]): number {
  const last = touches.length - 1;
  const odd = touches.length % 2;
  const dayPct = 100 / (touches[last].bar - touches[0].bar);
  const lineSpan = Math.min(
    touches[last - 1].bar - touches[odd].bar,
    touches[last].bar - touches[1 - odd].bar,
  );
  return (
    flawOf(dayPct * longestLeg(touches), TOLERANCE.longestLegPct) +
    flawOf(dayPct * (touches[1].bar - touches[0].bar), TOLERANCE.firstLegPct) +
    flawOf(dayPct * lineSpan, TOLERANCE.lineSpanPct)
  );
}
