import { expect } from 'vitest';

import { SIGNAL_KEYS } from '@/domain/signals';
import {
  chartPath,
  PACK_NAMES,
  packPaths,
  packSnapshot,
  readChart,
  snapshotHeaderSchema,
} from '@/domain/snapshot';
import { scanMarket } from '@/server/scan';

const UNVERSIONED = ['stocks', 'signals', 'sectors', 'indices'];
const PUBLIC = ['snapshots', 'packs', 'charts', ...UNVERSIONED, 'days', 'signalTypes'];
const PRIVATE = ['tradingDays', 'parts', 'candleLedgers', 'operator'];

async function documentsOf({ firestore }, collections) {
  const results = await Promise.all(collections.map((name) => firestore.collectionGroup(name).get()));
  return results.flatMap(({ docs }) => docs);
}

/** The data of every document in collections of these names, by path. */
export async function dataOf(project, ...collections) {
  const documents = await documentsOf(project, collections);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/** When each document of the project last changed. */
export async function updateTimes(project) {
  const documents = await documentsOf(project, [...PUBLIC, ...PRIVATE]);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.updateTime.valueOf()]));
}

/** The latest snapshot's header, by the app's query. */
export async function latestHeader({ firestore }) {
  const [latest] = (await firestore.collection('snapshots').orderBy('date', 'desc').limit(1).get()).docs;
  return (
    latest &&
    snapshotHeaderSchema.parse({
      ...latest.data(),
      publishedAt: latest.get('publishedAt').toDate().toISOString(),
    })
  );
}

async function packedData({ firestore }, paths) {
  return (await firestore.getAll(...paths.map((path) => firestore.doc(path)))).map((part) =>
    part.get('data'),
  );
}

export async function packsOf(project, header) {
  const partsOf = (name) => packedData(project, packPaths(header, name));
  return Object.fromEntries(await Promise.all(PACK_NAMES.map(async (name) => [name, await partsOf(name)])));
}

export async function chartsOf(project, header, stocks) {
  return (
    await packedData(
      project,
      stocks.map(({ code }) => chartPath(header, code)),
    )
  ).map(readChart);
}

/** A phone would load the whole of this market's scan: its header, packs and every chart. */
export async function expectAppToSee(project, market) {
  const scan = scanMarket(market);
  const { date, stocks } = scan.content;
  const header = await latestHeader(project);
  expect(header).toMatchObject({ date, stockCount: stocks.length });
  expect(await packsOf(project, header)).toEqual(packSnapshot(scan.content));
  expect(await chartsOf(project, header, stocks)).toEqual(stocks.map(({ code }) => scan.chartOf(code)));
  return scan;
}

/** The unversioned documents under this market's last date are exactly its scan. */
export async function expectDocumentsOf(project, market) {
  const { content } = scanMarket(market);
  const prefix = `snapshots/${content.date}/`;
  const wanted = UNVERSIONED.flatMap((name) =>
    content[name].map((item) => [`${prefix}${name}/${item.id ?? item.code ?? item.market}`, item]),
  );
  const held = Object.entries(await dataOf(project, ...UNVERSIONED)).filter(([path]) =>
    path.startsWith(prefix),
  );
  expect(Object.fromEntries(held)).toEqual(Object.fromEntries(wanted));
}

async function expectNoLeftovers(project) {
  const kept = (await project.firestore.doc('operator/publishing').get())
    .get('releases')
    .map(({ header }) => header);
  const distinct = async (collections, pattern) =>
    new Set(
      Object.keys(await dataOf(project, ...collections)).map((path) => path.match(pattern).slice(1).join()),
    );
  expect(await distinct(['packs', 'charts'], /^snapshots\/(.+)\/\w+\/(\d+)-/)).toEqual(
    new Set(kept.map(({ date, version }) => `${date},${version}`)),
  );
  for (const collections of [['snapshots'], UNVERSIONED]) {
    expect(await distinct(collections, /^snapshots\/([^/]+)/)).toEqual(new Set(kept.map(({ date }) => date)));
  }
}

/** Every public document agrees with a scan of this market made from scratch, and nothing is left over. */
export async function expectPublished(project, market) {
  const { content, chartOf } = await expectAppToSee(project, market);
  await expectDocumentsOf(project, market);
  const candles = content.stocks.flatMap(({ code }) => chartOf(code).candles);
  expect(await dataOf(project, 'days')).toEqual(
    Object.fromEntries(candles.map((candle) => [`candles/${candle.code}/days/${candle.date}`, candle])),
  );
  expect(Object.keys(await dataOf(project, 'signalTypes'))).toHaveLength(SIGNAL_KEYS.length);
  await expectNoLeftovers(project);
}
