import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

import { publishedSnapshot } from '@/test/support/publishedSnapshot';

import {
  joinParts,
  PACK_PART_CHARACTERS,
  packChart,
  packSnapshot,
  readChart,
  readOverviewPack,
  readSearchPack,
  readThumbnailPack,
  signalsOfStock,
  THUMBNAIL_GRID,
  thumbnailOf,
} from './index';

const { content, chartOf, packs, header } = publishedSnapshot({ lastDay: '2026-05-28', version: 1 });
const searchJson = joinParts(packs.search);
const index = readSearchPack(searchJson, header);
const everySignal = (opened) => opened.stocks.flatMap(({ code }) => signalsOfStock(opened, code));

test('the search pack gives back every stock and signal', () => {
  expect(index.stocks).toEqual(content.stocks);
  const byId = new Map(content.signals.map((signal) => [signal.id, signal]));
  expect(everySignal(index)).toHaveLength(byId.size);
  for (const summary of everySignal(index)) {
    const { id, code, type, direction, status, occurredOn, since, quality, failedOn } = byId.get(summary.id);
    expect(summary).toEqual({ id, code, type, direction, status, occurredOn, since, quality, failedOn });
  }
});

test('the overview pack and chart documents give back what went in', () => {
  const { sectors, sectorTrends, indices, changes, trackRecord } = content;
  expect(readOverviewPack(joinParts(packs.overview))).toEqual({
    sectors,
    sectorTrends,
    indices,
    changes,
    trackRecord,
  });
  for (const { code } of content.stocks) expect(readChart(packChart(chartOf(code)))).toEqual(chartOf(code));
});

test("each pattern finds its own thumbnail, and any other signal its stock's", () => {
  const pack = readThumbnailPack(joinParts(packs.thumbnails));
  for (const signal of content.signals) {
    const thumbnail = thumbnailOf(pack, index, signal.code, signal);
    expect(thumbnail).toEqual(content.thumbnails[signal.category === 'pattern' ? signal.id : signal.code]);
    expect(thumbnail.path.length > 0).toBe(signal.category === 'pattern');
    expect(
      Object.values(thumbnail)
        .flat()
        .every((n) => n >= 0 && n <= THUMBNAIL_GRID),
    ).toBe(true);
  }
});

test("a pack too large for one of Firestore's documents is split and joined again", () => {
  const noise = (text) => createHash('shake256', { outputLength: 9000 }).update(text).digest('base64');
  const stocks = content.stocks.map((stock) => ({ ...stock, name: noise(stock.code) }));
  const { search } = packSnapshot({ ...content, stocks });
  expect(search.length).toBeGreaterThan(1);
  expect(Math.max(...search.map((part) => part.length))).toBe(PACK_PART_CHARACTERS);
  expect(readSearchPack(joinParts(search), header).stocks).toEqual(stocks);
});

test('signal types from a later server are left out, and the rest still work', () => {
  const later = readSearchPack(searchJson.replaceAll('"rsi_oversold"', '"not_yet_invented"'), header);
  expect(everySignal(later).length).toBeLessThan(everySignal(index).length);
  expect(everySignal(later)).toEqual(everySignal(index).filter(({ type }) => type !== 'rsi_oversold'));
});

test.each([
  ['a short column', (pack) => pack.stocks.close.pop()],
  ['a figure that is no number', (pack) => (pack.stocks.close[3] = null)],
  ['a signal of no stock', (pack) => (pack.groups[0].stock[0] = 99_999)],
  ['another day', (pack) => (pack.dates[0] = '2026-05-29')],
])('a search pack with %s is refused', (_, spoil) => {
  const pack = JSON.parse(searchJson);
  spoil(pack);
  expect(() => readSearchPack(JSON.stringify(pack), header)).toThrow();
});
