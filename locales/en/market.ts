import type { market as source } from '@/locales/ko/market';
import type { Translation } from '@/locales/types';

export const market = {} satisfies Translation<typeof source>;
