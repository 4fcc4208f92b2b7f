import { describe, expect, test } from 'vitest';

import { outlineOf } from '@/domain/signals';
import { patternsOf, plantPause, POLE_FOOT, timesFound } from '@/test/support/plantedBases';
import { mirrorBars, randomWalk } from '@/test/support/syntheticBars';

const SIZES = [
  { rise: 0.12, poleDays: 3, pauseDays: 5 },
  { rise: 0.25, poleDays: 6, pauseDays: 8 },
  { rise: 0.28, poleDays: 1, pauseDays: 6 },
  { rise: 0.6, poleDays: 10, pauseDays: 13 },
];
const MEDIUM = SIZES[1];
const FLAG = { upper: [1.02, 0.85], lower: [0.8, 0.63] };
const PENNANT = { upper: [1.02, 0.9], lower: [0.62, 0.76] };

describe.each([
  ['bull_flag', 'bear_flag', FLAG, PENNANT],
  ['bull_pennant', 'bear_pennant', PENNANT, FLAG],
])('%s', (type, twin, shape, sibling) => {
  test.each(SIZES)('is found in noise after a $poleDays-day pole, and upside down', (size) => {
    const plant = (seed) => plantPause(shape, size, seed);
    expect(timesFound(type, plant, 'completed')).toBeGreaterThanOrEqual(17);
    expect(timesFound(twin, (seed) => mirrorBars(plant(seed)), 'completed')).toBeGreaterThanOrEqual(17);
  });

  test('is drawn as a pole and two lines, and measures one pole beyond its trigger', () => {
    const bars = plantPause(shape, MEDIUM, 1);
    const [{ anchors, at, figures, pattern }] = patternsOf(type, bars);
    const { path, lines, breakout } = outlineOf(anchors, at);
    expect(path[0]).toMatchObject({ role: 'pole', bar: POLE_FOOT });
    expect(lines.map(({ role }) => role)).toEqual(['upper', 'lower']);
    expect(breakout.bar).toBe(bars.close.length - 1);
    expect(figures).toMatchObject({ poleDays: 6, pauseDays: 8 });
    const pole = bars.close[POLE_FOOT + 6] - bars.close[POLE_FOOT];
    expect(pattern.levels.measuredMove - pattern.levels.trigger).toBeCloseTo(pole);
  });

  test('forms before its breakout, and is invalidated by a close under the middle of the pole', () => {
    const [[forming], [completed], [dropped]] = [[], [1.2], [0.4]].map((after) =>
      patternsOf(type, plantPause({ ...shape, after }, MEDIUM, 1)),
    );
    expect(forming.pattern.state).toBe('forming');
    expect(completed).toMatchObject({ since: forming.since, pattern: { state: 'completed' } });
    expect(dropped).toMatchObject({ since: forming.since, pattern: { state: 'invalidated' } });
  });

  test.each([
    ['without a pole', shape, { ...MEDIUM, rise: 0.03 }],
    ['after a slow climb', shape, { ...MEDIUM, rise: 0.15, poleDays: 50 }],
    ['when most of the pole is given back', { upper: [0.7, 0.4], lower: [0.3, 0.2] }, MEDIUM],
    ['when price keeps climbing', { upper: [1.02, 1.4], lower: [0.85, 1.23], after: [1.7] }, MEDIUM],
    ['when the pause lasts two days', shape, { ...MEDIUM, pauseDays: 2 }],
  ])('is not found %s', (_, miss, size) => {
    expect(timesFound(type, (seed) => plantPause(miss, size, seed))).toBe(0);
  });

  test.each([
    ['from its sibling’s shape', sibling, MEDIUM],
    ['after a month’s pause', shape, { ...MEDIUM, pauseDays: 22 }],
  ])('does not complete %s', (_, miss, size) => {
    expect(timesFound(type, (seed) => plantPause(miss, size, seed), 'completed')).toBe(0);
  });
});

test('a pause that narrows while both lines lean against the pole is a flag', () => {
  const plant = (seed) => plantPause({ upper: [1.02, 0.72], lower: [0.72, 0.57] }, MEDIUM, seed);
  expect(timesFound('bull_flag', plant, 'completed')).toBeGreaterThanOrEqual(17);
});

test('a wick above the pole, two days into the pause, does not hide the flag', () => {
  const bars = plantPause(FLAG, MEDIUM, 1);
  const topBar = POLE_FOOT + MEDIUM.poleDays;
  bars.high[topBar + 2] = 1.001 * bars.high[topBar];
  expect(patternsOf('bull_flag', bars)).toMatchObject([
    { pattern: { state: 'completed', startBar: topBar } },
  ]);
});

test('one pole is never a flag and a pennant at once', () => {
  const lastShown = ({ at, pattern }) => (pattern.state === 'completed' ? Infinity : at);
  const overlaps = (a, b) => a.anchors[0].bar < b.pattern.startBar && a.since <= lastShown(b);
  const pairs = Array.from({ length: 100 }, (_, seed) => randomWalk(1500, { seed, shocks: 0.05 })).flatMap(
    (bars) => {
      const pennants = patternsOf('bull_pennant', bars);
      return patternsOf('bull_flag', bars).flatMap((flag) => pennants.map((pennant) => [flag, pennant]));
    },
  );
  expect(pairs.length).toBeGreaterThan(100);
  expect(pairs.filter(([flag, pennant]) => overlaps(flag, pennant) && overlaps(pennant, flag))).toEqual([]);
});
