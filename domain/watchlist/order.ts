interface Ordered {
  order: number;
}

export function inOrder<Entry extends Ordered>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((a, b) => a.order - b.order);
}

export function orderAfter(entries: readonly Ordered[]): number {
  return Math.max(-1, ...entries.map((entry) => entry.order)) + 1;
}

/** Puts one entry at `position`, counted from 0, or at the nearer end, and numbers all of them afresh. */
export function reordered<Entry extends Ordered>(
  entries: readonly Entry[],
  isMoved: (entry: Entry) => boolean,
  position: number,
): Entry[] {
  const result = inOrder(entries).filter((entry) => !isMoved(entry));
  result.splice(Math.max(0, position), 0, ...entries.filter(isMoved));
  return result.map((entry, order) => ({ ...entry, order }));
}
