import type { Market } from '@/domain/market';
import { readCode, readMarket, readName } from '@/server/files/cells/labels';

/** Who a row of prices is about. */
export interface Listing {
  code: string;
  name: string;
  market: Market | 'KONEX' | undefined;
  /** Sorts as the code does. */
  rank: number;
}

export type ListingReader = (codeCell: string, nameCell: string, marketCell: string | undefined) => Listing;

interface KnownListing extends Listing {
  cells: Parameters<ListingReader>;
  /** The stock in the row below, when this one was last read. */
  follower: KnownListing | undefined;
}

function listingOf(views: KnownListing['cells']): KnownListing {
  // A cell may be a view into its file's text, and would keep all of it in memory.
  const cells = structuredClone(views);
  const [codeCell, nameCell, marketCell] = cells;
  const code = readCode(codeCell);
  const name = readName(nameCell, 'name');
  const market = marketCell === undefined ? undefined : readMarket(marketCell);
  return { code, name, market, rank: parseInt(code, 36), cells, follower: undefined };
}

/**
 * Reads a stock's cells once and shares the result among all the days that repeat them. Most sources keep
 * their order from day to day, so a row's follower is tried before the map.
 */
export function listingReader(): ListingReader {
  const known = new Map<string, KnownListing>();
  let previous: KnownListing | undefined;

  return (codeCell, nameCell, marketCell) => {
    let listing = previous?.follower;
    if (!listing || listing.cells[0] !== codeCell) listing = known.get(codeCell);
    if (!listing || listing.cells[1] !== nameCell || listing.cells[2] !== marketCell) {
      listing = listingOf([codeCell, nameCell, marketCell]);
      known.set(listing.cells[0], listing);
    }
    if (previous) previous.follower = listing;
    previous = listing;
    return listing;
  };
}
