import type { FileDay } from '@/server/files/downloads';

import type { FigureTable } from './figureTable';
import { labelColumns, type Listing } from './listings';

function inOrder(values: number[], order: Int32Array): Int32Array {
  const ordered = new Int32Array(order.length);
  for (let at = 0; at < order.length; at++) ordered[at] = values[order[at]];
  return ordered;
}

/** Gathers one day's rows in file order, without an object for each. */
export class DayRows {
  private readonly listings: Listing[] = [];
  private readonly ranks: number[] = [];
  private readonly rows: number[] = [];
  private readonly places: number[] = [];

  get firstRow(): number {
    return this.rows[0];
  }

  /** `place` is that of the row's figures in their table. */
  add(listing: Listing, place: number, row: number): void {
    this.listings.push(listing);
    this.ranks.push(listing.rank);
    this.rows.push(row);
    this.places.push(place);
  }

  /** The rows as columns, ordered by code. */
  toColumns(figures: FigureTable): Omit<FileDay, 'file' | 'date' | 'datedByName'> {
    const order = this.orderByCode();
    return {
      rows: inOrder(this.rows, order),
      ...labelColumns(this.listings, order),
      ...figures.columns(inOrder(this.places, order)),
    };
  }

  private orderByCode(): Int32Array {
    const { ranks } = this;
    const order: number[] = [];
    for (let at = 0; at < ranks.length; at++) order.push(at);
    return new Int32Array(order.sort((a, b) => ranks[a] - ranks[b]));
  }
}
