export const MARKETS = ['KOSPI', 'KOSDAQ'] as const;
export type Market = (typeof MARKETS)[number];

/** Six digits or capital letters. */
export const STOCK_CODE = /^[0-9A-Z]{6}$/;

export interface Stock {
  code: string;
  name: string;
  market: Market;
  sectorId: string;
  /** Raw close in won. */
  close: number;
  changePct: number;
  marketCap: number;
  /** Won traded on the snapshot's day. */
  tradedValue: number;
  /** False when the stock is listed but had no bar on the snapshot's day. */
  traded: boolean;
  snapshotDate: string;
}

/** A common share's code ends in 0. A name ending in 우 proves nothing. */
export function isPreferredShare(code: string): boolean {
  return !code.endsWith('0');
}

const SPAC_NAME = /스팩(\s*\d+\s*호)?$|기업인수목적/;

export function isSpac(name: string): boolean {
  return SPAC_NAME.test(name);
}
