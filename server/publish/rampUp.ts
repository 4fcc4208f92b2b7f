const FIRST_WRITES_PER_SECOND = 500;
const GROWTH = 1.5;
const STEP_MS = 5 * 60_000;

/**
 * Firestore's rule for new traffic: 500 writes a second, and half as many again every five minutes. The
 * returned function books `count` writes at the instant `now`, and gives the milliseconds to wait before them.
 */
export function rampUp(): (count: number, now: number) => number {
  let start: number | undefined;
  let nextFree = 0;
  return (count, now) => {
    start ??= now;
    const turn = Math.max(now, nextFree);
    const perSecond = FIRST_WRITES_PER_SECOND * GROWTH ** Math.floor((turn - start) / STEP_MS);
    nextFree = turn + (count / perSecond) * 1000;
    return turn - now;
  };
}
