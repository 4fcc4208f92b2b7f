import { overallQuality, type SignalKey } from '@/domain/signals';
import { exceeds, percentApart, type Series, type Side } from '@/engine/series';
import type { Detection } from '@/engine/types';

import { followSightings } from './overlap';
import { reportLife } from './report';
import type { PatternDetector, Shape, Sighting } from './shape';

function meetsLimits(
  { startBar, endBar, anchors, qualityParts }: Shape,
  { thresholds }: PatternDetector,
): boolean {
  if (thresholds.minQuality && overallQuality(qualityParts) < thresholds.minQuality) return false;
  if (endBar - startBar < thresholds.minDays || endBar - startBar > thresholds.maxDays) return false;
  let top = -Infinity;
  let bottom = Infinity;
  for (const { price, role } of anchors) {
    if (role === 'lead') continue;
    top = Math.max(top, price);
    bottom = Math.min(bottom, price);
  }
  return !exceeds(thresholds.minHeightPct, percentApart(top, bottom));
}

/** Runs detectors whose shapes are rival readings of a chart through the one life cycle. */
export function detectFamily(family: readonly PatternDetector[], series: Series): Detection[] {
  const sightings: Sighting[] = [];
  function look(detector: PatternDetector, type: SignalKey, side: Side): void {
    for (const shape of detector.find(side, series)) {
      if (side.readable[shape.startBar] && meetsLimits(shape, detector))
        sightings.push({ type, side, shape });
    }
  }
  for (const detector of family) {
    look(detector, detector.upright, series.upright);
    if (detector.mirrored) look(detector, detector.mirrored, series.mirrored);
  }
  return followSightings(sightings, series.upright.close.length - 1).map(reportLife);
}
