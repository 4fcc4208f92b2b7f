import { expect, test } from 'vitest';

import { isDelayed, refreshStep } from './freshness';

const header = (date, version, withdrawnVersions = []) => ({
  date,
  version,
  withdrawnVersions,
  closures: ['2026-05-25'],
});
const inKorea = (time) => Date.parse(`2026-05-${time}+09:00`);

const held = header('2026-05-20', 7);
const [FRIDAY, SATURDAY, HOLIDAY] = ['22T23:59', '23T00:01', '25T12:00'].map(inKorea);

test.each([
  ['the same snapshot', held, 'launch', FRIDAY, 'keep'],
  ['a newer day on a weekday', header('2026-05-21', 8), 'launch', FRIDAY, 'prompt'],
  ['a correction of the same day', header('2026-05-20', 8), 'foreground', FRIDAY, 'prompt'],
  ['a newer day at launch on a Saturday', header('2026-05-21', 8), 'launch', SATURDAY, 'replace'],
  ['a newer day on returning on a Saturday', header('2026-05-21', 8), 'foreground', SATURDAY, 'keep'],
  ['a newer day pulled on a holiday', header('2026-05-22', 9), 'pull', HOLIDAY, 'replace'],
  ['a rollback', header('2026-05-19', 6), 'foreground', FRIDAY, 'replace'],
  ['a rollback followed by a new snapshot', header('2026-05-21', 8, [7]), 'foreground', SATURDAY, 'replace'],
])('%s', (_, latest, trigger, now, step) => {
  expect(refreshStep(held, latest, trigger, now)).toBe(step);
});

test.each([
  ['2026-05-20', '22T05:30', false],
  ['2026-05-20', '22T06:01', true],
  ['2026-05-21', '22T23:00', false],
  ['2026-05-20', '23T12:00', false],
  ['2026-05-20', '25T12:00', false],
  ['2026-05-22', '26T12:00', false],
  ['2026-05-21', '26T01:00', true],
])('data of %s on May %s in Korea is delayed: %s', (date, time, delayed) => {
  expect(isDelayed(header(date, 1), inKorea(time))).toBe(delayed);
});
