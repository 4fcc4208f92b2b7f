import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { SIGNAL_KEYS } from '@/domain/signals';
import { joinParts, readOverviewPack, readSearchPack, signalsOfStock } from '@/domain/snapshot';

import { LAST_DAY, smallMarket } from './support/market';
import { openProject } from './support/project';
import { chartsOf, dataOf, latestHeader, packsOf } from './support/published';

const byId = (items) => Object.fromEntries(items.map((item) => [item.id ?? item.market, item]));

async function publishedProject(market) {
  const project = await openProject();
  await project.importAndPublish(market);
  return { ...project, all: async (name) => Object.values(await dataOf(project, name)) };
}

test('every public collection has its documented fields', async () => {
  const project = await publishedProject(smallMarket());
  const [text, number, list] = [String, Number, Array].map((type) => expect.any(type));
  const fieldsOf = {
    snapshots: { date: LAST_DAY, publishedAt: expect.any(Timestamp), stockCount: 12, version: 1, format: 1 },
    stocks: {
      code: text,
      name: text,
      market: text,
      sectorId: text,
      close: number,
      changePct: number,
      marketCap: number,
      snapshotDate: LAST_DAY,
    },
    signals: {
      id: text,
      code: text,
      type: text,
      category: text,
      direction: text,
      status: text,
      occurredOn: text,
      anchors: list,
      snapshotDate: LAST_DAY,
    },
    sectors: { id: text, name: text, changePct: number, stockCount: number },
    indices: { market: text, points: list },
    days: { code: text, date: text, open: number, high: number, low: number, close: number, volume: number },
    signalTypes: {
      key: text,
      category: text,
      label: text,
      description: text,
      diagramAsset: text,
      hasStatus: expect.any(Boolean),
    },
  };
  for (const [name, fields] of Object.entries(fieldsOf)) {
    const documents = await project.all(name);
    expect(documents.length, name).toBeGreaterThan(0);
    for (const document of documents) expect(document).toMatchObject(fields);
  }
  expect((await project.all('signalTypes')).map(({ key }) => key)).toEqual([...SIGNAL_KEYS].sort());
});

test('the packs and chart documents agree with the plain documents, for a code with a letter too', async () => {
  const project = await publishedProject(smallMarket({ stocks: 30, days: 140 }));
  const header = await latestHeader(project);
  const packs = await packsOf(project, header);
  const index = readSearchPack(joinParts(packs.search), header);
  const overview = readOverviewPack(joinParts(packs.overview));
  const charts = await chartsOf(project, header, index.stocks);
  const [signals, candles] = [await project.all('signals'), await project.all('days')];
  expect(signals.some(({ category }) => category === 'pattern')).toBe(true);
  expect(candles.some(({ code }) => /[A-Z]/.test(code))).toBe(true);

  expect(await project.all('stocks')).toEqual(index.stocks);
  expect(byId(await project.all('sectors'))).toEqual(byId(overview.sectors));
  expect(byId(await project.all('indices'))).toEqual(byId(overview.indices));
  expect(candles).toEqual(charts.flatMap((chart) => chart.candles));
  expect(byId(signals)).toEqual(byId(charts.flatMap((chart) => chart.signals)));
  const summaries = index.stocks.flatMap(({ code }) => signalsOfStock(index, code));
  expect(summaries).toHaveLength(signals.length);
  expect(byId(signals)).toMatchObject(byId(summaries));
});
