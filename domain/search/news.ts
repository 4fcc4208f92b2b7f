import type { Stock } from '@/domain/market';
import { hasStatus } from '@/domain/signals';
import type { IndexedGroup, SearchIndex } from '@/domain/snapshot';

import { acceptedGroups } from './match';
import type { SearchQuery } from './query';

/** Trading days since a signal was last news: a pattern's breakout, and otherwise the day it was first seen. */
function newsAge(group: IndexedGroup, row: number): number {
  return group.state !== 'forming' && hasStatus(group.type) ? group.age : group.sinceAge[row];
}

/** For each stock, the trading days since the latest news among its accepted signals. */
export function newsAges(index: SearchIndex, query: SearchQuery): (stock: Stock) => number {
  const ages = new Array<number>(index.stocks.length).fill(index.dates.length);
  for (const group of query.conditions.flatMap((type) => acceptedGroups(index, query, type))) {
    group.stock.forEach((stock, row) => {
      ages[stock] = Math.min(ages[stock], newsAge(group, row));
    });
  }
  return (stock) => ages[index.stockPosition.get(stock.code)!];
}

/** The matches with a matched signal that appeared or broke out on the snapshot's day. */
export function newToday(index: SearchIndex, query: SearchQuery, matches: Stock[]): Stock[] {
  const ageOf = newsAges(index, query);
  return matches.filter((stock) => ageOf(stock) === 0);
}
