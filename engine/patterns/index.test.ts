import { describe, expect, test } from 'vitest';

import { overallQuality } from '@/domain/signals';
import { matches, plant, SHAPES, SIZES, upsideDown } from '@/test/support/plantedShapes';
import { barsAlong, sliceBars } from '@/test/support/syntheticBars';

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

describe.each(Object.entries(SHAPES))('%s and its twin', (type, shape) => {
  test.each(SIZES)('are found in noise at $days days', (size) => {
    const charts = SEEDS.map((seed) => plant(shape, size, seed));
    const results = {
      bull: charts.map((chart) => matches(type, chart)),
      bear: charts.map((chart) => matches(shape.twin, upsideDown(chart))),
    };
    for (const [direction, found] of Object.entries(results)) {
      expect(found.filter(({ length }) => length === 1).length).toBeGreaterThanOrEqual(16);
      // Noise can carry the last touch through its line, which ends a pattern before the planted breakout.
      const asPlanted = found
        .flat()
        .filter((one) => one.pattern.state === 'completed' && one.direction === direction);
      expect(asPlanted.length).toBeGreaterThanOrEqual(12);
    }
  });
});

test.each([
  ['double_bottom', 'no decline before it', { before: -1.5 }],
  ['double_bottom', 'a flat stretch before it', { before: 0.1 }],
  ['double_bottom', 'lows at different levels', { turns: [0, 1, 0.4] }],
  ['double_bottom', 'no real rally', { turns: [0, 0.1, 0] }],
  ['double_bottom', 'a deeper low in between', { turns: [0, 1, -0.6, 0.5, 0] }],
  ['double_bottom', 'the shape of a double top', { before: -1, turns: [1, 0, 1], after: -0.4 }],
  ['triple_bottom', 'only two lows', { turns: [0, 1, 0] }],
  ['triple_bottom', 'a deep middle low', { turns: [0.4, 1, 0, 1, 0.4] }],
  ['triple_bottom', 'no decline before it', { before: -1.5 }],
  ['inverse_head_shoulders', 'no head', { turns: [0, 1, 0.05, 1, 0] }],
  ['inverse_head_shoulders', 'uneven shoulders', { turns: [0.1, 1, -0.1, 1, 0.6] }],
  ['inverse_head_shoulders', 'no decline before it', { before: -1.5 }],
  ['inverse_head_shoulders', 'a steep neckline', { turns: [0.35, 0.7, -0.1, 1.9, 0.35], after: 2.2 }],
  ['symmetrical_triangle', 'widening swings', { turns: [0.7, 0.3, 0.9, 0.1, 1.1, -0.1] }],
  ['symmetrical_triangle', 'a level top', SHAPES.ascending_triangle],
  ['symmetrical_triangle', 'a single swing', { turns: [1.1, 0, 0.7], after: 0.65 }],
  ['ascending_triangle', 'falling highs', SHAPES.symmetrical_triangle],
  ['ascending_triangle', 'level lows', SHAPES.rectangle],
  ['falling_wedge', 'parallel lines', { turns: [1.8, 0.8, 1.4, 0.4, 1, 0] }],
  ['falling_wedge', 'level lows', { turns: [1.8, 0.4, 1.4, 0.4, 1, 0.4] }],
  ['rectangle', 'sloping lines', SHAPES.rising_channel],
  ['rectangle', 'too few touches', { turns: [1, 0, 1, 0] }],
  ['rising_channel', 'level lines', SHAPES.rectangle],
  ['rising_channel', 'converging lines', { turns: [0, 1.3, 0.65, 1.6, 1.3] }],
])('%s and its twin are not found with %s', (type, _flaw, change) => {
  const charts = SEEDS.slice(0, 8).map((seed) => plant({ ...SHAPES[type], ...change }, SIZES[1], seed));
  expect(charts.flatMap((chart) => matches(type, chart))).toEqual([]);
  expect(charts.flatMap((chart) => matches(SHAPES[type].twin, upsideDown(chart)))).toEqual([]);
});

