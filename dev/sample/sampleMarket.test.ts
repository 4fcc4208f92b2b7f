import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { isPreferredShare, isSpac } from '@/domain/market';
import { readHistory } from '@/server/files';
import { folderOf } from '@/test/support/exchangeFiles';

import { sampleMarket, writeMarketFiles, writeSampleMarket } from './index';
import { tickOf } from './ticks';

const SMALL = { stocks: 120, days: 300, lastDay: '2026-05-28' };
const market = sampleMarket(SMALL);
const rows = market.days.flatMap((day, position) =>
  day.codes.map((code, at) => {
    const before = market.days[position - 1];
    const [open, high, low, close, change] = ['open', 'high', 'low', 'close', 'change'].map(
      (name) => day[name][at],
    );
    const shareRatio = day.listedShares[at] / before?.listedShares[before.codes.indexOf(code)];
    return { code, name: day.names[at], prices: [open, high, low, close], base: close - change, shareRatio };
  }),
);

test.each([SMALL, { stocks: 120, days: 1 }, { stocks: 300, days: 12, seed: 5 }, { stocks: 27_700, days: 2 }])(
  'the files of %o pass every check and read back whole',
  async (options) => {
    const folder = folderOf();
    const { planted, ...written } = await writeSampleMarket(folder, options);
    expect(await readHistory([folder], { onWarning: expect.unreachable })).toEqual(written);
    expect(new Set(written.days.at(-1).names).size).toBe(options.stocks);
  },
);

test('the last days can be written later', async () => {
  const [early, late] = ['early', 'late'].map((name) => join(folderOf(), name));
  await writeMarketFiles(early, { ...market, days: market.days.slice(-9, -2) });
  await writeMarketFiles(late, { ...market, days: market.days.slice(-2) });
  expect((await readHistory([early])).indices[0].points.at(-1).date).toBe('2026-05-26');
  expect((await readHistory([early, late])).days).toEqual(market.days.slice(-9));
});

test('a seed gives one market', () => {
  expect(sampleMarket(SMALL).days.at(-1)).toEqual(market.days.at(-1));
  expect(sampleMarket({ ...SMALL, seed: 99 }).days.at(-1)).not.toEqual(market.days.at(-1));
});

test('it ends on the last trading day before today in Korea', () => {
  vi.useFakeTimers({ now: Date.parse('2026-05-26T00:30+09:00') });
  onTestFinished(() => vi.useRealTimers());
  expect(sampleMarket({ stocks: 6, days: 2 }).days.map(({ date }) => date)).toEqual([
    '2026-05-21',
    '2026-05-22',
  ]);
});

test('prices are on ticks and within the daily limit', () => {
  const isTradable = (price, base) =>
    price % tickOf(price) === 0 && Math.abs(price - base) <= 0.3 * base + 1e-6;
  expect(
    rows.filter(({ prices, base }) => prices.some((price) => price > 0 && !isTradable(price, base))),
  ).toEqual([]);
});

test.each([
  ['a preferred share', ({ code }) => isPreferredShare(code)],
  ['a SPAC', ({ name }) => isSpac(name)],
  ['a code with a letter', ({ code }) => /[A-Z]/.test(code)],
  ['a halt', ({ prices }) => prices[0] === 0],
  ['a split', ({ shareRatio }) => shareRatio > 1],
  ['a consolidation', ({ shareRatio }) => shareRatio < 1],
  ['a listing', ({ code }) => !market.days[0].codes.includes(code)],
  ['a delisting', ({ code }) => !market.days.at(-1).codes.includes(code)],
])('even a small market has %s', (_, holds) => {
  expect(rows.some(holds)).toBe(true);
});
