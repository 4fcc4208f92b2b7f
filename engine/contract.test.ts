import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { hasStatus, SIGNAL_CATALOGUE, SIGNAL_KEYS } from '@/domain/signals';
import { comparable, contractFaults, knownWithin } from '@/test/support/detectionChecks';
import { barsFromRows, randomWalk, scaleBars, sliceBars, withHalt } from '@/test/support/syntheticBars';
import { groupBy } from '@/utils/collections';

import { detectSignals } from './index';

// Coarse ticks make exact ties as common as they are in real prices; every eighth bar gets a long wick.
const MARKET = Array.from({ length: 200 }, (_, seed) => {
  const walk = randomWalk(600, { seed, tick: seed % 2 ? 10 : 50, shocks: 0.02 });
  for (let bar = 0; bar < 600; bar += 8) {
    if (bar % 16) walk.high[bar] += 2 * (walk.high[bar] - Math.max(walk.open[bar], walk.close[bar]));
    else walk.low[bar] -= 2 * (Math.min(walk.open[bar], walk.close[bar]) - walk.low[bar]);
  }
  const bars = withHalt(walk, 100 + seed, seed % 15);
  return { bars, detections: detectSignals(bars) };
});
const CASES = groupBy(
  MARKET.flatMap((stock) => stock.detections.map((detection) => ({ ...stock, detection }))),
  ({ detection }) => detection.type,
);
const shapesIn = (bars) =>
  detectSignals(bars).filter(({ type }) => ['pattern', 'candle'].includes(SIGNAL_CATALOGUE[type].category));

test.each(SIGNAL_KEYS)('%s is not changed or backdated by later bars', (type) => {
  const cases = CASES.get(type) ?? [];
  expect(cases.length).toBeGreaterThan(0);
  for (const { bars, detections, detection } of cases.slice(0, hasStatus(type) ? 3 : 1)) {
    for (const length of new Set([detection.since, detection.since + 1, detection.at, detection.at + 1])) {
      const earlier = sliceBars(bars, 0, length);
      const then = detectSignals(earlier);
      expect(knownWithin(then, length)).toEqual(knownWithin(detections, length));
      expect(contractFaults(earlier, then)).toEqual([]);
    }
  }
});

test('every detection keeps the contract', () => {
  expect(MARKET.flatMap(({ bars, detections }) => contractFaults(bars, detections))).toEqual([]);
});

const datedFrom = (detections, fromBar) => detections.filter(({ at }) => at >= fromBar);

test('starting late changes no detection', () => {
  for (const [position, { bars, detections }] of MARKET.entries()) {
    const fromBar = 3 * position - 6;
    expect(detectSignals(bars, fromBar)).toEqual(datedFrom(detections, fromBar));
  }
});

test.each(SIGNAL_KEYS)('%s is found from its own bar, however long it had waited', (type) => {
  const waitOf = ({ detection: { at, since, pattern } }) => at - (pattern?.endBar ?? since);
  const longestWaits = CASES.get(type).toSorted((a, b) => waitOf(b) - waitOf(a));
  for (const { bars, detection } of longestWaits.slice(0, hasStatus(type) ? 20 : 1)) {
    const then = sliceBars(bars, 0, detection.at + 1);
    const found = detectSignals(then, detection.at);
    expect(found).toEqual(datedFrom(detectSignals(then), detection.at));
    expect(found).toContainEqual(expect.objectContaining({ type, since: detection.since }));
  }
});

test.each([0.02, 1.4717, 1500])('multiplying prices by %d changes nothing', (factor) => {
  for (const { bars, detections } of MARKET.slice(0, 40)) {
    expect(comparable(detectSignals(scaleBars(bars, factor)), { factor })).toEqual(comparable(detections));
  }
});

test('short, wild and gappy series keep the contract', () => {
  const price = fc.oneof(fc.integer({ min: 95, max: 105 }), fc.integer({ min: 1, max: 3_000_000 }));
  const calm = fc.integer({ min: 90, max: 110 });
  const rowsOf = (prices) =>
    fc.array(
      fc
        .tuple(prices, prices, prices)
        .map(([open, close, wick]) => [
          open,
          Math.max(open, close, wick),
          Math.min(open, close, wick),
          close,
        ]),
      { maxLength: 120, size: 'max' },
    );
  fc.assert(
    fc.property(fc.oneof(rowsOf(price), rowsOf(calm)), fc.nat(120), fc.nat(40), (rows, haltAt, haltDays) => {
      const bars = withHalt(barsFromRows(rows), haltAt, haltDays);
      expect(contractFaults(bars, detectSignals(bars))).toEqual([]);
    }),
  );
});

test.each([0, 1, 2, 400])('%i flat bars give no signal', (length) => {
  expect(detectSignals(barsFromRows(Array(length).fill([2000, 2000, 2000, 2000])))).toEqual([]);
});

describe('thin and odd stocks give no pattern or candle', () => {
  const seeds = Array.from({ length: 20 }, (_, seed) => seed);

  test('a near-flat SPAC', () => {
    expect(seeds.flatMap((seed) => shapesIn(randomWalk(500, { seed, noise: 0.002, tick: 5 })))).toEqual([]);
  });

  test('ranges of one tick', () => {
    expect(seeds.flatMap((seed) => shapesIn(randomWalk(500, { seed, noise: 0.01, tick: 250 })))).toEqual([]);
  });

  test('the first month of a listing', () => {
    expect(MARKET.flatMap(({ bars }) => shapesIn(sliceBars(bars, 0, 20)))).toEqual([]);
  });

  test('the last seven days before delisting, after a long halt', () => {
    const found = MARKET.flatMap(({ bars }) => shapesIn(withHalt(sliceBars(bars, 0, 100), 93, 30)));
    expect(found.filter(({ at }) => at >= 93)).toEqual([]);
  });
});