test('a double top is measured on its real prices', () => {
  const [{ anchors, figures, pattern }] = matches('double_top', upsideDown(plant(SHAPES.double_bottom)));
  expect(anchors.map(({ role }) => role)).toEqual(['lead', 'peak', 'trough', 'neckline', 'peak', 'breakout']);

  const [lead, first, dip, , second] = anchors.map(({ price }) => price);
  const top = Math.max(first, second);
  expect(figures).toEqual({
    days: pattern.endBar - pattern.startBar,
    heightPct: expect.closeTo((100 * (top - dip)) / top),
    highsApartPct: expect.closeTo((100 * Math.abs(first - second)) / top),
    priorRisePct: expect.closeTo((100 * (first - lead)) / lead),
  });
  expect(pattern.levels).toEqual({
    trigger: dip,
    invalidation: top,
    measuredMove: expect.closeTo(2 * dip - top),
  });
});

test.each([
  ['falling neckline is drawn through both peaks', [0.35, 1.1, -0.1, 0.9, 0.35], 2],
  ['rising neckline gives way to the right-hand peak', [0.35, 0.9, -0.1, 1.1, 0.35], 1],
])('an inverse head and shoulders: a %s', (_name, turns, count) => {
  const [{ anchors }] = matches('inverse_head_shoulders', plant({ ...SHAPES.inverse_head_shoulders, turns }));
  const barsOf = (wanted) => anchors.filter(({ role }) => role === wanted).map(({ bar }) => bar);
  expect(barsOf('neckline')).toEqual(barsOf('peak').slice(-count));
});

test('an either-way pattern leans with the trend before it until its breakout decides', () => {
  const planted = plant({ before: -1, turns: [1, 0, 1, 0, 1], after: -0.5 });
  const [completed] = matches('rectangle', planted);
  const [forming] = matches('rectangle', { ...planted, bars: sliceBars(planted.bars, 0, completed.at) });
  expect([forming.direction, completed.direction]).toEqual(['bull', 'bear']);
  expect(completed.since).toBe(forming.since);
  expect(completed.pattern.levels.trigger).toBe(forming.pattern.levels.invalidation);
});

test('a lopsided shape after a weak decline scores below a textbook one', () => {
  const qualityOf = (shape) => overallQuality(matches('double_bottom', plant(shape))[0].pattern.qualityParts);
  const lopsided = { before: 1.1, turns: [0, [0.3, 1], 0.1], after: 1.4 };
  expect(qualityOf(lopsided)).toBeLessThan(qualityOf(SHAPES.double_bottom) - 15);
});

test('a clear reversal is shown while it forms, and a flawed one only from its breakout', () => {
  const [clear] = matches('double_bottom', plant(SHAPES.double_bottom, SIZES[0]));
  expect(clear.since).toBeLessThan(clear.at);

  const lopsided = { before: 2, turns: [0, [0.12, 1], 0] };
  const [flawed] = matches('double_bottom', plant({ ...lopsided, after: 1.4 }, SIZES[0]));
  expect(flawed).toMatchObject({ since: flawed.at, pattern: { state: 'completed' } });
  expect(matches('double_bottom', plant({ ...lopsided, after: 0.8 }, SIZES[0]))).toEqual([]);
});

test('a wedge counts the touch that leads straight to its breakout', () => {
  const corners = [
    [0, 100],
    [40, 100],
    [55, 118],
    [63, 104.5],
    [71, 112],
    [79, 101.5],
    [88, 106],
    [91, 110],
  ];
  const [{ anchors, at, figures, pattern }] = matches('falling_wedge', {
    bars: barsAlong(corners, { noise: 0.007 }),
    startBar: 55,
    endBar: 88,
  });
  expect([pattern.state, figures.touches]).toEqual(['completed', 5]);
  expect(at - anchors.findLast(({ role }) => role === 'peak').bar).toBeLessThanOrEqual(2);
});
