import type { patternRules as source } from '@/locales/ko/patternRules';
import type { Translation } from '@/locales/types';

export const patternRules = {} satisfies Translation<typeof source>;
