import { expect, test } from 'vitest';

import { formatChangePct, formatMonthDay, formatNumber, formatWon } from './format';

test.each([
  [1_234_500_000_000, '1조 2,345억', '₩1.23T'],
  [1_750_960_000_000_000, '1,750조 9,600억', '₩1,751T'],
  [2e12, '2조', '₩2T'],
  [999_996_000_000, '1조', '₩1T'],
  [300e9, '3,000억', '₩300B'],
  [186_855_459, '1.9억', '₩187M'],
  [99_999_000, '1억', '₩100M'],
  [211_639, '21만', '₩212K'],
  [0, '0', '₩0'],
])('%d won', (value, korean, english) => {
  expect([formatWon(value, 'ko'), formatWon(value, 'en')]).toEqual([korean, english]);
});

test('a change has a sign unless it rounds to nothing', () => {
  expect([1.5, -0.456, 0, -0.001, 1234].map((value) => formatChangePct(value))).toEqual([
    '+1.50%',
    '-0.46%',
    '0.00%',
    '0.00%',
    '+1,234.00%',
  ]);
});

test('numbers are grouped and dates shortened', () => {
  expect([formatNumber(-1234567.4), formatNumber(2669.816, 2), formatMonthDay('2026-05-08')]).toEqual([
    '-1,234,567',
    '2,669.82',
    '5/8',
  ]);
});
