import type { chart as source } from '@/locales/ko/chart';
import type { Translation } from '@/locales/types';

export const chart = {} satisfies Translation<typeof source>;
