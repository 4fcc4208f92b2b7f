import { expect, test } from 'vitest';

import { parseDate, parseDates } from './dates';

test.each([
  '2026-05-28',
  '20260528',
  '2026/5/28',
  '2026. 5. 28.',
  '2026년 5월 28일 목요일',
  '2026-05-28 00:00:00',
  '2026-05-28 오후 3:30',
  '2026-05-27T15:00:00.000Z',
  '5/28/2026',
  '5/28/26',
  '28.05.2026',
  '28-MAY-26',
  'Thursday, May 28, 2026',
  '46170',
  '20,260,528',
  '20260528.0',
  '2.0260528E+07',
  '２０２６０５２８',
])('%s is 2026-05-28', (spelling) => {
  expect(parseDate(spelling)).toBe('2026-05-28');
});

test.each(['', 'yesterday', '2026-02-30', '2026-05', '20261328', '2.03E+07', '2026-13-45T00:00Z'])(
  '"%s" is no date',
  (spelling) => {
    expect(() => parseDate(spelling)).toThrow(/is not a date/);
  },
);

test('a spelling with two readings is refused with both', () => {
  expect(() => parseDate('01/02/2026')).toThrow(/ambiguous: it could be 2026-01-02 or 2026-02-01/);
});

test('one date in a column settles the order of the others', () => {
  const placeOf = (at) => `row ${at}: `;
  expect(parseDates(['02/01/2026', '13/01/2026'], placeOf)).toEqual(['2026-01-02', '2026-01-13']);
  expect(parseDates(['02/01/2026', '01/13/2026'], placeOf)).toEqual(['2026-02-01', '2026-01-13']);
  expect(() => parseDates(['13/01/2026', '01/14/2026'], placeOf)).toThrow(
    /row 1: .*not written like the dates above/,
  );
});
