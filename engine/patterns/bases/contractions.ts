import type { BarPoint } from '@/domain/signals';
import { exceeds, highestPoint, lowestPoint, type Side } from '@/engine/series';

import { trimmedTurn } from './tips';

export const CONTRACTION_RULE = {
  /** Each pullback's depth against that of the one before. */
  minShrinkPct: 22,
  maxShrinkPct: 75,
  /** How far under and over the base's first high a later one may be, against the first pullback. */
  maxShortfallPct: 35,
  maxOvershootPct: 25,
};

/** Shorter moves are noise, not swings. */
const MIN_BARS = { rally: 3, pullback: 2 };

export interface Pullback {
  high: BarPoint;
  low: BarPoint;
  depth: number;
}

/** The deepest fall from the high of `highBar` up to `lastBar`. */
export function pullbackFrom(side: Side, highBar: number, lastBar: number): Pullback {
  const high = trimmedTurn(side, highBar, 1);
  const low = trimmedTurn(side, lowestPoint(side, highBar + 1, lastBar).bar, -1);
  return { high, low, depth: high.price - low.price };
}

function contracts({ high, low, depth }: Pullback, before: Pullback, first: Pullback): boolean {
  const shrinkPct = (100 * depth) / before.depth;
  const offsetPct = (100 * (high.price - first.high.price)) / first.depth;
  return (
    high.bar - before.low.bar >= MIN_BARS.rally &&
    low.bar - high.bar >= MIN_BARS.pullback &&
    !exceeds(CONTRACTION_RULE.minShrinkPct, shrinkPct) &&
    !exceeds(shrinkPct, CONTRACTION_RULE.maxShrinkPct) &&
    !exceeds(-offsetPct, CONTRACTION_RULE.maxShortfallPct) &&
    !exceeds(offsetPct, CONTRACTION_RULE.maxOvershootPct)
  );
}

/**
 * Splits the bars from `first` to the low at `lastBar` into pullbacks, each from the highest high after the low of
 * the one before. Undefined unless every one of them contracts.
 */
export function contractionsTo(side: Side, first: Pullback, lastBar: number): Pullback[] | undefined {
  const pullbacks = [first];
  for (let before = first; before.low.bar < lastBar; before = pullbacks[pullbacks.length - 1]) {
    const highBar = highestPoint(side, before.low.bar + 1, lastBar).bar;
    if (highBar === lastBar) return undefined;
    const next = pullbackFrom(side, highBar, lastBar);
    if (!contracts(next, before, first)) return undefined;
    pullbacks.push(next);
  }
  return pullbacks;
}
