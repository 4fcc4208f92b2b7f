import { expect, test } from 'vitest';

import { dayFigures } from '@/domain/market';

import { packDay, unpackDay } from './dayFormat';

const figures = {
  open: 100,
  high: 120,
  low: 90,
  close: 110,
  change: -5,
  volume: 7,
  tradedValue: 770,
  listedShares: 6e9,
  marketCap: 66e10,
};
const day = {
  date: '2025-06-27',
  codes: ['0126Z0'],
  names: ['가람전자'],
  markets: ['KOSDAQ'],
  ...dayFigures((figure) => Float64Array.of(figures[figure])),
};

const FORMAT_1 =
  'H4sIAAAAAAAAA0WOsQrCMBRF/+XNKaQBW8wmujmIFBwsGUITmmLblDbVQQQHRwe/oPgJfpf2I+RF1Dfdcw887hGUdBo4MMomAY0CFgOBzCrdAU+BhizaUhAEall9qufj/Bqu4/0yDjcUlWx32nm1XCWL2RpL2+gaeBpSKgiYIjcIDKG0B+DpFGNW2k6jCD0ZWeeIwUQQ2Nuyr5BiQcC1Umm1kWXvm9j/KTqnVWJk62dF9Hu/SXPZoPgbKk5v+BL8Oe8AAAA=';

test('a day stored in format 1 opens, and keeps its digest', () => {
  expect(unpackDay([Buffer.from(FORMAT_1, 'base64')])).toEqual(day);
  expect(packDay(day).stored).toEqual({
    date: day.date,
    markets: ['KOSDAQ'],
    stockCount: 1,
    digest: '3e547d8eef8accbe',
    parts: 1,
  });
});
