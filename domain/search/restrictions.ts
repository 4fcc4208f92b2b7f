import { MARKETS } from '@/domain/market';
import type { SignalKey } from '@/domain/signals';
import type { SearchIndex } from '@/domain/snapshot';

import { matchStocks } from './match';
import { DEFAULT_QUERY, WINDOW_DAYS, type Exclusion, type SearchQuery } from './query';
import type { GroupCodes } from './scope';

const OPTIONAL_FILTERS = ['minTradedValue', 'minQuality', 'sectorId', 'groupId'] as const;
const SCOPE_FIELDS = ['direction', 'status', 'capBand'] as const;
const WIDEST_WINDOW = WINDOW_DAYS[WINDOW_DAYS.length - 1];

/** One thing that narrows a query, with the change that lifts it. */
export type Restriction = { lift: Partial<SearchQuery> } & (
  | { kind: 'condition'; key: SignalKey }
  | { kind: 'exclusion'; key: Exclusion }
  | { kind: (typeof OPTIONAL_FILTERS | typeof SCOPE_FIELDS)[number] | 'markets' | 'windowDays' }
);

function changedFields(
  query: SearchQuery,
  fields: typeof OPTIONAL_FILTERS | typeof SCOPE_FIELDS,
): Restriction[] {
  return fields
    .filter((field) => query[field] !== DEFAULT_QUERY[field])
    .map((field) => ({ kind: field, lift: { [field]: DEFAULT_QUERY[field] } }));
}

/** The optional filters that are switched on. */
export function activeFilters(query: SearchQuery): Restriction[] {
  const exclusions = query.exclude.map((key): Restriction => ({
    kind: 'exclusion',
    key,
    lift: { exclude: query.exclude.filter((other) => other !== key) },
  }));
  return [...exclusions, ...changedFields(query, OPTIONAL_FILTERS)];
}

/** All that narrows the query: conditions, then scope, then filters. */
export function restrictionsOf(query: SearchQuery): Restriction[] {
  const restrictions = query.conditions.map((key): Restriction => ({
    kind: 'condition',
    key,
    lift: { conditions: query.conditions.filter((other) => other !== key) },
  }));
  if (query.conditions.length > 0) {
    restrictions.push({ kind: 'windowDays', lift: { windowDays: WIDEST_WINDOW } });
  }
  if (query.markets.length < MARKETS.length)
    restrictions.push({ kind: 'markets', lift: { markets: [...MARKETS] } });
  return [...restrictions, ...changedFields(query, SCOPE_FIELDS), ...activeFilters(query)];
}

export interface WayOut {
  restriction: Restriction;
  /** How many stocks match once it is lifted. */
  count: number;
}

/** Each single change that gives an empty search results; the fewest, which stay closest to the query, first. */
export function waysOut(index: SearchIndex, query: SearchQuery, groups?: GroupCodes): WayOut[] {
  return restrictionsOf(query)
    .map((restriction) => ({
      restriction,
      count: matchStocks(index, { ...query, ...restriction.lift }, groups).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count);
}
