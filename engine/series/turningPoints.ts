import type { BarPoint } from '@/domain/signals';

import { exceeds } from './compare';

/** The finest scale: a turning point is the extreme of this many bars on either side. */
const TURN_BARS = 2;
/** A close this many average ranges away confirms a turn on the very next bar. */
const SWIFT_TURN_RANGES = 1.5;
const MAX_REACH = 120;

/**
 * A class, like `Swing` and `Floor`: hundreds are kept until a stock is done. If V8 collects during the first
 * stock, it takes such object literals for long-lived ones ever after, which slows a whole scan by a tenth.
 */
export class Turn implements BarPoint {
  constructor(
    readonly bar: number,
    readonly price: number,
    /** The bar at whose close it became known. */
    readonly confirmedAt: number,
    /** Its scale: how many bars before it stayed short of its price, up to 120. */
    readonly reach: number,
  ) {}
}

/** The troughs of a series in bar order, which is also their order of confirmation. Of equal lows the first counts. */
export function findTroughs(
  low: Float64Array,
  close: Float64Array,
  atr: Float64Array,
  lastAsLow: Int32Array,
): Turn[] {
  const troughs: Turn[] = [];
  for (let bar = TURN_BARS; bar < low.length - 1; bar++) {
    const reach = bar - lastAsLow[bar] - 1;
    // One test for both sides: the outcome is too random for two branches to be cheap.
    const isLowest = Number(reach >= TURN_BARS) & Number(lastAsLow[bar + 1] === bar);
    if (!isLowest) continue;

    const price = low[bar];
    const isSwift = exceeds(close[bar + 1], price + SWIFT_TURN_RANGES * atr[bar]);
    const confirmedAt = bar + (isSwift ? 1 : TURN_BARS);
    if (confirmedAt >= low.length || lastAsLow[confirmedAt] < bar) continue;
    troughs.push(new Turn(bar, price, confirmedAt, Math.min(reach, MAX_REACH)));
  }
  return troughs;
}
