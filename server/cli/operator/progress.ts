import type { RunOptions } from '@/server/publish';
import type { Progress } from '@/server/store';
import { formatNumber } from '@/utils/format';

const LOG_EVERY_MS = 3000;

/** Counts on one line of a terminal. A log gets a line every few seconds, so short work leaves none. */
export function progress(stage: string): Progress {
  let loggedAt = Date.now();
  return (done, total) => {
    const line = `${stage}: ${formatNumber(done)} of ${formatNumber(total)}`;
    if (process.stderr.isTTY) {
      process.stderr.clearLine(0);
      if (done < total) process.stderr.write(`${line}\r`);
    } else if (Date.now() - loggedAt >= LOG_EVERY_MS) {
      loggedAt = Date.now();
      console.error(line);
    }
  };
}

export const SHOW_RUN: RunOptions = {
  progress,
  onWait: () => console.error('Another run holds the lease. Waiting up to a minute for it to end.'),
};
