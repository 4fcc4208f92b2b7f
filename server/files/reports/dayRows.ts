import { DAY_FIGURES, dayFigures } from '@/domain/market';
import { readFigure, TO_RECOMPUTE } from '@/server/files/cells/numbers';
import type { FileDay } from '@/server/files/downloads';

import { labelColumns, type Listing } from './listings';

const WIDTH = DAY_FIGURES.length;
const FIRST_CAPACITY = 8;

/** Gathers one day's rows in file order, without an object for each. */
export class DayRows {
  private readonly listings: Listing[] = [];
  private readonly ranks: number[] = [];
  private readonly rows: number[] = [];
  private figures = new Float64Array(FIRST_CAPACITY * WIDTH);

  /** `positions` gives the cell of each of `DAY_FIGURES`, or -1 where the file has no such column. */
  constructor(private readonly positions: readonly number[]) {}

  get firstRow(): number {
    return this.rows[0];
  }

  add(listing: Listing, cells: string[], row: number): void {
    const start = this.rows.length * WIDTH;
    if (start === this.figures.length) {
      const filled = this.figures;
      this.figures = new Float64Array(filled.length * 8);
      this.figures.set(filled);
    }
    const { figures, positions } = this;
    for (let at = 0; at < WIDTH; at++) {
      figures[start + at] =
        positions[at] < 0 ? TO_RECOMPUTE : readFigure(cells[positions[at]], DAY_FIGURES[at]);
    }
    this.listings.push(listing);
    this.ranks.push(listing.rank);
    this.rows.push(row);
  }

  /** The rows as columns, ordered by code. */
  toColumns(): Omit<FileDay, 'file' | 'date' | 'datedByName'> {
    const order = this.orderByCode();
    const rows = new Int32Array(order.length);
    for (let at = 0; at < order.length; at++) rows[at] = this.rows[order[at]];
    return {
      rows,
      ...labelColumns(this.listings, order),
      ...dayFigures((_, offset) => this.column(order, offset)),
    };
  }

  private column(order: Int32Array, offset: number): Float64Array {
    const { figures } = this;
    const column = new Float64Array(order.length);
    for (let at = 0; at < order.length; at++) column[at] = figures[order[at] * WIDTH + offset];
    return column;
  }

  private orderByCode(): Int32Array {
    const { ranks } = this;
    const order: number[] = [];
    for (let at = 0; at < ranks.length; at++) order.push(at);
    return new Int32Array(order.sort((a, b) => ranks[a] - ranks[b]));
  }
}
