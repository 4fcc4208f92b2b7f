import type { baseRules as source } from '@/locales/ko/baseRules';
import type { Translation } from '@/locales/types';

export const baseRules = {} satisfies Translation<typeof source>;
