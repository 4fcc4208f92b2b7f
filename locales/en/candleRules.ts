import type { candleRules as source } from '@/locales/ko/candleRules';
import type { Translation } from '@/locales/types';

export const candleRules = {} satisfies Translation<typeof source>;
