import { Refusal } from '@/server/refusal';
import { groupBy } from '@/utils/collections';

import type { Page } from './table';

export interface FilePage extends Page {
  file: string;
  /** The first date on the page. With the total, it tells one request's pages from another's. */
  date?: string;
}

/** Replies that hold part of their total must add up to it. */
export function checkPages(pages: readonly FilePage[]): void {
  for (const request of groupBy(pages, (page) => `${page.date} ${page.totalCount}`).values()) {
    const rowCounts = new Map(request.map((page) => [page.number, page.rowCount]));
    const rowCount = [...rowCounts.values()].reduce((sum, count) => sum + count, 0);
    const { totalCount } = request[0];
    if (rowCount >= totalCount) continue;
    throw new Refusal(
      `${request.map((page) => page.file).join(', ')}: a page is missing, with only ${rowCount} items of a totalCount of ${totalCount}. Give all the day's pages together, or ask again with numOfRows=${totalCount}.`,
    );
  }
}
