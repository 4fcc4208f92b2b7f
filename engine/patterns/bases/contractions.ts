import type { BarPoint } from '@/domain/signals';
import { exceeds, highestPoint, lowestPoint, type Side } from '@/engine/series';

import { trimmedTurn } from './tips';

export const CONTRACTION_RULE = {
  /** Each pullback's depth against that of the one before. */
  minShrinkPct: 22,
  maxShrinkPct: 80,
  /** How far under and over the base's first high a later one may be, against the first pullback. */
  maxShortfallPct: 40,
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

/** The bar, of `from`..`to`, whose high starts the deepest fall to a later low. */
function startOfDeepestFall({ high, low }: Side, from: number, to: number): number {
  let highBar = from;
  let startBar = from;
  let deepest = 0;
  for (let bar = from + 1; bar <= to; bar++) {
    if (exceeds(high[highBar] - deepest, low[bar])) {
      deepest = high[highBar] - low[bar];
      startBar = highBar;
    }
    if (exceeds(high[bar], high[highBar])) highBar = bar;
  }
  return startBar;
}

/**
 * Splits the bars from `first` to the low at `lastBar` into pullbacks; undefined unless every one contracts. Each
 * is the deepest fall after the one before or, if that is only a dip low in the base, the fall from the highest high.
 */
export function contractionsTo(side: Side, first: Pullback, lastBar: number): Pullback[] | undefined {
  function contractionFrom(highBar: number, before: Pullback): Pullback | undefined {
    const pullback = highBar < lastBar && pullbackFrom(side, highBar, lastBar);
    return pullback && contracts(pullback, before, first) ? pullback : undefined;
  }

  const pullbacks = [first];
  for (let before = first; before.low.bar < lastBar; before = pullbacks[pullbacks.length - 1]) {
    const from = before.low.bar + 1;
    const next =
      contractionFrom(startOfDeepestFall(side, from, lastBar), before) ??
      contractionFrom(highestPoint(side, from, lastBar).bar, before);
    if (!next) return undefined;
    pullbacks.push(next);
  }
  return pullbacks;
}
