import { describe, expect, test } from 'vitest';

import { barsFromRows, mirrorBars, randomWalk, sliceBars } from '@/test/support/syntheticBars';

import { exceeds, percentApart, percentMove, prepareSeries } from './index';

const WALK = randomWalk(500);
const sideOf = (bars) => prepareSeries(bars).upright;
const barsOf = (turns) => turns.map(({ bar }) => bar);
/** Bars so tall that no close confirms a turn early. */
const withLows = (lows) => barsFromRows([...lows].map((low) => [low + 1, low + 5000, low, low + 2]));

describe('turning points', () => {
  test('need the same two bars on either side', () => {
    expect(sideOf(withLows([9, 8, 5, 8, 9])).troughs).toEqual([
      { bar: 2, price: 5, confirmedAt: 4, reach: 2 },
    ]);
    expect(sideOf(withLows([4, 8, 5, 8, 9])).troughs).toEqual([]);
    expect(sideOf(withLows([9, 8, 5, 8, 4])).troughs).toEqual([]);
    expect(sideOf(withLows([9, 8, 5, 8])).troughs).toEqual([]);
  });

  test('fall on the same bars when time runs backwards', () => {
    const backwards = barsOf(sideOf(withLows(WALK.low.slice().reverse())).troughs);
    expect(backwards.map((bar) => 499 - bar).reverse()).toEqual(barsOf(sideOf(withLows(WALK.low)).troughs));
    expect(backwards.length).toBeGreaterThan(40);
  });

  test('swap peaks and troughs when the chart is upside down', () => {
    expect(barsOf(sideOf(mirrorBars(WALK)).peaks)).toEqual(barsOf(sideOf(WALK).troughs));
    expect(barsOf(sideOf(mirrorBars(WALK)).troughs)).toEqual(barsOf(sideOf(WALK).peaks));
  });

  test('are known on the bar that confirms them, and no sooner', () => {
    const { troughs } = sideOf(WALK);
    for (let length = 0; length < 500; length++) {
      expect(sideOf(sliceBars(WALK, 0, length)).troughs).toEqual(
        troughs.filter(({ confirmedAt }) => confirmedAt < length),
      );
    }
  });

  test('count equal lows once', () => {
    expect(barsOf(sideOf(withLows([9, 8, 5, 5, 5, 8, 9])).troughs)).toEqual([2]);
  });
});

test('the average range counts gaps, and forgets where the history began', () => {
  expect(
    sideOf(
      barsFromRows([
        [10, 11, 9, 10],
        [15, 16, 14, 15],
      ]),
    ).atr[1],
  ).toBe((2 + 6) / 2);
  expect(sideOf(sliceBars(WALK, 100)).atr.slice(14)).toEqual(sideOf(WALK).atr.slice(114));
});

test('a move beyond the daily limit starts a new stretch, and a move to the limit does not', () => {
  const jumpingTo = (price) =>
    sideOf(
      barsFromRows(
        Array.from({ length: 60 }, (_, bar) => (bar < 30 ? 100 : price)).map((close) => [
          close,
          close + 2,
          close - 2,
          close,
        ]),
      ),
    );
  expect(jumpingTo(130).readable.lastIndexOf(0)).toBe(19);
  expect(jumpingTo(50).readable.lastIndexOf(0)).toBe(49);
  expect(jumpingTo(50).unbrokenFrom[59]).toBe(30);
});

test('a tie stays a tie whatever the rounding', () => {
  expect(exceeds(0.1 + 0.2, 0.3)).toBe(false);
  expect(exceeds(1_000_001, 1_000_000)).toBe(true);
});

test('percentages on the mirrored side are those of the real prices', () => {
  expect([percentApart(80, 100), percentApart(-80, -100)]).toEqual([20, 20]);
  expect([percentMove(80, 100), percentMove(-100, -80)]).toEqual([25, 20]);
});
