import {
  anchorAt,
  balance,
  declineInto,
  fadingVolumeMark,
  levelLine,
  mark,
  reboundBar,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
} from '@/engine/patterns/core';
import { exceeds, highestPoint, meanOver, percentApart, type Side, type Turn } from '@/engine/series';

const RULE = { ...SIZE_LIMITS, levelRanges: 0.7, minHeightRanges: 2 };

function shapeOf(side: Side, first: Turn, second: Turn): Shape | undefined {
  const days = second.bar - first.bar;
  const range = meanOver(side.atr, first.bar, second.bar);
  const peak = highestPoint(side, first.bar + 1, second.bar - 1);
  const floor = exceeds(first.price, second.price) ? second : first;
  const height = peak.price - floor.price;
  if (exceeds(RULE.minHeightRanges * range, height)) return undefined;
  const lead = declineInto(side, first.bar, second.bar);
  if (!exceeds(lead.price, peak.price)) return undefined;
  const staleAfter = second.bar + days;
  const seenAt = reboundBar(side, second, second.price + height / 3, staleAfter);
  if (seenAt === undefined) return undefined;
  return {
    seenAt,
    startBar: first.bar,
    endBar: second.bar,
    anchors: [
      anchorAt(lead, 'lead'),
      anchorAt(first, 'trough'),
      anchorAt(peak, 'peak'),
      anchorAt(peak, 'neckline'),
      anchorAt(second, 'trough'),
    ],
    trigger: levelLine(peak),
    invalidation: levelLine(floor),
    height,
    staleAfter,
    qualityParts: {
      fit: mark(Math.abs(first.price - second.price) / height, 0.3, 0),
      symmetry: mark(balance(peak.bar - first.bar, second.bar - peak.bar), 0, 0.9),
      trend: mark((lead.price - floor.price) / height, 0.8, 2.5),
      volume: fadingVolumeMark(side, first.bar, second.bar),
    },
    figures: { days, heightPct: percentApart(peak.price, floor.price) },
  };
}

/** Two lows at one level after a decline, with one clear rally between them. */
export const doubleBottom: PatternDetector = {
  upright: 'double_bottom',
  mirrored: 'double_top',
  thresholds: RULE,
  find(side) {
    const shapes: Shape[] = [];
    side.troughs.forEach((second, position) => {
      const tolerance = RULE.levelRanges * side.atr[second.bar];
      for (let earlier = position - 1; earlier >= 0; earlier--) {
        const first = side.troughs[earlier];
        if (second.bar - first.bar > RULE.maxDays) break;
        if (exceeds(first.price, second.price + tolerance)) continue;
        const isLevel = !exceeds(second.price - tolerance, first.price);
        const shape = isLevel && second.bar - first.bar >= RULE.minDays && shapeOf(side, first, second);
        if (shape) shapes.push(shape);
        break;
      }
    });
    return shapes;
  },
};
