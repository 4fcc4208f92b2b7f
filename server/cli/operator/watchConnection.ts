import { setInterval } from 'node:timers';

const CHECK_MS = 5000;
const UNANSWERED_CHECKS = 3;

/**
 * Calls `onSilence` once `probe` has gone unanswered for several checks. Counting checks instead of
 * time keeps a long scan, which blocks the process, from passing for silence.
 */
export function watchConnection(probe: () => Promise<unknown>, onSilence: () => void): void {
  let unanswered = 0;
  const answered = (): void => void (unanswered = 0);
  setInterval(() => {
    if (unanswered === 0) probe().then(answered, answered);
    if (unanswered++ === UNANSWERED_CHECKS) onSilence();
  }, CHECK_MS).unref();
}
