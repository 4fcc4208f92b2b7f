import type { search as source } from '@/locales/ko/search';
import type { Translation } from '@/locales/types';

export const search = {} satisfies Translation<typeof source>;
