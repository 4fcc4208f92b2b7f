import type { RowOffsets } from './rowOffsets';

interface Held {
  element: HTMLElement;
  top?: number;
  isMeasured: boolean;
}

/** Measures the cells, and keeps each at its row's offset. */
export class Placement {
  private readonly held = new Map<number, Held>();

  constructor(private readonly offsets: RowOffsets) {}

  /** Returns the letting go. */
  hold(row: number, element: HTMLElement): () => void {
    this.held.set(row, { element, isMeasured: false });
    return () => void this.held.delete(row);
  }

  noteResize(element: Element): void {
    for (const cell of this.held.values()) if (cell.element === element) cell.isMeasured = false;
  }

  /** Returns how far that moved the row `anchor`. */
  update(anchor: number): number {
    let shift = 0;
    // Moved before they are measured too, so that the frame which paints them has no styles left to work out.
    this.move();
    this.held.forEach((cell, row) => {
      if (cell.isMeasured) return;
      const growth = this.offsets.setHeight(row, cell.element.offsetHeight);
      if (row < anchor) shift += growth;
      cell.isMeasured = true;
    });
    this.move();
    return shift;
  }

  private move(): void {
    this.held.forEach((cell, row) => {
      const top = this.offsets.topOf(row);
      if (top !== cell.top) cell.element.style.transform = `translate3d(0, ${top}px, 0)`;
      cell.top = top;
    });
  }
}
