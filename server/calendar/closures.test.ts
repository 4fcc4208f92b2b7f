import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { describeOnRealData, realData } from '@/test/support/realData';

import { calendarWarning, closuresBetween, expectedDate } from './closures';

test('lists public holidays and 1 May, on weekdays only, both ends included', () => {
  expect(closuresBetween('2024-05-01', '2024-05-15')).toEqual(['2024-05-01', '2024-05-06', '2024-05-15']);
});

test('closes on the last business day of the year', () => {
  expect(closuresBetween('2023-12-26', '2023-12-31')).toEqual(['2023-12-29']);
  expect(closuresBetween('2025-12-26', '2026-01-02')).toEqual(['2025-12-31', '2026-01-01']);
});

test("merges the operator's closures in order, once each", () => {
  const added = ['2025-06-06', '2025-06-04', '2025-06-07', '2025-07-01'];
  expect(closuresBetween('2025-06-01', '2025-06-30', added)).toEqual([
    '2025-06-03',
    '2025-06-04',
    '2025-06-06',
  ]);
});

test('a year beyond the holiday package keeps the closures that follow from rules', () => {
  expect(closuresBetween('2099-01-01', '2099-12-31')).toEqual(['2099-05-01', '2099-12-31']);
  expect(calendarWarning(Date.parse('2098-12-15'))).toContain('public holidays of 2099');
  expect(calendarWarning(Date.parse('2026-12-15'))).toBeUndefined();
});

test.each([
  ['2025-10-10T05:00:00+09:00', [], '2025-10-02'],
  ['2025-10-10T05:00:00+09:00', ['2025-10-02'], '2025-10-01'],
  ['2025-10-14T23:59:00+09:00', [], '2025-10-13'],
  ['2025-10-15T00:00:00+09:00', [], '2025-10-14'],
])('at %s, with closures %j, expects %s', (now, added, date) => {
  expect(expectedDate(Date.parse(now), added)).toBe(date);
});

describeOnRealData('the calendar against the exchange', () => {
  test('gives every weekday closure of 2024 to 2027, and no other', () => {
    const listed = readFileSync(realData('expected/closures-2024-2027.csv'), 'utf8').match(/^[\d-]{10}/gm);
    expect(closuresBetween('2024-01-01', '2027-12-31')).toEqual(listed);
  });
});
