import * as z from 'zod';

import { MARKETS } from '@/domain/market';
import { SIGNAL_KEYS } from '@/domain/signals';

export const DIRECTION_CHOICES = ['bull', 'bear', 'both'] as const;
export const STATUS_CHOICES = ['completed', 'forming', 'both'] as const;
export const CAP_BANDS = ['all', 'large', 'mid', 'small'] as const;
export const WINDOW_DAYS = [1, 3, 5, 10] as const;

/** Orders that need only a stock's own figures. */
export const STOCK_SORTS = ['cap_desc', 'cap_asc', 'chg_desc', 'chg_asc', 'value_desc'] as const;
export const SEARCH_SORTS = [...STOCK_SORTS, 'quality_desc', 'recent'] as const;
export type StockSort = (typeof STOCK_SORTS)[number];
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const EXCLUSIONS = ['preferred', 'spac', 'untraded', 'failed'] as const;
export type Exclusion = (typeof EXCLUSIONS)[number];

export const searchQuerySchema = z.object({
  conditions: z.array(z.enum(SIGNAL_KEYS)),
  direction: z.enum(DIRECTION_CHOICES),
  status: z.enum(STATUS_CHOICES),
  markets: z.array(z.enum(MARKETS)),
  capBand: z.enum(CAP_BANDS),
  windowDays: z.literal(WINDOW_DAYS),
  sort: z.enum(SEARCH_SORTS),
  exclude: z.array(z.enum(EXCLUSIONS)),
  /** In won, on the snapshot's day. */
  minTradedValue: z.number().nonnegative(),
  /** Applies to chart patterns alone. */
  minQuality: z.number().min(0).max(100),
  sectorId: z.string().nullable(),
  /** A watch group to search within. */
  groupId: z.string().nullable(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const DEFAULT_QUERY: SearchQuery = {
  conditions: [],
  direction: 'both',
  status: 'both',
  markets: [...MARKETS],
  capBand: 'all',
  windowDays: 5,
  sort: 'cap_desc',
  exclude: [],
  minTradedValue: 0,
  minQuality: 0,
  sectorId: null,
  groupId: null,
};
