import { progress } from '@/server/cli/output';
import type { RunOptions } from '@/server/publish';

export const SHOW_RUN: RunOptions = {
  progress,
  onWait: () => console.error('Another run holds the lease. Waiting up to a minute for it to end.'),
};
