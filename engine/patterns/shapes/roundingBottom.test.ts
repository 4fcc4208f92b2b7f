import { expect, test } from 'vitest';

import { BASE_START, bowlCorners, patternsOf, plantBase, timesFound } from '@/test/support/plantedBases';
import { mirrorBars } from '@/test/support/syntheticBars';

const SIZES = [
  { days: 39, depth: 0.12 },
  { days: 61, depth: 0.19 },
  { days: 150, depth: 0.35 },
];
const MEDIUM = SIZES[1];
const BOWL = { corners: bowlCorners(2), after: [[4, 1.4]] };

test.each(SIZES)('a bowl of $days bars is found in noise, and upside down', (size) => {
  const plant = (seed) => plantBase(BOWL, size, seed);
  expect(timesFound('rounding_bottom', plant, 'completed')).toBeGreaterThanOrEqual(18);
  expect(timesFound('rounding_top', (seed) => mirrorBars(plant(seed)), 'completed')).toBeGreaterThanOrEqual(
    18,
  );
});

test('it needs no rise before it', () => {
  const plant = (seed) => plantBase({ ...BOWL, before: 1 }, MEDIUM, seed);
  expect(timesFound('rounding_bottom', plant, 'completed')).toBeGreaterThanOrEqual(16);
});

test('it is drawn as a bowl between two rims, under a neckline through the left one', () => {
  const [{ anchors, pattern }] = patternsOf('rounding_bottom', plantBase(BOWL, MEDIUM, 1));
  expect(anchors.map(({ role }) => role)).toEqual(['rim', 'neckline', 'bowl', 'rim', 'breakout']);
  expect(Math.abs(pattern.startBar - BASE_START)).toBeLessThanOrEqual(3);
  expect(pattern.levels.trigger).toBe(anchors[0].price);
});

test.each([
  ['forming', []],
  ['invalidated', [[6, 0.1]]],
  ['expired', [[25, 0.6]]],
])('a right wall that stops under the rim leaves it %s', (state, after) => {
  const bars = plantBase({ corners: bowlCorners(2).slice(0, 37), after }, MEDIUM, 1);
  expect(patternsOf('rounding_bottom', bars)).toMatchObject([{ pattern: { state } }]);
});

test.each([
  ['a V', bowlCorners(1), MEDIUM],
  [
    'a W',
    [
      [0.25, 0],
      [0.5, 0.8],
      [0.75, 0],
      [1, 1],
    ],
    MEDIUM,
  ],
  [
    'a slide that ends in a spike',
    [
      [0.3, 0.2],
      [0.97, 0],
      [1, 1],
    ],
    MEDIUM,
  ],
  [
    'a crash and a slow recovery',
    [
      [0.05, 0],
      [1, 1],
    ],
    MEDIUM,
  ],
  ['a three-week dip', bowlCorners(2), { days: 15, depth: 0.15 }],
  ['a shallow dip', bowlCorners(2), { days: 61, depth: 0.04 }],
])('%s is no rounding bottom', (_, corners, size) => {
  expect(timesFound('rounding_bottom', (seed) => plantBase({ ...BOWL, corners }, size, seed))).toBe(0);
});
