import type { explain as source } from '@/locales/ko/explain';
import type { Translation } from '@/locales/types';

export const explain = {} satisfies Translation<typeof source>;
