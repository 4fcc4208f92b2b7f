const rowOf = (cell: HTMLElement): number => Number(cell.dataset.index);

/**
 * Tab and screen readers follow the document's order, which recycling upsets. A cell that is moved loses the focus
 * and a screen reader's cursor, so the focused or middle one stays put.
 */
export function sortCells(track: HTMLElement): void {
  const cells = [...track.querySelectorAll<HTMLElement>('[data-index]')];
  cells.sort((a, b) => rowOf(a) - rowOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);

  for (let at = fixed + 1; at < cells.length; at++)
    if (cells[at - 1].nextSibling !== cells[at]) cells[at - 1].after(cells[at]);
  for (let at = fixed - 1; at >= 0; at--)
    if (cells[at + 1].previousSibling !== cells[at]) cells[at + 1].before(cells[at]);
}
