import { clamp } from '@/utils/numbers';

/** Rows from `first` up to, but without, `end`. */
export interface Span {
  first: number;
  end: number;
}

export interface Outlook {
  /** Rows in the list. */
  count: number;
  /** How many rows may be drawn, unless more are needed. */
  capacity: number;
  /** The rows that cannot wait. */
  needed: Span;
  isGoingUp: boolean;
}

/** Of the drawn rows that are not needed, this share stays behind the scroll, in case it turns. */
const SHARE_BEHIND = 0.3;

const sizeOf = ({ first, end }: Span): number => end - first;

export const covers = (outer: Span, inner: Span): boolean =>
  outer.first <= inner.first && outer.end >= inner.end;

/**
 * The rows to draw next, and about how many steps are due. They grow to the capacity and move ahead of the scroll
 * by one new row a step. If that would leave out a needed row, they go all the way, and the backlog is infinite.
 */
export function nextSpan(
  drawn: Span,
  { count, capacity, needed, isGoingUp }: Outlook,
): Span & { backlog: number } {
  // It never falls with the capacity, as a keyboard would then take away the row whose sheet is open.
  const fullSize = Math.min(count, Math.max(capacity, sizeOf(drawn), sizeOf(needed)));
  const size = clamp(sizeOf(drawn) + 1, sizeOf(needed), fullSize);
  const from = (first: number): Span => ({ first, end: first + size });

  const behind = Math.floor((size - sizeOf(needed)) * SHARE_BEHIND);
  const goal = clamp(isGoingUp ? needed.end + behind - size : needed.first - behind, 0, count - size);
  const stepped = from(clamp(goal, drawn.first - 1, drawn.end + 1 - size));
  const canStep = drawn.end <= count && size <= sizeOf(drawn) + 1 && covers(stepped, needed);
  return canStep
    ? { ...stepped, backlog: Math.abs(goal - drawn.first) + fullSize - sizeOf(drawn) }
    : { ...from(goal), backlog: Infinity };
}

/** The row that each cell shows. A cell keeps its row for as long as that is in the span. */
export function refill(cells: readonly number[], { first, end }: Span): number[] {
  const kept = cells.slice(0, end - first);
  const incoming: number[] = [];
  for (let row = first; row < end; row++) if (!kept.includes(row)) incoming.push(row);
  return kept.map((row) => (row >= first && row < end ? row : incoming.shift()!)).concat(incoming);
}
