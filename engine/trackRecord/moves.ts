import type { Bars } from '@/engine/types';

/** Moves are whole millionths of the entry price, so that an unchanged price is exactly 0. */
export const MOVE_UNITS = 1_000_000;

/** Stands where there is no move. */
export const NO_MOVE = 2 ** 31 - 1;

/**
 * For each of the market's days, a holder's move from the next day's open to the close `horizon` trading days
 * after that day. A stock halted or delisted by then counts at its last close. There is none without a next
 * open, or where the market's history ends too soon.
 */
export function movesAfter(
  { day, open, close }: Bars,
  holderScales: number[],
  horizon: number,
  dayCount: number,
): Int32Array {
  const moves = new Int32Array(dayCount).fill(NO_MOVE);
  for (let entry = 0, exit = 0; entry < day.length; entry++) {
    const known = day[entry] - 1;
    if (known < 0 || known + horizon >= dayCount) continue;
    while (exit + 1 < day.length && day[exit + 1] <= known + horizon) exit++;
    const growth = (close[exit] * holderScales[exit]) / (open[entry] * holderScales[entry]);
    moves[known] = Math.min(NO_MOVE - 1, Math.round((growth - 1) * MOVE_UNITS));
  }
  return moves;
}
