import type { Bars } from '@/engine/types';

import { newColumn } from './column';
import { exceeds } from './compare';

const GATE = {
  maxHaltDays: 10,
  /** The daily limit is 30%; only listing days and the last days before delisting go beyond it. */
  maxMovePct: 31,
  windowBars: 20,
  maxCoarseBars: 6,
  minRangePct: 0.9,
};

export interface Gate {
  /** The first bar of the unbroken stretch that holds each bar. A long halt or an unlimited move starts one. */
  unbrokenFrom: Int32Array;
  /** 1 where the last 20 bars are unbroken and lively enough for a shape to mean something. */
  readable: Uint8Array;
}

/** A bar with no price between its extremes: locked at the limit, one tick tall, or a handful of trades. */
function coarseness({ open, high, low, close }: Bars, bar: number): number {
  const opensAtExtreme = Number(open[bar] === high[bar]) | Number(open[bar] === low[bar]);
  const closesAtExtreme = Number(close[bar] === high[bar]) | Number(close[bar] === low[bar]);
  return opensAtExtreme & closesAtExtreme;
}

/** Keeps shapes off new listings, reopened and barely traded stocks, near-flat SPACs and one-tick ranges. */
export function gateOf(bars: Bars, atr: Float64Array): Gate {
  const { day, close } = bars;
  const unbrokenFrom = newColumn(Int32Array, close.length);
  const readable = newColumn(Uint8Array, close.length);
  const coarse = newColumn(Uint8Array, close.length);
  let coarseBars = 0;
  for (let bar = 1; bar < close.length; bar++) {
    const breaks =
      day[bar] - day[bar - 1] - 1 > GATE.maxHaltDays ||
      exceeds(100 * Math.abs(close[bar] - close[bar - 1]), GATE.maxMovePct * close[bar - 1]);
    unbrokenFrom[bar] = breaks ? bar : unbrokenFrom[bar - 1];

    const before = bar - GATE.windowBars;
    coarse[bar] = coarseness(bars, bar);
    coarseBars += coarse[bar] - (before > 0 ? coarse[before] : 0);
    readable[bar] = Number(
      before >= unbrokenFrom[bar] &&
        day[bar] - day[before] - GATE.windowBars <= GATE.maxHaltDays &&
        coarseBars <= GATE.maxCoarseBars &&
        !exceeds(GATE.minRangePct * close[bar], 100 * atr[bar]),
    );
  }
  return { unbrokenFrom, readable };
}
