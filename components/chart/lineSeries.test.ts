import { expect, it } from 'vitest';

import { alignSeries } from './lineSeries';

it('puts series on one calendar, without inventing the days that one lacks', () => {
  const line = (closes) => ({ points: Object.entries(closes).map(([date, close]) => ({ date, close })) });
  expect(
    alignSeries([line({ '2026-05-27': 2, '2026-05-28': 3 }), line({ '2026-05-26': 7, '2026-05-27': 8 })]),
  ).toEqual({
    dates: ['2026-05-26', '2026-05-27', '2026-05-28'],
    columns: [
      [NaN, 2, 3],
      [7, 8, NaN],
    ],
  });
});
