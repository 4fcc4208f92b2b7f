import { exceeds, meanClose, tieMargin, type Side } from '@/engine/series';

/** The eye reads a stretch of any length as about this many strokes, in which one-day spikes are lost. */
const SLICES = 14;
/** The lowest part of a dip, as a share of its depth, whose weight decides where its centre is. */
const FLOOR_SHARE = 0.6;

/** A dip as seen from afar. */
export interface Profile {
  /** From the mean of its two ends to its lowest slice. */
  depth: number;
  /** How much of the box of that depth lies above the closes. */
  hollowPct: number;
  /** The highest rally with lower prices on both sides, against the depth. */
  humpPct: number;
  centreBar: number;
}

function sliceMeans(side: Side, from: number, to: number): number[] {
  const means: number[] = [];
  for (let slice = 1, start = from; slice <= SLICES; slice++) {
    const end = from + (((slice * (to - from + 1)) / SLICES + 0.5) | 0);
    means.push(meanClose(side, start, end - 1));
    start = end;
  }
  return means;
}

/** The largest fall met on the way out from the lowest slice, leftward (`step` -1) or rightward (1). */
function humpOf(means: number[], lowest: number, step: 1 | -1): number {
  let highest = means[lowest];
  let hump = 0;
  for (let slice = lowest; slice >= 0 && slice < SLICES; slice += step) {
    highest = Math.max(highest, means[slice]);
    hump = Math.max(hump, highest - means[slice]);
  }
  return hump;
}

/** The profile of the closes `from`..`to`, if they dip under both ends. */
export function profileOf(side: Side, from: number, to: number): Profile | undefined {
  const means = sliceMeans(side, from, to);
  let lowest = 0;
  for (let slice = 1; slice < SLICES; slice++) if (exceeds(means[lowest], means[slice])) lowest = slice;
  if (lowest === 0 || lowest === SLICES - 1) return undefined;

  const depth = (means[0] + means[SLICES - 1]) / 2 - means[lowest];
  let filled = 0;
  let weight = 0;
  let moment = 0;
  for (let slice = 0; slice < SLICES; slice++) {
    const share = (means[slice] - means[lowest]) / depth;
    const sunk = Math.max(0, FLOOR_SHARE - share);
    filled += share;
    weight += sunk;
    moment += sunk * (slice + 0.5);
  }
  const centre = (moment / weight / SLICES) * (to - from);
  return {
    depth,
    // The box runs between the middles of the end slices, so half of each lies outside it.
    hollowPct: 100 * (1 - (filled - 1) / (SLICES - 1)),
    humpPct: (100 * Math.max(humpOf(means, lowest, -1), humpOf(means, lowest, 1))) / depth,
    centreBar: from + Math.round(centre + tieMargin(centre)),
  };
}
