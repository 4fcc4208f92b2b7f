import type { BarPoint } from '@/domain/signals';
import { CUP_RULE, cupsOf, type Cup } from '@/engine/patterns/bases/cup';
import { trimmedTurn } from '@/engine/patterns/bases/tips';
import {
  anchorAt,
  levelLine,
  mark,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
} from '@/engine/patterns/core';
import { exceeds, meanVolume, percentApart, type Side } from '@/engine/series';

const RULE = {
  ...SIZE_LIMITS,
  ...CUP_RULE,
  minHandleDays: 4,
  /** Nor may the handle last more than half as long as the cup. */
  maxHandleDays: 30,
  /** The handle's depth against the cup's. */
  minHandlePct: 16,
  maxHandlePct: 50,
};

/** A fall this far down the cup is a handle only once it has paused for a day. */
const PLUNGE_PCT = 42;
/** The handle's volume is compared with that of so many bars up to the right rim. */
const RIM_BARS = 10;

/** The lowest that the handle may close. */
const deepestAllowed = ({ crest, lowest }: Cup): number =>
  crest - (RULE.maxHandlePct / 100) * (crest - lowest);

function shapeOf(side: Side, cup: Cup, handle: BarPoint, seenAt: number, staleAfter: number): Shape {
  const { left, right, bowl, lowest, depthPct, rimGapPct, leadPct } = cup;
  const rimVolume = meanVolume(side, right.bar - RIM_BARS + 1, right.bar);
  return {
    seenAt,
    startBar: left.bar,
    endBar: handle.bar,
    anchors: [
      anchorAt(left, 'rim'),
      anchorAt(bowl.bottom, 'bowl'),
      anchorAt(right, 'rim'),
      anchorAt(right, 'neckline'),
      anchorAt(handle, 'handle'),
    ],
    trigger: levelLine(right),
    invalidation: levelLine({ bar: right.bar, price: deepestAllowed(cup) }),
    height: right.price - lowest,
    staleAfter,
    qualityParts: {
      fit: mark(bowl.roundnessPct, 50, 92),
      symmetry: mark(bowl.balancePct - rimGapPct, 0, 90),
      trend: mark(leadPct, 0, 150),
      volume: mark(meanVolume(side, right.bar + 1, seenAt) / rimVolume, 1.5, 0.4),
    },
    figures: {
      cupDays: right.bar - left.bar,
      heightPct: depthPct,
      handlePct: percentApart(right.price, handle.price),
      roundnessPct: bowl.roundnessPct,
    },
  };
}

/** A sighting for each new low of the handle. */
function followHandle(side: Side, cup: Cup): Shape[] {
  const { close } = side;
  const { left, right, lowest } = cup;
  const staleAfter = right.bar + Math.min(RULE.maxHandleDays, Math.floor((right.bar - left.bar) / 2));
  const deepest = deepestAllowed(cup);
  const shapes: Shape[] = [];
  let lowBar = right.bar + 2;
  for (let bar = right.bar + 1; bar <= Math.min(staleAfter, close.length - 1); bar++) {
    if (exceeds(close[bar], right.price) || exceeds(deepest, close[bar])) break;
    if (bar > lowBar && exceeds(close[lowBar], close[bar])) lowBar = bar;
    if (bar - right.bar < RULE.minHandleDays || lowBar === shapes.at(-1)?.endBar) continue;
    const price = Math.max(deepest, trimmedTurn(side, lowBar, -1).price);
    const depthPct = (100 * (right.price - price)) / (right.price - lowest);
    if (exceeds(RULE.minHandlePct, depthPct) || (bar === lowBar && exceeds(depthPct, PLUNGE_PCT))) continue;
    shapes.push(shapeOf(side, cup, { bar: lowBar, price }, bar, staleAfter));
  }
  return shapes;
}

/** A rounded dip between two level rims, then a short pullback that stays in its upper half. */
export const cupHandle: PatternDetector = {
  upright: 'cup_handle',
  mirrored: 'inverted_cup_handle',
  thresholds: RULE,
  find(side, fromBar) {
    const shapes: Shape[] = [];
    for (const cup of cupsOf(side, fromBar - RULE.maxHandleDays, RULE.minHandleDays))
      shapes.push(...followHandle(side, cup));
    return shapes;
  },
};
