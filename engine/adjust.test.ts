import { describe, expect, test } from 'vitest';

import { barsFromRows, randomWalk, withHalt } from '@/test/support/syntheticBars';
import { rawRowsOf, rowsWithSplit } from '@/test/support/syntheticMarket';

import { adjustRows, basePriceAt, holderScales } from './adjust';
import { detectSignals } from './index';

const closing = (...closes) => barsFromRows(closes.map((close) => [close, close, close, close, 600]));
const signalsOf = (bars) => detectSignals(bars).map(({ type, since, at }) => `${type} ${since}-${at}`);

describe('a base price reset', () => {
  test('multiplies earlier prices and divides earlier volumes', () => {
    const bars = adjustRows(rawRowsOf(closing(5000, 6000, 1300, 2700), { resets: { 2: 0.2, 3: 2 } }));
    expect([...bars.close]).toEqual([2000, 2400, 2600, 2700]);
    expect([...bars.volume]).toEqual([1500, 1500, 300, 600]);
  });

  test.each([
    [1005, 1000],
    [995, 1000],
    [1006, 1006],
    [994, 994],
  ])('from 1000 to %d leaves the earlier close at %d', (base, adjusted) => {
    const rows = { ...rawRowsOf(closing(1000, 1010)), change: Float64Array.of(0, 1010 - base) };
    expect(adjustRows(rows).close[0]).toBeCloseTo(adjusted, 9);
    expect(basePriceAt(rows, 1)).toBe(base);
  });

  test('counts on an untraded day, even after the last bar', () => {
    const rows = rawRowsOf(closing(260, 269), { resets: { 3: 50 }, listedUntil: 4 });
    expect([...adjustRows(rows).close]).toEqual([13_000, 13_450]);
  });
});

describe('a consolidation that the day’s change misses', () => {
  test('is taken from the listed shares, and corrects the base price', () => {
    const rows = rawRowsOf(closing(2000, 40_000), { shares: { 1: 10_000 } });
    expect(adjustRows(rows).close[0]).toBe(200_000);
    expect(basePriceAt(rows, 1)).toBe(200_000);
  });

  test.each([
    ['within the daily limit', 2600, 10_000],
    ['with more than half of the shares left', 40_000, 500_001],
  ])('is not assumed %s', (_, close, shares) => {
    expect(adjustRows(rawRowsOf(closing(2000, close), { shares: { 1: shares } })).close[0]).toBe(2000);
  });
});

describe('the signals of a stock', () => {
  const bars = randomWalk(400, { seed: 3, tick: 10 });

  test.each([50, 0.1, 1.4717])('are the same with a split of %d for 1, volume surges included', (ratio) => {
    expect(signalsOf(bars).length).toBeGreaterThan(100);
    expect(signalsOf(adjustRows(rowsWithSplit(bars, 300, ratio)))).toEqual(signalsOf(bars));
  });

  test('never see the zeroed prices of a halt', () => {
    const halted = withHalt(bars, 200, 3);
    const rows = rawRowsOf(halted);
    expect([...rows.low.slice(200, 203)]).toEqual([0, 0, 0]);
    expect(adjustRows(rows)).toEqual(halted);
  });
});

test.each(['open', 'volume'])('a row with a zero %s is no bar', (column) => {
  const rows = rawRowsOf(closing(100, 101, 102));
  rows[column][1] = 0;
  expect([...adjustRows(rows).day]).toEqual([0, 2]);
});

describe('a holder', () => {
  const bars = closing(1000, 1000, 2100, 2200);
  const reopened = withHalt(bars, 2, 30);

  test('keeps the step of a reopening auction', () => {
    expect(holderScales(rawRowsOf(reopened, { resets: { 32: 2 } }))).toEqual([1, 1, 2, 2]);
  });

  test('gains nothing from a consolidation during the halt, or from a reset without a halt', () => {
    expect(holderScales(rawRowsOf(reopened, { resets: { 32: 2 }, shares: { 20: 500_000 } }))).toEqual([
      1, 1, 1, 1,
    ]);
    expect(holderScales(rawRowsOf(bars, { resets: { 2: 2 } }))).toEqual([1, 1, 1, 1]);
  });
});
