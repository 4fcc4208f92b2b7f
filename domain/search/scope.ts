import { isPreferredShare, isSpac, MARKETS, type Stock } from '@/domain/market';

import type { SearchQuery } from './query';

export const LARGE_CAP_FLOOR = 2_000_000_000_000;
export const MID_CAP_FLOOR = 300_000_000_000;

/** The codes in each watch group, by its id. */
export type GroupCodes = ReadonlyMap<string, ReadonlySet<string>>;

export function capBandOf(marketCap: number): Exclude<SearchQuery['capBand'], 'all'> {
  if (marketCap >= LARGE_CAP_FLOOR) return 'large';
  return marketCap >= MID_CAP_FLOOR ? 'mid' : 'small';
}

type StockTest = (stock: Stock) => boolean;

/** The stocks that pass every part of the query that is about the stock and not its signals. */
export function withinScope(stocks: Stock[], query: SearchQuery, groups?: GroupCodes): Stock[] {
  const { markets, capBand, exclude, minTradedValue, sectorId, groupId } = query;
  const tests: (StockTest | false)[] = [
    !MARKETS.every((market) => markets.includes(market)) && ((stock) => markets.includes(stock.market)),
    capBand !== 'all' && ((stock) => capBandOf(stock.marketCap) === capBand),
    minTradedValue > 0 && ((stock) => stock.tradedValue >= minTradedValue),
    sectorId !== null && ((stock) => stock.sectorId === sectorId),
    groupId !== null && ((stock) => groups?.get(groupId)?.has(stock.code) ?? false),
    exclude.includes('untraded') && ((stock) => stock.traded),
    exclude.includes('preferred') && ((stock) => !isPreferredShare(stock.code)),
    exclude.includes('spac') && ((stock) => !isSpac(stock.name)),
  ];
  return tests.reduce((kept, test) => (test ? kept.filter(test) : kept), stocks);
}
