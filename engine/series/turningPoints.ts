import type { BarPoint } from '@/domain/signals';

import { exceeds, tieMargin } from './compare';

/** The finest scale: a turning point is the extreme of this many bars on either side. */
const TURN_BARS = 2;
/** A close this many average ranges away confirms a turn on the very next bar. */
const SWIFT_TURN_RANGES = 1.5;
const MAX_REACH = 120;

export interface Turn extends BarPoint {
  /** The bar at whose close it became known. */
  confirmedAt: number;
  /** Its scale: how many bars before it stayed short of its price, up to 120. */
  reach: number;
}

/** The troughs of a series in bar order, which is also their order of confirmation. Of equal lows the first counts. */
export function findTroughs(low: Float64Array, close: Float64Array, atr: Float64Array): Turn[] {
  const troughs: Turn[] = [];
  for (let bar = TURN_BARS; bar < low.length - 1; bar++) {
    const price = low[bar];
    const margin = tieMargin(price);
    // One test for all three neighbours: the outcome is too random for three branches to be cheap.
    const isLowest =
      Number(low[bar - 2] > price + margin) &
      Number(low[bar - 1] > price + margin) &
      Number(low[bar + 1] >= price - margin);
    if (!isLowest) continue;

    const isSwift = exceeds(close[bar + 1], price + SWIFT_TURN_RANGES * atr[bar]);
    const confirmedAt = bar + (isSwift ? 1 : TURN_BARS);
    if (confirmedAt >= low.length || low[confirmedAt] < price - margin) continue;

    const limit = Math.min(bar, MAX_REACH);
    let reach = TURN_BARS;
    while (reach < limit && low[bar - reach - 1] > price + margin) reach++;
    troughs.push({ bar, price, confirmedAt, reach });
  }
  return troughs;
}
