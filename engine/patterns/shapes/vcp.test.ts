import { expect, test } from 'vitest';

import { patternsOf, plantBase, timesFound } from '@/test/support/plantedBases';

const SIZES = [
  { days: 30, depth: 0.14 },
  { days: 55, depth: 0.2 },
  { days: 100, depth: 0.28 },
];
const MEDIUM = SIZES[1];

/** Three pullbacks from one level, of the given depths. */
const pullbacks = (first, second, third) => [
  [0.25, 1 - first],
  [0.5, 0.98],
  [0.67, 1 - second],
  [0.87, 0.93],
  [1, 1 - third],
];
const VCP = { before: -1, corners: pullbacks(1, 0.58, 0.3), after: [[6, 1.25]] };

test.each(SIZES)('a contraction over $days bars is found in noise', (size) => {
  expect(timesFound('vcp', (seed) => plantBase(VCP, size, seed), 'completed')).toBeGreaterThanOrEqual(18);
});

test('it is drawn through every pullback, with its trigger at the last one’s high', () => {
  const [{ anchors, figures, pattern }] = patternsOf('vcp', plantBase(VCP, MEDIUM, 1));
  const peaks = anchors.filter(({ role }) => role === 'peak');
  expect(figures.pullbacks).toBe(3);
  expect(peaks).toHaveLength(3);
  expect(anchors.filter(({ role }) => role === 'trough')).toHaveLength(3);
  expect(pattern.levels.trigger).toBe(peaks[2].price);
});

test.each([
  ['forming', [[3, 0.85]]],
  [
    'invalidated',
    [
      [3, 0.85],
      [4, 0.2],
    ],
  ],
])('without a breakout it is %s', (state, after) => {
  expect(patternsOf('vcp', plantBase({ ...VCP, after }, MEDIUM, 1))).toMatchObject([{ pattern: { state } }]);
});

test.each([
  ['pullbacks of one depth', { ...VCP, corners: pullbacks(1, 0.95, 0.9) }],
  ['growing pullbacks', { ...VCP, corners: pullbacks(0.3, 0.6, 1) }],
  ['no rise before it', { ...VCP, before: 0.8 }],
])('a base with %s is no contraction', (_, miss) => {
  expect(timesFound('vcp', (seed) => plantBase(miss, MEDIUM, seed))).toBe(0);
});

test('volume must dry up', () => {
  function onSwellingVolume(seed) {
    const bars = plantBase(VCP, MEDIUM, seed);
    return { ...bars, volume: bars.volume.map((_, bar) => 1000 * (bar + 1)) };
  }
  expect(timesFound('vcp', onSwellingVolume)).toBe(0);
});
