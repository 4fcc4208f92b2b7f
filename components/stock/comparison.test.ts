import { expect, it } from 'vitest';

import { compareOver } from './comparison';

const line = (closes) => Object.entries(closes).map(([day, close]) => ({ date: `2026-05-${day}`, close }));

it('measures every line from the first day that they share, on the days that the stock traded', () => {
  const stock = line({ 11: 10, 12: 100, 14: 150, 15: 200 });
  const sector = line({ 12: 40, 13: 999, 14: 30, 15: 20 });
  const laggingIndex = line({ 11: 1, 12: 8, 13: 9, 14: 10 });
  expect(compareOver(1, stock, [sector, laggingIndex])).toEqual([
    line({ 12: 0, 14: 50, 15: 100 }),
    line({ 12: 0, 14: -25, 15: -50 }),
    line({ 12: 0, 14: 25 }),
  ]);
});

it('still draws the stock when another line is missing', () => {
  expect(compareOver(1, line({ 11: 10, 12: 20 }), [[]])).toEqual([line({ 11: 0, 12: 100 }), []]);
});
