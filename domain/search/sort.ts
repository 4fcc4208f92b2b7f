import type { Stock } from '@/domain/market';
import { hasStatus } from '@/domain/signals';
import type { SearchIndex } from '@/domain/snapshot';
import { compareText } from '@/utils/collections';

import { matchedSignals, matchStocks } from './match';
import { newsAges } from './news';
import type { SearchQuery, StockSort } from './query';
import type { GroupCodes } from './scope';

/** The lower a stock's rank, the earlier it is listed. */
type Rank = (stock: Stock) => number;

const STOCK_RANKS: Record<StockSort, Rank> = {
  cap_desc: (stock) => -stock.marketCap,
  cap_asc: (stock) => stock.marketCap,
  chg_desc: (stock) => -stock.changePct,
  chg_asc: (stock) => stock.changePct,
  value_desc: (stock) => -stock.tradedValue,
};

function ranked(stocks: readonly Stock[], rankOf: Rank): Stock[] {
  return stocks
    .map((stock) => ({ stock, rank: rankOf(stock) }))
    .sort((a, b) => a.rank - b.rank || compareText(a.stock.code, b.stock.code))
    .map(({ stock }) => stock);
}

/** Ties go to the lower code. */
export function sortStocks(stocks: readonly Stock[], sort: StockSort): Stock[] {
  return ranked(stocks, STOCK_RANKS[sort]);
}

function searchRank(index: SearchIndex, query: SearchQuery): Rank {
  if (query.sort === 'recent') return newsAges(index, query);
  if (query.sort !== 'quality_desc') return STOCK_RANKS[query.sort];
  const patterns = { ...query, conditions: query.conditions.filter(hasStatus) };
  return (stock) =>
    -Math.max(0, ...matchedSignals(index, patterns, stock.code).map(({ quality = 0 }) => quality));
}

/** The results of a search, in the query's order. */
export function searchStocks(index: SearchIndex, query: SearchQuery, groups?: GroupCodes): Stock[] {
  return ranked(matchStocks(index, query, groups), searchRank(index, query));
}
