import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { describeOnRealData, realData } from '@/test/support/realData';

import { closuresBetween, knowsHolidaysOn } from './closures';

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
  expect(knowsHolidaysOn('2099-03-02')).toBe(false);
  expect(knowsHolidaysOn('2026-03-02')).toBe(true);
});

describeOnRealData('the calendar against the exchange', () => {
  test('gives every weekday closure of 2024 to 2027, and no other', () => {
    const listed = readFileSync(realData('expected/closures-2024-2027.csv'), 'utf8').match(/^[\d-]{10}/gm);
    expect(closuresBetween('2024-01-01', '2027-12-31')).toEqual(listed);
  });
});
