import { expect, test } from 'vitest';

import { prepareSeries } from '@/engine/series';

import { profileOf } from './profile';

/** The profile of 141 closes that follow `level` from -1 to 1. */
function profileAlong(level) {
  const close = Float64Array.from({ length: 141 }, (_, bar) => 100 + 20 * level(bar / 70 - 1));
  const bars = {
    day: Int32Array.from(close.keys()),
    open: close,
    high: close,
    low: close,
    close,
    volume: close,
  };
  return profileOf(prepareSeries(bars).upright, 0, 140);
}

test('a V is half hollow and a parabola two thirds, around one centre', () => {
  const [pointed, round] = [Math.abs, (x) => x * x].map(profileAlong);
  expect(pointed.hollowPct / 100).toBeCloseTo(1 / 2, 1);
  expect(round.hollowPct / 100).toBeCloseTo(2 / 3, 1);
  expect([pointed, round]).toMatchObject(Array(2).fill({ centreBar: 70, humpPct: 0 }));
});

test('a rally in the middle is a hump, but a one-day spike is not', () => {
  expect(profileAlong((x) => Math.abs(2 * Math.abs(x) - 1)).humpPct).toBeGreaterThan(80);
  expect(profileAlong((x) => (x === 0 ? 1 : x * x)).humpPct).toBeLessThan(10);
});

test('a slide has no profile', () => {
  expect(profileAlong((x) => -x)).toBeUndefined();
});
