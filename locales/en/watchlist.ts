import type { watchlist as source } from '@/locales/ko/watchlist';
import type { Translation } from '@/locales/types';

export const watchlist = {} satisfies Translation<typeof source>;
