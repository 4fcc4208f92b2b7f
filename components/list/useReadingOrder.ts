import { useEffect } from 'react';

/** Longer than a finger rests between two flicks. */
const REST_MS = 250;

const indexOf = (cell: HTMLElement): number => Number(cell.dataset.index);

/** A cell that is moved loses the focus and a screen reader's cursor, so the focused or middle one stays put. */
function sortCells(scroller: HTMLElement): void {
  const cells = [...scroller.querySelectorAll<HTMLElement>('[data-index]')];
  cells.sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);

  for (let at = fixed + 1; at < cells.length; at++)
    if (cells[at - 1].nextSibling !== cells[at]) cells[at - 1].after(cells[at]);
  for (let at = fixed - 1; at >= 0; at--)
    if (cells[at + 1].previousSibling !== cells[at]) cells[at + 1].before(cells[at]);
}

/**
 * Tab and screen readers follow the document's order, which recycling upsets. A fling has no time to move cells, so
 * they are sorted once the list has neither scrolled nor rendered for a moment, and just before Tab moves the focus.
 */
export function useReadingOrder(scroller: HTMLElement | null, isScrolling: boolean): void {
  useEffect(() => {
    if (!scroller || isScrolling) return;
    const timer = setTimeout(() => sortCells(scroller), REST_MS);
    return () => clearTimeout(timer);
  });

  useEffect(() => {
    if (!scroller) return;
    const sortForTab = ({ key }: KeyboardEvent): void => {
      if (key === 'Tab') sortCells(scroller);
    };
    // Captured, since a text field keeps its keys from bubbling.
    document.addEventListener('keydown', sortForTab, true);
    return () => document.removeEventListener('keydown', sortForTab, true);
  }, [scroller]);
}
