import { setTimeout as sleep } from 'node:timers/promises';

const CHECK_MS = 5000;
const UNANSWERED_CHECKS = 3;

/**
 * Calls `onSilence` once `probe` has gone unanswered for several checks. Counting checks instead of
 * time keeps a long scan, which blocks the process, from passing for silence.
 */
export async function watchConnection(probe: () => Promise<unknown>, onSilence: () => void): Promise<void> {
  let unanswered = 0;
  const answered = (): void => void (unanswered = 0);
  do {
    await sleep(CHECK_MS, undefined, { ref: false });
    if (unanswered === 0) probe().then(answered, answered);
  } while (unanswered++ < UNANSWERED_CHECKS);
  onSilence();
}
