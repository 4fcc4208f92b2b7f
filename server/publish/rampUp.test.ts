import { expect, test } from 'vitest';

import { rampUp } from './rampUp';

const MINUTE = 60_000;

/** The instant at which each batch of 500 goes, for a writer that takes no time itself. */
function turnsOf(writes) {
  const waitBefore = rampUp();
  let now = 0;
  return Array.from({ length: writes / 500 }, () => (now += waitBefore(500, now)));
}

test('allows 500 writes a second, and half as many again every five minutes', () => {
  const turns = turnsOf(700_000);
  const perSecondIn = (minute) =>
    (turns.filter((turn) => Math.floor(turn / MINUTE) === minute).length * 500) / 60;
  expect(perSecondIn(0)).toBe(500);
  expect(perSecondIn(4)).toBe(500);
  expect(perSecondIn(6)).toBeCloseTo(750, -1.5);
  expect(perSecondIn(11)).toBeCloseTo(1125, -1.5);
});

test('lets a first run on 3,000 stocks with 50,000 signals through in 17 minutes', () => {
  expect(turnsOf(3000 * 252 + 50_000).at(-1)).toBeLessThan(17 * MINUTE);
});

test('queues writers that ask at once, and saves up no allowance while idle', () => {
  const waitBefore = rampUp();
  expect([0, 0, 0, MINUTE, MINUTE].map((now) => waitBefore(500, now))).toEqual([0, 1000, 2000, 0, 1000]);
});
