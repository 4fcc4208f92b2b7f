import { MARKETS } from '@/domain/market';
import { directionsOf, type SignalKey } from '@/domain/signals';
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

/** Whether the query's direction rules the type out on any day, as Bullish does Double top. */
export function isRuledOut({ direction }: SearchQuery, key: SignalKey): boolean {
  return direction !== 'both' && !directionsOf(key).includes(direction);
}

/** The query with one more condition. All else stays, but for a direction that would rule it out. */
export function withCondition(query: SearchQuery, key: SignalKey): SearchQuery {
  const direction = isRuledOut(query, key) ? 'both' : query.direction;
  return { ...query, direction, conditions: [...new Set([...query.conditions, key])] };
}

const NEVER_ON_ONE_DAY: [SignalKey, SignalKey][] = [
  ['rsi_oversold', 'rsi_overbought'],
  ['macd_golden_cross', 'macd_dead_cross'],
  ['bollinger_upper_break', 'bollinger_lower_break'],
  ['bollinger_upper_break', 'bollinger_upper_reentry'],
  ['bollinger_upper_break', 'bollinger_lower_reentry'],
  ['bollinger_lower_break', 'bollinger_lower_reentry'],
  ['bollinger_lower_break', 'bollinger_upper_reentry'],
  ['bollinger_lower_reentry', 'bollinger_upper_reentry'],
  ['disparity20_under', 'disparity20_over'],
  ['disparity60_under', 'disparity60_over'],
  ['long_bull_candle', 'long_bear_candle'],
  ['ma_aligned_up', 'ma_aligned_down'],
  ['ma_golden_cross', 'ma_dead_cross'],
];

/** Two chosen conditions that cannot both hold within a window of one day. */
export function sameDayClash({ conditions, windowDays }: SearchQuery): [SignalKey, SignalKey] | undefined {
  if (windowDays > 1) return undefined;
  return NEVER_ON_ONE_DAY.find((pair) => pair.every((key) => conditions.includes(key)));
}
