import { directionsOf, type SignalKey } from '@/domain/signals';

import type { SearchQuery } from './query';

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
