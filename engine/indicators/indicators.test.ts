import { BollingerBands, EMA, RSI, SMA } from 'technicalindicators';
import { expect, test } from 'vitest';

import { randomWalk } from '@/test/support/syntheticBars';

import { computeIndicators } from './index';

const values = [...randomWalk(300, { seed: 5, tick: 10 }).close];
const indicators = computeIndicators(values);

const FIRST_BARS = {
  rsi: 14,
  macd: 33,
  macdSignal: 33,
  bollingerUpper: 19,
  bollingerLower: 19,
  ma5: 4,
  ma20: 19,
  ma60: 59,
  ma120: 119,
};

function expectColumn(name, reference, digits = 6) {
  expect([...indicators[name].slice(FIRST_BARS[name])]).toEqual(
    reference.map((value) => expect.closeTo(value, digits)),
  );
}

test('RSI uses Wilder’s smoothing, not a plain average', () => {
  // Fourteen rises of 1 and a fall of 13 leave both averages at 13/14; a rise of 13/14 then makes them 14 to 13.
  const closes = [...Array.from({ length: 15 }, (_, day) => 100 + day), 101, 101 + 13 / 14];
  expect([...computeIndicators(closes).rsi.slice(14)]).toEqual(
    [100, 50, 1400 / 27].map((rsi) => expect.closeTo(rsi, 9)),
  );
  // The reference rounds to two decimals.
  expectColumn('rsi', RSI.calculate({ values, period: 14 }), 1.9);
});

test('MACD starts both averages on the 26th bar, each from a plain average', () => {
  const slow = EMA.calculate({ values, period: 26 });
  const line = EMA.calculate({ values: values.slice(14), period: 12 }).map((fast, at) => fast - slow[at]);
  expectColumn('macd', line.slice(8));
  expectColumn('macdSignal', EMA.calculate({ values: line, period: 9 }));
});

test('Bollinger Bands use the population deviation', () => {
  const { bollingerUpper, bollingerLower } = computeIndicators(
    Array.from({ length: 20 }, (_, day) => (day % 2 ? 90 : 110)),
  );
  expect([bollingerLower[19], bollingerUpper[19]]).toEqual([80, 120]);
  const bands = BollingerBands.calculate({ values, period: 20, stdDev: 2 });
  expectColumn(
    'bollingerUpper',
    bands.map(({ upper }) => upper),
  );
  expectColumn(
    'bollingerLower',
    bands.map(({ lower }) => lower),
  );
});

test.each([5, 20, 60, 120])('the %d-day average equals the reference', (period) => {
  expectColumn(`ma${period}`, SMA.calculate({ values, period }));
});

test.each([0, 1, 14, 15, 25, 33, 34, 120])(
  '%d closes give the start of the longer series’ columns',
  (length) => {
    const short = computeIndicators(values.slice(0, length));
    for (const [name, firstBar] of Object.entries(FIRST_BARS)) {
      expect(short[name]).toEqual(indicators[name].slice(0, length));
      expect(short[name].filter(Number.isNaN)).toHaveLength(Math.min(length, firstBar));
    }
  },
);

test('flat prices give a neutral RSI and closed bands, also when adjustment left them a last digit apart', () => {
  const flat = computeIndicators(
    Array.from({ length: 200 }, (_, day) => 1234.567 * (day < 100 ? 1 + Number.EPSILON : 1)),
  );
  expect(new Set(flat.rsi.slice(14))).toEqual(new Set([50]));
  expect(flat.bollingerUpper[199] - flat.bollingerLower[199]).toBeCloseTo(0, 9);
  for (const column of Object.values(flat)) expect(column.slice(119).every(Number.isFinite)).toBe(true);
});

test('a series with no down day has an RSI of 100, and one with no up day of 0', () => {
  const rising = Array.from({ length: 40 }, (_, day) => 100 + day);
  expect(computeIndicators(rising).rsi[39]).toBe(100);
  expect(computeIndicators(rising.reverse()).rsi[39]).toBe(0);
});
