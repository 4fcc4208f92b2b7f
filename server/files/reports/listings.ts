import type { Market } from '@/domain/market';
import { readCode, readMarket, readName } from '@/server/files/cells/labels';
import type { FileDay } from '@/server/files/downloads';

/** Who a row of prices is about. */
export interface Label {
  code: string;
  name: string;
  market: Market | 'KONEX' | undefined;
}

export interface Listing extends Label {
  /** Sorts as the code does. */
  rank: number;
}

export type ListingReader = (codeCell: string, nameCell: string, marketCell: string | undefined) => Listing;

interface KnownListing extends Listing {
  codeCell: string;
  nameCell: string;
  marketCell: string | undefined;
  /** The stock in the row below, when this one was last read. */
  follower: KnownListing | undefined;
}

/** A cell may be a view into its file's text, and would keep all of it in memory. */
const copyOf = (cell: string): string => cell.split('').join('');

function listingOf(codeCell: string, nameCell: string, marketCell: string | undefined): KnownListing {
  const code = readCode(codeCell);
  const name = readName(nameCell, 'name');
  const market = marketCell === undefined ? undefined : readMarket(marketCell);
  return {
    code,
    name,
    market,
    rank: parseInt(code, 36),
    codeCell,
    nameCell,
    marketCell,
    follower: undefined,
  };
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
    if (!listing || listing.codeCell !== codeCell) listing = known.get(codeCell);
    if (!listing || listing.nameCell !== nameCell || listing.marketCell !== marketCell) {
      listing = listingOf(copyOf(codeCell), copyOf(nameCell), marketCell && copyOf(marketCell));
      known.set(listing.codeCell, listing);
    }
    if (previous) previous.follower = listing;
    previous = listing;
    return listing;
  };
}

/** A day's columns of text: the labels at these positions. */
export function labelColumns(
  labels: readonly Label[],
  positions: Int32Array,
): Pick<FileDay, 'codes' | 'names' | 'markets'> {
  const { length } = positions;
  const [codes, names, markets] = [Array<string>(length), Array<string>(length), Array<Market>(length)];
  for (let at = 0; at < length; at++) {
    const { code, name, market } = labels[positions[at]];
    codes[at] = code;
    names[at] = name;
    markets[at] = market as Market;
  }
  return { codes, names, markets: markets[0] && markets };
}
