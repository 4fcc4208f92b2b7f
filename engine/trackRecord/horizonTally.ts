import { SIGNAL_KEYS, type Direction, type SignalKey } from '@/domain/signals';
import { MIN_TRACK_CASES, type HorizonRecord } from '@/domain/snapshot';
import type { Bars, Detection } from '@/engine/types';

import { movesAfter, NO_MOVE } from './moves';
import { moveStats } from './moveStats';

interface Cases {
  moves: number[];
  /** How many of them became known on each of the market's days. */
  countOn: Int32Array;
}

/** Every stock's move after one day, in ascending order. */
function movesOn(day: number, stocks: Int32Array[]): Int32Array {
  const moves = new Int32Array(stocks.length);
  let count = 0;
  for (const stock of stocks) if (stock[day] !== NO_MOVE) moves[count++] = stock[day];
  return moves.subarray(0, count).sort();
}

/** The moves over one horizon: after every signal, and for every stock on every day. */
export class HorizonTally {
  private readonly cases: Map<SignalKey, Record<Direction, Cases>>;
  private readonly movesOfStocks: Int32Array[] = [];
  private marketOn: Int32Array[] | undefined;

  constructor(
    private readonly days: number,
    private readonly dayCount: number,
  ) {
    const noCases = (): Cases => ({ moves: [], countOn: new Int32Array(dayCount) });
    this.cases = new Map(SIGNAL_KEYS.map((type) => [type, { bull: noCases(), bear: noCases() }]));
  }

  add(bars: Bars, holderScales: number[], detections: Detection[]): void {
    const moves = movesAfter(bars, holderScales, this.days, this.dayCount);
    this.movesOfStocks.push(moves);
    this.marketOn = undefined;
    for (const { type, direction, since, at, pattern } of detections) {
      if (pattern && pattern.state !== 'completed') continue;
      // A pattern counts from its breakout, and a run once, from its first day.
      const known = bars.day[pattern ? at : since];
      if (moves[known] === NO_MOVE) continue;
      const cases = this.cases.get(type)![direction];
      cases.moves.push(moves[known]);
      cases.countOn[known]++;
    }
  }

  record(type: SignalKey, direction: Direction): HorizonRecord | undefined {
    const { moves, countOn } = this.cases.get(type)![direction];
    if (moves.length < MIN_TRACK_CASES) return undefined;
    this.marketOn ??= Array.from({ length: this.dayCount }, (_, day) => movesOn(day, this.movesOfStocks));
    const sameDays = this.marketOn
      .map((dayMoves, day) => ({ moves: dayMoves, weight: countOn[day] }))
      .filter(({ weight }) => weight > 0);
    return {
      days: this.days,
      cases: moves.length,
      signal: moveStats([{ moves: new Int32Array(moves).sort(), weight: 1 }], direction),
      market: moveStats(sameDays, direction),
    };
  }
}
