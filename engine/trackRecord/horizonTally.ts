import { SIGNAL_KEYS, type Direction, type SignalKey } from '@/domain/signals';
import { MIN_TRACK_CASES, type HorizonRecord } from '@/domain/snapshot';
import type { Bars, Detection } from '@/engine/types';

import { movesAfter } from './moves';
import { moveStats } from './moveStats';

interface Cases {
  moves: number[];
  /** How many of them became known on each of the market's days. */
  countOn: Int32Array;
}

const ascending = (moves: number[]): Float64Array => new Float64Array(moves).sort();

/** The moves over one horizon: after every signal, and for every stock on every day. */
export class HorizonTally {
  private readonly cases: Map<SignalKey, Record<Direction, Cases>>;
  private readonly marketOn: number[][];
  private sortedMarketOn: Float64Array[] | undefined;

  constructor(
    private readonly days: number,
    private readonly dayCount: number,
  ) {
    const noCases = (): Cases => ({ moves: [], countOn: new Int32Array(dayCount) });
    this.cases = new Map(SIGNAL_KEYS.map((type) => [type, { bull: noCases(), bear: noCases() }]));
    this.marketOn = Array.from({ length: dayCount }, () => []);
  }

  add(bars: Bars, holderScales: number[], detections: Detection[]): void {
    const moves = movesAfter(bars, holderScales, this.days, this.dayCount);
    for (let day = 0; day < moves.length; day++) {
      if (!Number.isNaN(moves[day])) this.marketOn[day].push(moves[day]);
    }
    this.sortedMarketOn = undefined;
    for (const { type, direction, since, at, pattern } of detections) {
      if (pattern && pattern.state !== 'completed') continue;
      // A pattern counts from its breakout, and a run once, from its first day.
      const known = bars.day[pattern ? at : since];
      if (Number.isNaN(moves[known])) continue;
      const cases = this.cases.get(type)![direction];
      cases.moves.push(moves[known]);
      cases.countOn[known]++;
    }
  }

  record(type: SignalKey, direction: Direction): HorizonRecord | undefined {
    const { moves, countOn } = this.cases.get(type)![direction];
    if (moves.length < MIN_TRACK_CASES) return undefined;
    this.sortedMarketOn ??= this.marketOn.map(ascending);
    const sameDays = this.sortedMarketOn
      .map((dayMoves, day) => ({ moves: dayMoves, weight: countOn[day] }))
      .filter(({ weight }) => weight > 0);
    return {
      days: this.days,
      cases: moves.length,
      signal: moveStats([{ moves: ascending(moves), weight: 1 }], direction),
      market: moveStats(sameDays, direction),
    };
  }
}
