import { expect, test } from 'vitest';

import { BASE_START, bowlCorners, patternsOf, plantBase, timesFound } from '@/test/support/plantedBases';
import { mirrorBars } from '@/test/support/syntheticBars';

const SIZES = [
  { days: 35, depth: 0.16 },
  { days: 65, depth: 0.22 },
  { days: 140, depth: 0.36 },
];
const MEDIUM = SIZES[1];
const HANDLE = [6, 0.68];
const CUP = { corners: bowlCorners(2), after: [HANDLE, [6, 1.25]] };

test.each(SIZES)('a cup of $days bars is found in noise, and upside down', (size) => {
  const plant = (seed) => plantBase(CUP, size, seed);
  expect(timesFound('cup_handle', plant, 'completed')).toBeGreaterThanOrEqual(18);
  expect(
    timesFound('inverted_cup_handle', (seed) => mirrorBars(plant(seed)), 'completed'),
  ).toBeGreaterThanOrEqual(18);
});

test('it is drawn as rim, bowl, rim and handle, under a neckline through the right rim', () => {
  const [{ anchors, pattern }] = patternsOf('cup_handle', plantBase(CUP, MEDIUM, 1));
  expect(anchors.map(({ role }) => role)).toEqual(['rim', 'bowl', 'rim', 'neckline', 'handle', 'breakout']);
  expect(Math.abs(anchors[0].bar - BASE_START)).toBeLessThanOrEqual(3);
  expect(Math.abs(anchors[2].bar - BASE_START - MEDIUM.days)).toBeLessThanOrEqual(3);
  expect(pattern.levels.trigger).toBe(anchors[2].price);
});

test.each([
  ['forming', [HANDLE]],
  ['invalidated', [HANDLE, [6, 0.3]]],
  ['expired', [HANDLE, [40, 0.75]]],
])('a handle that does not break out leaves it %s', (state, after) => {
  expect(patternsOf('cup_handle', plantBase({ ...CUP, after }, MEDIUM, 1))).toMatchObject([
    { pattern: { state } },
  ]);
});

test('a stray wick in the bowl does not deepen the cup', () => {
  const bars = plantBase(CUP, MEDIUM, 1);
  const low = bars.low.map((price, bar) => (bar === BASE_START + 32 ? 0.85 * price : price));
  expect(patternsOf('cup_handle', { ...bars, low })).toEqual([patternsOf('cup_handle', bars)[0]]);
});

test('a crash of two days in the bowl does not make it a V', () => {
  const corners = CUP.corners.map(([share, level]) => [share, share === 0.5 ? -0.3 : level]);
  const plant = (seed) => plantBase({ ...CUP, corners }, MEDIUM, seed);
  expect(timesFound('cup_handle', plant, 'completed')).toBeGreaterThanOrEqual(18);
});

test('a low right rim or a weak rise is forgiven, but not both', () => {
  const lowRim = {
    corners: CUP.corners.map(([share, level]) => [share, share > 0.5 ? 0.67 * level : level]),
    after: [
      [6, 0.48],
      [6, 1.25],
    ],
  };
  const weakRise = { before: 0.95 };
  const found = (flaws) =>
    timesFound('cup_handle', (seed) => plantBase({ ...CUP, ...flaws }, SIZES[2], seed));
  expect(found(lowRim)).toBeGreaterThanOrEqual(16);
  expect(found(weakRise)).toBeGreaterThanOrEqual(16);
  expect(found({ ...lowRim, ...weakRise })).toBeLessThanOrEqual(2);
});

test.each([
  ['a V', { ...CUP, corners: bowlCorners(1) }, MEDIUM],
  [
    'a W',
    {
      ...CUP,
      corners: [
        [0.25, 0],
        [0.5, 0.8],
        [0.75, 0],
        [1, 1],
      ],
    },
    MEDIUM,
  ],
  [
    'a lull between two cliffs',
    {
      ...CUP,
      corners: [
        [0.02, 0],
        [0.98, 0],
        [1, 1],
      ],
    },
    MEDIUM,
  ],
  ['a bowl without a handle', { ...CUP, after: [[6, 1.6]] }, MEDIUM],
  [
    'a bowl that stops halfway up',
    {
      corners: bowlCorners(2).slice(0, 32),
      after: [
        [6, 0.2],
        [4, 0.6],
      ],
    },
    MEDIUM,
  ],
  ['a shallow dip', CUP, { days: 65, depth: 0.04 }],
])('%s is no cup and handle', (_, miss, size) => {
  expect(timesFound('cup_handle', (seed) => plantBase(miss, size, seed))).toBe(0);
});
