import type { settings as source } from '@/locales/ko/settings';
import type { Translation } from '@/locales/types';

export const settings = {} satisfies Translation<typeof source>;
