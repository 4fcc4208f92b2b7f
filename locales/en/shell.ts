import type { shell as source } from '@/locales/ko/shell';
import type { Translation } from '@/locales/types';

export const shell = {} satisfies Translation<typeof source>;
