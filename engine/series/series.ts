import type { Direction } from '@/domain/signals';
import type { Bars } from '@/engine/types';

import { averageTrueRange } from './averageRange';
import { newColumn } from './column';
import { gateOf, type Gate } from './gate';
import { lastAsLowOf } from './links';
import { runningTotals } from './totals';
import { findTroughs, Turn } from './turningPoints';

/**
 * A stock as a bullish rule reads it. The mirrored side holds every price negated, highs and lows swapped, so
 * the same rule finds its bearish twin there. Take percentages with `percentApart` and `percentMove`.
 */
export interface Side extends Bars, Gate {
  /** A price on this side times `sign` is the real price. */
  sign: 1 | -1;
  /** What a rise on this side really is. */
  direction: Direction;
  /** The average true range up to and including each bar. */
  atr: Float64Array;
  /** Running totals of the real closes, the average ranges and the volumes. */
  closeTotals: Float64Array;
  rangeTotals: Float64Array;
  volumeTotals: Float64Array;
  /** For each bar, the latest earlier one that reached as low, or as high; -1 if none did. */
  lastAsLow: Int32Array;
  lastAsHigh: Int32Array;
  troughs: Turn[];
  peaks: Turn[];
  /** The last result of each search that several detectors share. */
  findings: Map<unknown, { fromBar: number; found: unknown }>;
}

export interface Series {
  upright: Side;
  mirrored: Side;
}

function negated(prices: Float64Array): Float64Array {
  const result = newColumn(Float64Array, prices.length);
  for (let bar = 0; bar < prices.length; bar++) result[bar] = -prices[bar];
  return result;
}

/** The lows of one side, which are the highs of the other. */
interface Lows {
  lastAsLow: Int32Array;
  troughs: Turn[];
}

function lowsOf({ low, close }: Bars, atr: Float64Array): Lows {
  const lastAsLow = lastAsLowOf(low);
  return { lastAsLow, troughs: findTroughs(low, close, atr, lastAsLow) };
}

/** A loop, since `map` changes the kind of array that it returns once optimised, which slows every reader. */
function mirrorTurns(turns: Turn[]): Turn[] {
  const mirrored: Turn[] = [];
  for (const { bar, price, confirmedAt, reach } of turns)
    mirrored.push(new Turn(bar, -price, confirmedAt, reach));
  return mirrored;
}

/** Works out, once for a stock, all that its chart patterns and candles share. */
export function prepareSeries(bars: Bars): Series {
  const { day, volume } = bars;
  const atr = averageTrueRange(bars);
  const { unbrokenFrom, readable } = gateOf(bars, atr);
  const flipped = {
    day,
    volume,
    open: negated(bars.open),
    high: negated(bars.low),
    low: negated(bars.high),
    close: negated(bars.close),
  };
  const closeTotals = runningTotals(bars.close);
  const rangeTotals = runningTotals(atr);
  const volumeTotals = runningTotals(volume);
  const lows = lowsOf(bars, atr);
  const highs = lowsOf(flipped, atr);

  function sideOf({ open, high, low, close }: Bars, sign: 1 | -1, own: Lows, opposite: Lows): Side {
    const direction = sign > 0 ? 'bull' : 'bear';
    const peaks = mirrorTurns(opposite.troughs);
    return {
      sign,
      direction,
      day,
      open,
      high,
      low,
      close,
      volume,
      atr,
      unbrokenFrom,
      readable,
      closeTotals,
      rangeTotals,
      volumeTotals,
      lastAsLow: own.lastAsLow,
      lastAsHigh: opposite.lastAsLow,
      troughs: own.troughs,
      peaks,
      findings: new Map(),
    };
  }
  return { upright: sideOf(bars, 1, lows, highs), mirrored: sideOf(flipped, -1, highs, lows) };
}
