import type { BarPoint } from '@/domain/signals';
import { highestClose, largestStep, lowestClose } from '@/engine/patterns/bases/closes';
import {
  CONTRACTION_RULE,
  contractionsTo,
  pullbackFrom,
  type Pullback,
} from '@/engine/patterns/bases/contractions';
import { trimmedTurn } from '@/engine/patterns/bases/tips';
import {
  anchorAt,
  largestSetback,
  levelLine,
  mark,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
} from '@/engine/patterns/core';
import {
  exceeds,
  highestPoint,
  meanOver,
  percentApart,
  percentMove,
  type Side,
  type Turn,
} from '@/engine/series';

const RULE = {
  ...SIZE_LIMITS,
  maxDays: 130,
  ...CONTRACTION_RULE,
  /** The base starts at the highest high of so many days, which rose by so much. */
  trendDays: 50,
  minRisePct: 20,
  /** The first pullback against that rise. */
  maxRetracePct: 67,
  minPullbacks: 2,
  minFirstDays: 3,
  minFirstPct: 8,
  maxFirstPct: 35,
  /** From close to close, so that a lone spike makes no pullback. */
  minFirstRanges: 2.4,
  maxLastPct: 12,
  /** The last pullback against the first, in depth and in daily volume. */
  maxLastSharePct: 60,
  maxVolumePct: 100,
  /** Against the first pullback: the largest one-day move, and how far a close may slip under the last low. */
  maxStepPct: 65,
  maxSlipPct: 10,
  /** The largest swing, against the first pullback, that may hide inside one of the drawn legs. */
  maxSetbackPct: 62,
  /** Long enough for another pullback, though never longer than the base so far. */
  maxWaitDays: 40,
};

const depthPctOf = ({ high, low }: Pullback): number => percentApart(high.price, low.price);

function shapeOf(side: Side, lead: BarPoint, first: Pullback, trough: Turn): Shape | undefined {
  const pullbacks = contractionsTo(side, first, trough.bar);
  if (!pullbacks || pullbacks.length < RULE.minPullbacks) return undefined;
  const last = pullbacks[pullbacks.length - 1];
  const startBar = first.high.bar;
  const lastSharePct = (100 * last.depth) / first.depth;
  const volumePct =
    (100 * meanOver(side.volume, last.high.bar + 1, trough.bar)) /
    meanOver(side.volume, startBar, first.low.bar);
  const closingDepth =
    highestClose(side, startBar - 1, startBar + 1) - lowestClose(side, startBar, trough.bar).price;
  const turns = pullbacks.flatMap(({ high, low }) => [anchorAt(high, 'peak'), anchorAt(low, 'trough')]);
  const fallsShort =
    first.low.bar - startBar < RULE.minFirstDays ||
    exceeds(RULE.minFirstPct, depthPctOf(first)) ||
    exceeds(RULE.minFirstRanges * meanOver(side.atr, startBar, trough.bar), closingDepth) ||
    exceeds(depthPctOf(last), RULE.maxLastPct) ||
    exceeds(lastSharePct, RULE.maxLastSharePct) ||
    exceeds(volumePct, RULE.maxVolumePct) ||
    exceeds(100 * largestStep(side, startBar, trough.bar), RULE.maxStepPct * first.depth) ||
    exceeds(100 * largestSetback(side, turns), RULE.maxSetbackPct * first.depth);
  if (fallsShort) return undefined;

  const priorRisePct = percentMove(lead.price, first.high.price);
  return {
    seenAt: trough.confirmedAt,
    startBar,
    endBar: trough.bar,
    anchors: [anchorAt(lead, 'lead'), ...turns, anchorAt(last.high, 'neckline')],
    trigger: levelLine(last.high),
    invalidation: levelLine({
      bar: trough.bar,
      price: last.low.price - (RULE.maxSlipPct / 100) * first.depth,
    }),
    height: first.depth,
    staleAfter: trough.bar + Math.min(RULE.maxWaitDays, trough.bar - startBar),
    qualityParts: {
      fit: mark(lastSharePct, 85, 25),
      symmetry: mark(Math.abs(last.high.price - first.high.price) / first.depth, 0.5, 0),
      trend: mark(priorRisePct, 0, 70),
      volume: mark(volumePct, 130, 30),
    },
    figures: {
      pullbacks: pullbacks.length,
      firstPullbackPct: depthPctOf(first),
      lastPullbackPct: depthPctOf(last),
      priorRisePct,
    },
  };
}

/** Adds a sighting for each trough after `top` that ends a run of contractions, until price leaves the base. */
function followBase(side: Side, top: Turn, shapes: Shape[]): void {
  const lead = lowestClose(side, top.bar - RULE.trendDays, top.bar - 1);
  if (exceeds(RULE.minRisePct, percentMove(lead.price, trimmedTurn(side, top.bar, 1).price))) return;
  for (const trough of side.troughs) {
    if (trough.bar - top.bar < RULE.minDays) continue;
    if (trough.bar - top.bar > RULE.maxDays || exceeds(trough.price, top.price)) return;
    const first = pullbackFrom(side, top.bar, trough.bar);
    const isNoBase =
      exceeds(depthPctOf(first), RULE.maxFirstPct) ||
      exceeds(100 * first.depth, RULE.maxRetracePct * (first.high.price - lead.price)) ||
      highestPoint(side, top.bar, first.low.bar).bar !== top.bar;
    if (isNoBase) return;
    const shape = shapeOf(side, lead, first, trough);
    if (shape) shapes.push(shape);
  }
}

/** Volatility contraction: after a rise, ever shallower pullbacks from about one level, on drying volume. */
export const vcp: PatternDetector = {
  upright: 'vcp',
  thresholds: RULE,
  find(side) {
    const shapes: Shape[] = [];
    for (const top of side.peaks) if (top.reach >= RULE.trendDays) followBase(side, top, shapes);
    return shapes;
  },
};
