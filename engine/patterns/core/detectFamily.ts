import type { SignalKey } from '@/domain/signals';
import { exceeds, percentApart, type Series, type Side } from '@/engine/series';
import type { Detection } from '@/engine/types';

import { lastsTo } from './life';
import { followSightings } from './overlap';
import { reportLife } from './report';
import type { PatternDetector, Shape, Sighting } from './shape';

/** Drift grows with the root of time, so a long shape must be taller than a short one to be more than drift. */
const MIN_HEIGHT_PCT_A_ROOT_DAY = 0.9;

function meetsLimits({ startBar, endBar, anchors }: Shape, { thresholds }: PatternDetector): boolean {
  if (endBar - startBar < thresholds.minDays || endBar - startBar > thresholds.maxDays) return false;
  let top = -Infinity;
  let bottom = Infinity;
  for (const { price, role } of anchors) {
    if (role === 'lead') continue;
    top = Math.max(top, price);
    bottom = Math.min(bottom, price);
  }
  const driftPct = MIN_HEIGHT_PCT_A_ROOT_DAY * Math.sqrt(endBar - startBar);
  return !exceeds(Math.max(thresholds.minHeightPct, driftPct), percentApart(top, bottom));
}

function sightingsOf(family: readonly PatternDetector[], series: Series, fromBar: number): Sighting[] {
  const sightings: Sighting[] = [];
  function look(detector: PatternDetector, type: SignalKey, side: Side): void {
    for (const shape of detector.find(side, fromBar, series)) {
      if (side.readable[shape.startBar] && meetsLimits(shape, detector))
        sightings.push({ type, side, shape });
    }
  }
  for (const detector of family) {
    look(detector, detector.upright, series.upright);
    if (detector.mirrored) look(detector, detector.mirrored, series.mirrored);
  }
  return sightings;
}

/** Runs detectors whose shapes are rival readings of a chart through the one life cycle. */
export function detectFamily(family: readonly PatternDetector[], series: Series, fromBar = 0): Detection[] {
  // Earlier patterns can block a recent one or cut it short, but never make one. So most stocks need only a look
  // at their last bars, and the rest their whole history.
  if (fromBar > 0 && !sightingsOf(family, series, fromBar).some((sighting) => lastsTo(sighting, fromBar)))
    return [];
  return followSightings(sightingsOf(family, series, 0), series.upright.close.length - 1)
    .filter(({ at }) => at >= fromBar)
    .map(reportLife);
}
