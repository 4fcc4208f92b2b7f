import { expect, test } from 'vitest';

import { breadthOf, dayMove, lastMonths } from './moves';

const line = Object.entries({
  '2026-02-26': 90,
  '2026-02-27': 100,
  '2026-03-03': 110,
  '2026-05-27': 200,
  '2026-05-28': 150,
}).map(([date, close]) => ({ date, close }));

test('a period starts on the last close at or before its first day', () => {
  expect(lastMonths(line, 3)).toEqual(line.slice(1));
  expect(lastMonths(line.slice(0, -1), 3)).toEqual(line.slice(1, -1));
});

test('a line shorter than the period is kept whole', () => {
  expect(lastMonths(line, 12)).toEqual(line);
  expect(lastMonths([], 1)).toEqual([]);
});

test("the day's move is from the trading day before, and unknown without it", () => {
  const tradingDates = ['2026-05-29', '2026-05-28', '2026-05-27', '2026-05-26'];
  expect(dayMove(line, tradingDates)).toEqual({ points: -50, percent: -25 });
  expect(dayMove(line.slice(0, -1), tradingDates)).toBeUndefined();
  expect(dayMove(line.slice(-1), tradingDates)).toBeUndefined();
});

test('breadth leaves out stocks that did not trade', () => {
  const traded = [2, 0.01, 0, -1].map((changePct) => ({ changePct, traded: true }));
  expect(breadthOf([...traded, { changePct: 0, traded: false }])).toEqual({ rising: 2, flat: 1, falling: 1 });
});
