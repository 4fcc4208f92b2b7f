import type { indicatorRules as source } from '@/locales/ko/indicatorRules';
import type { Translation } from '@/locales/types';

export const indicatorRules = {} satisfies Translation<typeof source>;
