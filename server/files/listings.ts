import type { Market } from '@/domain/market';

import { readCode, readMarket, readName } from './cells';

/** Who a row of prices is about. */
export interface Listing {
  code: string;
  name: string;
  market: Market | 'KONEX' | undefined;
  /** Sorts as the code does. */
  rank: number;
}

export type ListingReader = (codeCell: string, nameCell: string, marketCell: string | undefined) => Listing;

/** Reads a stock's cells once and shares the result among all the days that repeat them. */
export function listingReader(): ListingReader {
  const known = new Map<string, Listing & { nameCell: string; marketCell: string | undefined }>();

  return (codeCell, nameCell, marketCell) => {
    const seen = known.get(codeCell);
    if (seen?.nameCell === nameCell && seen.marketCell === marketCell) return seen;

    // A cell may be a view into its file's text, and would keep all of it in memory.
    const [code, name, market] = structuredClone([codeCell, nameCell, marketCell] as const);
    const stockCode = readCode(code, name);
    const listing = {
      code: stockCode,
      name: readName(name, 'name'),
      market: market === undefined ? undefined : readMarket(market),
      rank: parseInt(stockCode, 36),
      nameCell: name,
      marketCell: market,
    };
    known.set(code, listing);
    return listing;
  };
}
