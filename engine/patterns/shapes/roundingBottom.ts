import type { BarPoint } from '@/domain/signals';
import { bowlBetween } from '@/engine/patterns/bases/bowl';
import { trimmedTurn } from '@/engine/patterns/bases/tips';
import {
  anchorAt,
  declineInto,
  flawOf,
  levelLine,
  mark,
  riseInto,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
  type Tolerance,
} from '@/engine/patterns/core';
import {
  exceeds,
  largestStep,
  meanVolume,
  newColumn,
  percentApart,
  tieMargin,
  type Side,
} from '@/engine/series';

const RULE = {
  ...SIZE_LIMITS,
  minDays: 30,
  minHeightPct: 8,
  /** How far back up to the left rim a close must come before the bowl counts. */
  minRecoveryPct: 50,
  /** A close back under this share of the depth ends it. */
  relapsePct: 25,
  maxWaitDays: 15,
  /** Its curve is all that it has, so it is allowed fewer flaws than a cup. */
  maxFlaws: 0.55,
};

/** They add to the flaws of its bowl. */
const TOLERANCES = {
  /** A short bowl passes for an ordinary swing unless it is very smooth. */
  days: { fine: 50, fatal: 18 },
  /** The largest move within a tenth of its days, in percent of its depth: 36 for a parabola. */
  lurch: { fine: 46, fatal: 82 },
  /** A loose fit counts against it a second time. */
  roundness: { fine: 83, fatal: 73 },
} satisfies Record<string, Tolerance>;

/** The bars before it that the left rim must top. A bowl often starts at the last minor high of a plateau. */
const MIN_REACH = 3;
/** The bowl is measured afresh whenever its right wall has grown by this share of its depth. */
const REFIT_STEP = 0.04;

function shapeOf(side: Side, left: BarPoint, lowest: number, right: BarPoint): Shape | undefined {
  const heightPct = percentApart(left.price, lowest);
  if (exceeds(RULE.minHeightPct, heightPct)) return undefined;
  const days = right.bar - left.bar;
  const bowl = bowlBetween(side, left, lowest, right, RULE.maxFlaws - flawOf(days, TOLERANCES.days));
  if (!bowl) return undefined;
  const height = left.price - lowest;
  const lurchPct = (100 * largestStep(side, left.bar, right.bar, Math.round(days / 10))) / height;
  const flaws =
    bowl.flaws + flawOf(lurchPct, TOLERANCES.lurch) + flawOf(bowl.roundnessPct, TOLERANCES.roundness);
  if (exceeds(flaws, RULE.maxFlaws)) return undefined;

  const third = Math.floor(days / 3);
  const middleVolume = meanVolume(side, left.bar + third, right.bar - third);
  const leadIn = declineInto(side, left.bar, right.bar).price - riseInto(side, left.bar, right.bar).price;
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
      trend: mark(leadIn / height, 0, 1.5),
      volume: mark(middleVolume / meanVolume(side, left.bar, right.bar), 1.5, 0.4),
    },
    figures: {
      days,
      heightPct,
      roundnessPct: bowl.roundnessPct,
    },
  };
}

/** Adds a sighting for each close that takes the right wall higher, until price passes the left rim. */
function followRim(side: Side, nextRise: Int32Array, left: BarPoint, fromBar: number, shapes: Shape[]): void {
  const { close } = side;
  const finalBar = Math.min(left.bar + RULE.maxDays, close.length - 1);
  const margin = tieMargin(left.price);
  const ceiling = left.price + margin;
  const firstBar = Math.max(left.bar + RULE.minDays, fromBar - RULE.maxWaitDays);
  // Many rims have been passed by the first day that counts, which spares them the walk.
  if (firstBar > finalBar || close[firstBar] > ceiling || close[left.bar + 1] > ceiling) return;
  let lowest = Infinity;
  let toBeat = Infinity;
  for (let bar = nextRise[left.bar + 1]; bar <= finalBar; bar = nextRise[bar]) {
    const price = close[bar];
    if (price > ceiling) return;
    if (close[bar - 1] < lowest - margin) {
      lowest = close[bar - 1];
      toBeat = lowest + (RULE.minRecoveryPct / 100) * (left.price - lowest);
    }
    if (price > toBeat + margin) {
      toBeat = price + REFIT_STEP * (left.price - lowest);
      const shape = bar >= firstBar && shapeOf(side, left, lowest, { bar, price });
      if (shape) shapes.push(shape);
    }
  }
}

/** For each bar, the next one that closes higher than the bar before it. Only there can a right wall grow. */
function nextRiseOf({ close }: Side): Int32Array {
  const links = newColumn(Int32Array, close.length);
  for (let bar = close.length - 1, next = close.length; bar > 0; bar--) {
    links[bar] = next;
    // `bar` if it rises, written without a branch.
    next -= Number(close[bar] > close[bar - 1]) * (next - bar);
  }
  return links;
}

/** A long, smooth bowl. It follows a rise as often as a fall, so no earlier trend is demanded. */
export const roundingBottom: PatternDetector = {
  upright: 'rounding_bottom',
  mirrored: 'rounding_top',
  thresholds: RULE,
  find(side, fromBar) {
    const shapes: Shape[] = [];
    const nextRise = nextRiseOf(side);
    for (const { bar, reach } of side.peaks) {
      if (reach >= MIN_REACH && side.readable[bar])
        followRim(side, nextRise, trimmedTurn(side, bar, 1), fromBar, shapes);
    }
    return shapes;
  },
};
