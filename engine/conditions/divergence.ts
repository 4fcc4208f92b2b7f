import { RSI } from '@/engine/indicators';
import { exceeds, percentMove, type Side, type Turn } from '@/engine/series';
import type { Detection } from '@/engine/types';

import type { Condition } from './condition';

const RULE = {
  ...RSI,
  minDays: 5,
  maxDays: 30,
  /** The first low comes with a weak RSI, and the first high with a strong one. */
  weakRsi: 35,
  strongRsi: 65,
  minRsiGap: 3,
  /** The first turning point is the extreme of at least this many days before it. */
  leadDays: 10,
  /** In average ranges: how far the second low undercuts the first, and how far a close rebounds between them. */
  minUndercutRanges: 0.2,
  minReboundRanges: 1,
};

/** RSI as the side reads it: on the mirrored side, a strong RSI is a weak one. */
function strengthAt(side: Side, rsi: Float64Array, bar: number): number {
  return side.sign > 0 ? rsi[bar] : 100 - rsi[bar];
}

/** RSI follows closes, so its own trough can lie a bar to either side of the price's low. */
function weakestNear(side: Side, rsi: Float64Array, { bar }: Turn): number {
  return Math.min(strengthAt(side, rsi, bar - 1), strengthAt(side, rsi, bar), strengthAt(side, rsi, bar + 1));
}

function diverges(side: Side, rsi: Float64Array, first: Turn, second: Turn): boolean {
  const { close, atr } = side;
  const firstRsi = strengthAt(side, rsi, first.bar);
  const isLowerLowOnHigherRsi =
    second.bar - first.bar >= RULE.minDays &&
    first.reach >= RULE.leadDays &&
    exceeds(RULE.weakRsi, firstRsi) &&
    exceeds(strengthAt(side, rsi, second.bar), firstRsi + RULE.minRsiGap) &&
    exceeds(weakestNear(side, rsi, second), weakestNear(side, rsi, first) + RULE.minRsiGap) &&
    exceeds(first.price, second.price + RULE.minUndercutRanges * atr[second.bar]);
  if (!isLowerLowOnHigherRsi) return false;

  let rebounds = false;
  for (let bar = first.bar + 2; bar < second.bar; bar++) {
    if (exceeds(firstRsi, strengthAt(side, rsi, bar))) return false;
    rebounds ||= exceeds(close[bar], close[first.bar] + RULE.minReboundRanges * atr[first.bar]);
  }
  return rebounds;
}

function findDivergences(side: Side, rsi: Float64Array): Detection[] {
  const { troughs, sign, direction } = side;
  const found: Detection[] = [];
  troughs.forEach((second, position) => {
    const at = second.confirmedAt;
    if (!side.readable[at]) return;
    const earliest = Math.max(second.bar - Math.min(RULE.maxDays, second.reach), side.unbrokenFrom[at]);
    // The low to compare with is the lowest one that the new low has just undercut.
    let first: Turn | undefined;
    for (let earlier = position - 1; earlier >= 0 && troughs[earlier].bar >= earliest; earlier--) {
      if (!first || exceeds(first.price, troughs[earlier].price)) first = troughs[earlier];
    }
    if (!first || !diverges(side, rsi, first, second)) return;
    found.push({
      type: sign > 0 ? 'rsi_bull_divergence' : 'rsi_bear_divergence',
      direction,
      since: at,
      at,
      anchors: [first, second].map(({ bar, price }) => ({
        bar,
        price: price * sign,
        role: sign > 0 ? 'trough' : 'peak',
      })),
      figures: {
        divergenceDays: second.bar - first.bar,
        divergencePct: sign * percentMove(first.price, second.price),
        firstRsi: rsi[first.bar],
        secondRsi: rsi[second.bar],
      },
    });
  });
  return found;
}

/** Price makes a lower low while RSI makes a higher one. It is known once the second low is confirmed. */
export const divergence: Condition = {
  types: ['rsi_bull_divergence', 'rsi_bear_divergence'],
  thresholds: RULE,
  detect: ({ upright, mirrored }, { rsi }) =>
    findDivergences(upright, rsi).concat(findDivergences(mirrored, rsi)),
};
