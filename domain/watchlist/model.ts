import * as z from 'zod';

export const MAX_GROUPS = 20;
export const MAX_GROUP_STOCKS = 100;

const groupSchema = z.object({ id: z.string(), name: z.string(), order: z.int(), createdAt: z.string() });
export type WatchGroup = z.infer<typeof groupSchema>;

const itemSchema = z.object({ groupId: z.string(), code: z.string(), order: z.int(), addedAt: z.string() });
export type WatchItem = z.infer<typeof itemSchema>;

/** `order` alone decides where a group or an item is listed, and may have gaps. */
export const watchlistSchema = z.object({
  groups: z.array(groupSchema),
  items: z.array(itemSchema),
  /** The last known name of each watched code, which outlives its listing. */
  names: z.record(z.string(), z.string()),
});
export type Watchlist = z.infer<typeof watchlistSchema>;

export const EMPTY_WATCHLIST: Watchlist = { groups: [], items: [], names: {} };
