import type { figures as source } from '@/locales/ko/figures';
import type { Translation } from '@/locales/types';

export const figures = {} satisfies Translation<typeof source>;
