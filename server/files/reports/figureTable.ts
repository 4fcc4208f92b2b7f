import { DAY_FIGURES, dayFigures, type DayFigures } from '@/domain/market';
import { readFigure, TO_RECOMPUTE } from '@/server/files/cells/numbers';

const WIDTH = DAY_FIGURES.length;
/** Room for a whole day. */
const FIRST_ROWS = 4096;

/** The figures of one report, row after row. It serves file after file, since fresh memory is slow. */
export class FigureTable {
  private figures = new Float64Array(FIRST_ROWS * WIDTH);
  private end = 0;

  clear(): void {
    this.end = 0;
  }

  /**
   * Reads a row's figures, and returns their place. `positions` gives the cell of each of `DAY_FIGURES`, or -1 where
   * the file has no such column.
   */
  add(cells: string[], positions: Int32Array): number {
    const place = this.end;
    if (place === this.figures.length) {
      const filled = this.figures;
      this.figures = new Float64Array(2 * filled.length);
      this.figures.set(filled);
    }
    const { figures } = this;
    for (let at = 0; at < WIDTH; at++) {
      figures[place + at] =
        positions[at] < 0 ? TO_RECOMPUTE : readFigure(cells[positions[at]], DAY_FIGURES[at]);
    }
    this.end += WIDTH;
    return place;
  }

  /** Copies the rows at these places into columns. */
  columns(places: Int32Array): DayFigures {
    return dayFigures((_, offset) => this.column(places, offset));
  }

  private column(places: Int32Array, offset: number): Float64Array {
    const { figures } = this;
    const column = new Float64Array(places.length);
    for (let at = 0; at < places.length; at++) column[at] = figures[places[at] + offset];
    return column;
  }
}
