import { progress } from '@/server/cli/output';
import type { RunOptions } from '@/server/publish';

export const SHOW_RUN: RunOptions = {
  progress,
  onWait: () => console.error('Another run holds the lease. Waiting for it to end.'),
};
