import type { BarAnchor, BarPoint } from '@/domain/signals';
import {
  CONTRACTION_RULE,
  contractionsTo,
  pullbackFrom,
  type Pullback,
} from '@/engine/patterns/bases/contractions';
import { trimmedTurn } from '@/engine/patterns/bases/tips';
import {
  anchorAt,
  flawOf,
  largestSetback,
  levelLine,
  mark,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
  type Tolerance,
} from '@/engine/patterns/core';
import {
  exceeds,
  highestClose,
  highestPoint,
  largestStep,
  lowestClose,
  meanClose,
  meanRange,
  meanVolume,
  percentApart,
  percentMove,
  type Side,
  type Turn,
} from '@/engine/series';

const RULE = {
  ...SIZE_LIMITS,
  maxDays: 130,
  ...CONTRACTION_RULE,
  /** The base starts at the highest high of so many days, after a rise of so much. */
  trendDays: 50,
  minRisePct: 20,
  minPullbacks: 2,
  minFirstPct: 8,
  maxFirstPct: 35,
  maxLastPct: 15,
  /** How far a close may slip under the last low, against the first pullback. */
  maxSlipPct: 10,
  /** Long enough for another pullback, though never longer than the base so far. */
  maxWaitDays: 40,
  maxFlaws: 0.8,
};

const TOLERANCES = {
  /** The first pullback, in percent of the rise before it. */
  retrace: { fine: 60, fatal: 108 },
  /** How far its mean close is above that of the trend's days, in percent of the first pullback. */
  advance: { fine: 55, fatal: 0 },
  /** How far the last high is from the first, in percent of the first pullback. */
  offset: { fine: 12, fatal: 42 },
  /** From close to close, so that a lone spike makes no pullback. */
  firstRanges: { fine: 3, fatal: 1.4 },
  /** The last pullback in percent of the first, in depth and in daily volume. */
  lastShare: { fine: 45, fatal: 75 },
  volume: { fine: 80, fatal: 114 },
  /** In percent of the first pullback: the largest one-day move, and the largest swing hidden in a drawn leg. */
  step: { fine: 50, fatal: 105 },
  setback: { fine: 45, fatal: 85 },
} satisfies Record<string, Tolerance>;

/** The last low lies at least this share of the first pullback above the first low. */
const MIN_LIFT_SHARE = 0.25;

const depthPctOf = ({ high, low }: Pullback): number => percentApart(high.price, low.price);

function shapeOf(side: Side, lead: BarPoint, first: Pullback, trough: Turn): Shape | undefined {
  const pullbacks = contractionsTo(side, first, trough.bar);
  if (!pullbacks || pullbacks.length < RULE.minPullbacks) return undefined;
  const last = pullbacks[pullbacks.length - 1];
  if (exceeds(depthPctOf(last), RULE.maxLastPct)) return undefined;
  const startBar = first.high.bar;
  const lastSharePct = (100 * last.depth) / first.depth;
  const volumePct =
    (100 * meanVolume(side, last.high.bar + 1, trough.bar)) / meanVolume(side, startBar, first.low.bar);
  const closingDepth =
    highestClose(side, startBar - 1, startBar + 1) - lowestClose(side, startBar, trough.bar).price;
  const turns: BarAnchor[] = [];
  for (const { high, low } of pullbacks) turns.push(anchorAt(high, 'peak'), anchorAt(low, 'trough'));
  const pctOfFirst = (move: number): number => (100 * move) / first.depth;
  const offsetPct = pctOfFirst(Math.abs(last.high.price - first.high.price));
  const advance =
    meanClose(side, startBar, trough.bar) - meanClose(side, startBar - RULE.trendDays, startBar);
  const flaws =
    flawOf(pctOfFirst(advance), TOLERANCES.advance) +
    flawOf(offsetPct, TOLERANCES.offset) +
    flawOf((100 * first.depth) / (first.high.price - lead.price), TOLERANCES.retrace) +
    flawOf(closingDepth / meanRange(side, startBar, trough.bar), TOLERANCES.firstRanges) +
    flawOf(lastSharePct, TOLERANCES.lastShare) +
    flawOf(volumePct, TOLERANCES.volume) +
    flawOf(pctOfFirst(largestStep(side, startBar, trough.bar)), TOLERANCES.step) +
    flawOf(pctOfFirst(largestSetback(side, turns)), TOLERANCES.setback);
  if (exceeds(flaws, RULE.maxFlaws)) return undefined;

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
      symmetry: mark(offsetPct, 50, 0),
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
  let first: Pullback | undefined;
  for (const trough of side.troughs) {
    const days = trough.bar - top.bar;
    if (days <= 0) continue;
    if (days > RULE.maxDays || exceeds(trough.price, top.price)) return;
    if (!first || exceeds(side.low[first.low.bar], trough.price)) {
      first = pullbackFrom(side, top.bar, trough.bar);
      const isNoBase =
        exceeds(depthPctOf(first), RULE.maxFirstPct) ||
        exceeds(lead.price, first.low.price) ||
        highestPoint(side, top.bar, first.low.bar).bar !== top.bar;
      if (isNoBase) return;
    } else if (
      days >= RULE.minDays &&
      exceeds(trough.price, first.low.price + MIN_LIFT_SHARE * first.depth)
    ) {
      const shape = !exceeds(RULE.minFirstPct, depthPctOf(first)) && shapeOf(side, lead, first, trough);
      if (shape) shapes.push(shape);
    }
  }
}

/** Volatility contraction: after a rise, ever shallower pullbacks from about one level, mostly on drying volume. */
export const vcp: PatternDetector = {
  upright: 'vcp',
  thresholds: RULE,
  find(side, fromBar) {
    const shapes: Shape[] = [];
    const firstBar = fromBar - RULE.maxWaitDays - RULE.maxDays;
    for (const top of side.peaks)
      if (top.bar >= firstBar && top.reach >= RULE.trendDays) followBase(side, top, shapes);
    return shapes;
  },
};
