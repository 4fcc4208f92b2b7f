import type { results as source } from '@/locales/ko/results';
import type { Translation } from '@/locales/types';

export const results = {} satisfies Translation<typeof source>;
