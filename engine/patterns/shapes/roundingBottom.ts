import type { BarPoint } from '@/domain/signals';
import { bowlBetween } from '@/engine/patterns/bases/bowl';
import { trimmedTurn } from '@/engine/patterns/bases/tips';
import {
  anchorAt,
  levelLine,
  mark,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
} from '@/engine/patterns/core';
import { exceeds, meanOver, percentApart, type Side } from '@/engine/series';

const RULE = {
  ...SIZE_LIMITS,
  minDays: 30,
  minHeightPct: 8,
  minDepthRanges: 4,
  /** How far back up to the left rim a close must come before the bowl counts. */
  minRecoveryPct: 60,
  /** A close back under this share of the depth ends it. */
  relapsePct: 30,
  maxWaitDays: 15,
  minFloorPct: 40,
  maxHumpPct: 58,
  maxStepPct: 45,
  minWallPct: 8,
  minBalancePct: 40,
  minRoundnessPct: 75,
};

/** The bars before it that the left rim must top. */
const MIN_REACH = 5;

function shapeOf(side: Side, left: BarPoint, right: BarPoint, lowest: number): Shape | undefined {
  const height = left.price - lowest;
  const bowl = bowlBetween(side, left, right, RULE);
  if (!bowl || exceeds(RULE.minDepthRanges * meanOver(side.atr, left.bar, right.bar), height))
    return undefined;

  const days = right.bar - left.bar;
  const third = Math.floor(days / 3);
  const middleVolume = meanOver(side.volume, left.bar + third, right.bar - third);
  const recoveryPct = (100 * (right.price - lowest)) / height;
  return {
    seenAt: right.bar,
    startBar: left.bar,
    endBar: right.bar,
    anchors: [
      anchorAt(left, 'rim'),
      anchorAt(left, 'neckline'),
      anchorAt(bowl.bottom, 'bowl'),
      anchorAt(right, 'rim'),
    ],
    trigger: levelLine(left),
    invalidation: levelLine({ bar: right.bar, price: lowest + (RULE.relapsePct / 100) * height }),
    height,
    staleAfter: right.bar + RULE.maxWaitDays,
    qualityParts: {
      fit: mark(bowl.roundnessPct, 60, 94),
      symmetry: mark(bowl.balancePct, 20, 95),
      trend: mark(recoveryPct, 30, 100),
      volume: mark(middleVolume / meanOver(side.volume, left.bar, right.bar), 1.5, 0.4),
    },
    figures: { days, heightPct: percentApart(left.price, lowest), roundnessPct: bowl.roundnessPct },
  };
}

/** Adds a sighting for each close that takes the right wall higher, until price passes the left rim. */
function followRim(side: Side, left: BarPoint, shapes: Shape[]): void {
  const { close } = side;
  const finalBar = Math.min(left.bar + RULE.maxDays, close.length - 1);
  let lowest = Infinity;
  let toBeat = Infinity;
  for (let bar = left.bar + 1; bar <= finalBar && !exceeds(close[bar], left.price); bar++) {
    if (exceeds(lowest, close[bar])) {
      lowest = close[bar];
      toBeat = lowest + (RULE.minRecoveryPct / 100) * (left.price - lowest);
    }
    if (!exceeds(close[bar], toBeat)) continue;
    toBeat = close[bar];
    const shape = bar - left.bar >= RULE.minDays && shapeOf(side, left, { bar, price: toBeat }, lowest);
    if (shape) shapes.push(shape);
  }
}

/** A long, smooth bowl. It follows a rise as often as a fall, so no earlier trend is demanded. */
export const roundingBottom: PatternDetector = {
  upright: 'rounding_bottom',
  mirrored: 'rounding_top',
  thresholds: RULE,
  find(side) {
    const shapes: Shape[] = [];
    for (const { bar, reach } of side.peaks) {
      if (reach >= MIN_REACH) followRim(side, trimmedTurn(side, bar, 1), shapes);
    }
    return shapes;
  },
};
