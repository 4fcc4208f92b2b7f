import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { paced } from './pace';

const FRAME_MS = 16;

/** Paces `due` steps on a page whose frames each take `busyMs`. */
function start(due, busyMs, { isUrgent = false } = {}) {
  const life = new AbortController();
  const page = { framesWithStep: [], onRest: vi.fn(), stop: () => life.abort() };
  const frameNow = () => Math.floor(performance.now() / FRAME_MS);
  vi.stubGlobal('requestAnimationFrame', (callback) => {
    const next = (frameNow() + 1) * FRAME_MS;
    setTimeout(callback, next + busyMs - performance.now(), next);
  });
  const plan = () => {
    const left = due - page.framesWithStep.length;
    return { backlog: left && isUrgent ? Infinity : left, take: () => page.framesWithStep.push(frameNow()) };
  };
  const wake = paced(plan, page.onRest, life.signal);
  wake();
  return { ...page, wake };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers().unstubAllGlobals());

describe('paced', () => {
  it('steps after every other frame, however often it is woken, and then rests', () => {
    const { framesWithStep, onRest, wake } = start(3, 1);
    wake();
    vi.runAllTimers();
    expect(framesWithStep).toEqual([1, 3, 5]);
    expect(onRest).toHaveBeenCalledOnce();
  });

  it('waits through slow frames, but not for ever', () => {
    const { framesWithStep } = start(1, 10);
    vi.runAllTimers();
    expect(framesWithStep).toHaveLength(1);
    expect(framesWithStep[0]).toBeGreaterThan(5);
  });

  it.each([
    ['a long backlog', 12, {}],
    ['a step that cannot wait', 1, { isUrgent: true }],
  ])('does not wait with %s', (_, due, options) => {
    const { framesWithStep } = start(due, 10, options);
    vi.runAllTimers();
    expect(framesWithStep[0]).toBe(1);
  });

  it('does not rest between two flicks', () => {
    const { onRest, wake } = start(0, 1);
    vi.advanceTimersByTime(200);
    wake();
    vi.advanceTimersByTime(200);
    expect(onRest).not.toHaveBeenCalled();
  });

  it('takes no step once it is stopped', () => {
    const { framesWithStep, stop } = start(5, 1);
    vi.advanceTimersByTime(2 * FRAME_MS);
    stop();
    vi.runAllTimers();
    expect(framesWithStep).toEqual([1]);
  });
});
