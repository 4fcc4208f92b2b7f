import * as z from 'zod';

import { DEFAULT_QUERY, searchQuerySchema, type SearchQuery } from './query';

export const MAX_SAVED_SCREENS = 30;

export const savedScreenSchema = z.object({ id: z.string(), name: z.string(), query: searchQuerySchema });
export type SavedScreen = z.infer<typeof savedScreenSchema>;

const starter = (query: Partial<SearchQuery>): SearchQuery => ({
  ...DEFAULT_QUERY,
  exclude: ['preferred', 'spac', 'untraded', 'failed'],
  ...query,
});

/** Ready-made searches. Each has a `starter.<name>` message. */
export const STARTER_SCREENS = {
  freshBottoms: starter({ conditions: ['double_bottom'], status: 'completed', sort: 'quality_desc' }),
  coiledTriangles: starter({ conditions: ['symmetrical_triangle'], status: 'forming', sort: 'quality_desc' }),
  highsOnVolume: starter({ conditions: ['high_52w', 'volume_surge'], direction: 'bull', sort: 'value_desc' }),
  oversoldTurn: starter({ conditions: ['rsi_oversold', 'bollinger_lower_reentry'], windowDays: 3 }),
};

/** Whether two queries find the same stocks, whatever their order. */
export function isSameScreen(a: SearchQuery, b: SearchQuery): boolean {
  const fields = Object.keys(DEFAULT_QUERY).filter((field) => field !== 'sort') as (keyof SearchQuery)[];
  const spelled = (value: unknown): string => String([value].flat().sort());
  return fields.every((field) => spelled(a[field]) === spelled(b[field]));
}
