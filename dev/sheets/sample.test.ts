import { expect, test } from 'vitest';

import { randomWalk } from '@/test/support/syntheticBars';

import { drawSheet } from './drawSheet';
import { sampleDetections, sampleStretches } from './sample';

const DAYS = 400;
const dates = Array.from({ length: DAYS }, (_, day) =>
  new Date(Date.UTC(2024, 0, 1 + day)).toISOString().slice(0, 10),
);
const stocks = Array.from({ length: 12 }, (_, seed) => ({
  code: `${100000 + seed}`,
  name: 'R&D <주>',
  bars: randomWalk(DAYS, { seed }),
}));
const market = { dates, stocks };
const request = {
  types: ['macd_golden_cross'],
  states: ['completed'],
  seed: 1,
  count: 6,
  from: dates[200],
  to: dates[300],
};

const placesOf = (cells) => cells.map(({ stock, span }) => `${stock.code}@${span.last}`);

test.each([sampleDetections, sampleStretches])('$name follows its seed and keeps to the period', (sample) => {
  const cells = sample(market, request);
  expect(new Set(placesOf(cells)).size).toBe(6);
  expect(cells.filter(({ span }) => span.last < 200 || span.last > 300)).toEqual([]);
  expect(placesOf(sample(market, request))).toEqual(placesOf(cells));
  expect(placesOf(sample(market, { ...request, seed: 2 }))).not.toEqual(placesOf(cells));
});

test('a detection’s chart ends on its day, and --code keeps to one stock', () => {
  const cells = sampleDetections(market, { ...request, code: '100003' });
  expect(cells).not.toEqual([]);
  for (const { stock, span, detections } of cells) {
    expect(stock.code).toBe('100003');
    expect(detections).toMatchObject([{ type: 'macd_golden_cross', at: span.last }]);
  }
});

test('a sheet is a PNG with a row for every few charts, whatever the stocks are called', () => {
  const png = drawSheet(sampleDetections(market, request), dates, 4);
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    2000,
    640,
  ]);
});
