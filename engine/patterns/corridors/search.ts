import { oncePer } from '@/engine/patterns/core';
import { exceeds, type Side, type Turn } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor } from './corridor';
import { CorridorFit } from './fit';

/** A turning point counts in a corridor up to this many times as long as the stretch that it outdoes. */
const SPAN_PER_REACH = { first: 4, later: 12 };
/** A later peak this many average ranges above the first ends the search. */
const OVERSHOOT_RANGES = 0.8;

/**
 * Every corridor that starts on its highest peak, or one nearly as high. Those that climb, or start on a trough,
 * are found on the other side.
 */
export const corridorsFromPeaks = oncePer((side: Side): Corridor[] => {
  const { peaks, troughs, atr, readable } = side;
  const corridors: Corridor[] = [];
  const fit = new CorridorFit(side);
  let firstTrough = 0;
  for (let start = 0; start < peaks.length; start++) {
    const first = peaks[start];
    const maxDays = Math.min(CORRIDOR_RULE.maxDays, SPAN_PER_REACH.first * first.reach);
    if (maxDays < CORRIDOR_RULE.minDays || !readable[first.bar]) continue;
    while (firstTrough < troughs.length && troughs[firstTrough].bar <= first.bar) firstTrough++;

    const ceiling = first.price + OVERSHOOT_RANGES * atr[first.bar];
    fit.restart(first);
    let peak = start + 1;
    let trough = firstTrough;
    while (peak < peaks.length || trough < troughs.length) {
      const isPeak =
        trough === troughs.length || (peak < peaks.length && comesFirst(peaks[peak], troughs[trough]));
      const turn = isPeak ? peaks[peak++] : troughs[trough++];
      const days = turn.bar - first.bar;
      if (days > maxDays || exceeds(turn.price, ceiling)) break;
      if (days > SPAN_PER_REACH.later * turn.reach) continue;
      fit.add(turn, isPeak);
      const corridor = days >= CORRIDOR_RULE.minDays && fit.corridor();
      if (corridor) corridors.push(corridor);
    }
  }
  return corridors;
});

/** One wide bar can be both a peak and a trough; they are then taken in the order in which they became known. */
function comesFirst(peak: Turn, trough: Turn): boolean {
  return peak.bar === trough.bar ? peak.confirmedAt <= trough.confirmedAt : peak.bar < trough.bar;
}
