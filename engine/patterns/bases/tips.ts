import type { BarPoint } from '@/domain/signals';
import type { Side } from '@/engine/series';

/** A chartist draws a base through the stray spikes that are common in small stocks. */
const WICK_RANGES = 0.75;

/** How far a bar reaches up (`outward` 1) or down (-1), counting no more of its wick than `longestWick`. */
export function tipOf(side: Side, bar: number, outward: 1 | -1, longestWick: number): number {
  const { open, high, low, close } = side;
  return outward > 0
    ? Math.min(high[bar], Math.max(open[bar], close[bar]) + longestWick)
    : Math.max(low[bar], Math.min(open[bar], close[bar]) - longestWick);
}

/** The top (`outward` 1) or bottom (-1) of a turning bar, without the part of its wick that is a spike. */
export function trimmedTurn(side: Side, bar: number, outward: 1 | -1): BarPoint {
  return { bar, price: tipOf(side, bar, outward, WICK_RANGES * side.atr[bar - 1]) };
}
