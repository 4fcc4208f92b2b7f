import { RSI } from '@/engine/indicators';
import { exceeds, percentMove, type Side, type Turn } from '@/engine/series';
import type { Detection } from '@/engine/types';

const RULE = {
  ...RSI,
  minDays: 5,
  maxDays: 30,
  minRsiGap: 1,
  /** The first turning point is the extreme of at least this many days before it. */
  leadDays: 10,
  /** How far RSI stands above its second low at some point between the two. */
  minRsiRebound: 5,
  /** How far RSI may dip under the line that joins its two lows. */
  maxRsiDip: 2,
};

/** RSI follows closes, so its own low can lie two bars before the price's, or one after. */
function lowestCloseNear({ close }: Side, { bar }: Turn): number {
  let lowest = bar - 2;
  for (let near = bar - 1; near <= bar + 1; near++) if (exceeds(close[lowest], close[near])) lowest = near;
  return lowest;
}

/** Whether RSI has two distinct lows at these bars, which a rising line can join from below. */
function makesHigherLow({ sign }: Side, rsi: Float64Array, from: number, to: number): boolean {
  const first = sign * rsi[from];
  const second = sign * rsi[to];
  if (!exceeds(second, first + RULE.minRsiGap)) return false;
  let rebounds = false;
  for (let bar = from + 1; bar < to; bar++) {
    const onLine = first + ((second - first) * (bar - from)) / (to - from);
    if (exceeds(onLine, sign * rsi[bar] + RULE.maxRsiDip)) return false;
    rebounds ||= exceeds(sign * rsi[bar], second + RULE.minRsiRebound);
  }
  return rebounds;
}

function closesStayAbove({ close }: Side, first: Turn, second: Turn): boolean {
  const slope = (second.price - first.price) / (second.bar - first.bar);
  for (let bar = first.bar; bar < second.bar; bar++) {
    if (exceeds(first.price + slope * (bar - first.bar), close[bar])) return false;
  }
  return true;
}

function diverges(side: Side, rsi: Float64Array, first: Turn, second: Turn): boolean {
  return (
    first.reach >= RULE.leadDays &&
    second.bar - first.bar >= RULE.minDays &&
    exceeds(side.sign * rsi[second.bar], side.sign * rsi[first.bar] + RULE.minRsiGap) &&
    makesHigherLow(side, rsi, lowestCloseNear(side, first), lowestCloseNear(side, second)) &&
    closesStayAbove(side, first, second)
  );
}

/** The nearest earlier low that the one at `position` undercuts and diverges from. */
function firstLowOf(side: Side, rsi: Float64Array, position: number): Turn | undefined {
  const { troughs, unbrokenFrom } = side;
  const second = troughs[position];
  const earliest = Math.max(
    second.bar - Math.min(RULE.maxDays, second.reach),
    unbrokenFrom[second.confirmedAt],
  );
  for (let earlier = position - 1; earlier >= 0 && troughs[earlier].bar >= earliest; earlier--) {
    if (diverges(side, rsi, troughs[earlier], second)) return troughs[earlier];
  }
  return undefined;
}

export const DIVERGENCE_THRESHOLDS = { rsi_bull_divergence: RULE, rsi_bear_divergence: RULE };

/** Price makes a lower low while RSI makes a higher one. It is known once the second low is confirmed. */
export function findDivergences(side: Side, rsi: Float64Array, fromBar: number): Detection[] {
  const { troughs, sign, direction } = side;
  const role = sign > 0 ? 'trough' : 'peak';
  const found: Detection[] = [];
  for (let position = 1; position < troughs.length; position++) {
    const second = troughs[position];
    if (second.confirmedAt < fromBar || second.reach < RULE.minDays || !side.readable[second.confirmedAt])
      continue;
    const first = firstLowOf(side, rsi, position);
    if (!first) continue;
    found.push({
      type: sign > 0 ? 'rsi_bull_divergence' : 'rsi_bear_divergence',
      direction,
      since: second.confirmedAt,
      at: second.confirmedAt,
      anchors: [first, second].map(({ bar, price }) => ({ bar, price: sign * price, role })),
      figures: {
        divergenceDays: second.bar - first.bar,
        divergencePct: sign * percentMove(first.price, second.price),
        firstRsi: rsi[lowestCloseNear(side, first)],
        secondRsi: rsi[lowestCloseNear(side, second)],
      },
    });
  }
  return found;
}
