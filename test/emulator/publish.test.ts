import { expect, test } from 'vitest';

import { CHART_BARS, refreshStep } from '@/domain/snapshot';
import { KEPT_RELEASES } from '@/server/publish/state';
import { scanMarket } from '@/server/scan';

import {
  edited,
  LAST_DAY,
  lastDateOf,
  morningAfter,
  pricesOnly,
  slice,
  smallMarket,
  withConsolidation,
  withVolumes,
} from './support/market';
import { openProject } from './support/project';
import { dataOf, expectPublished, latestHeader } from './support/published';
import { tapped } from './support/tap';

const market = smallMarket();

test('an empty store publishes nothing', async () => {
  const project = await tapped(await openProject());
  expect(await project.publish()).toMatchObject({ step: { kind: 'empty' }, live: undefined });
  expect(project.commits).toEqual([]);
});

test('with nothing new it writes nothing, and the last good snapshot outlasts weeks without imports', async () => {
  const project = await openProject();
  await project.importAndPublish(market);
  const again = await tapped(project);
  expect(await again.publish()).toMatchObject({ step: { kind: 'current' }, expected: LAST_DAY });
  expect(await again.publish({ now: morningAfter('2025-08-14') })).toMatchObject({
    live: { date: LAST_DAY },
    expected: '2025-08-14',
  });
  expect(again.commits).toEqual([]);
  await expectPublished(project, market);
});

test('a day is published from midnight in Korea, and a late retry of an earlier night leaves it', async () => {
  const project = await openProject();
  await project.import(market);
  const liveAt = async (time) => (await project.publish({ now: Date.parse(`${time}+09:00`) })).live;
  expect(await liveAt('2025-06-27T23:59')).toMatchObject({ date: '2025-06-26', version: 1 });
  await expectPublished(project, slice(market, 0, -1));
  expect(await liveAt('2025-06-28T00:00')).toMatchObject({ date: '2025-06-27', version: 2 });
  expect(await liveAt('2025-06-26T05:00')).toMatchObject({ date: '2025-06-27', version: 2 });
});

test.each([
  ['the latest day', -1],
  ['an earlier day', -4],
])('correcting %s raises the version, reaches phones and leaves no stale signal', async (_, at) => {
  const project = await openProject();
  const { live: held } = await project.importAndPublish(withVolumes(market, at, 20));
  const before = Object.keys(await dataOf(project, 'signals'));

  const { live } = await project.importAndPublish(pricesOnly([market.days.at(at)]), { replace: true });
  expect(live).toMatchObject({ date: LAST_DAY, version: 2 });
  expect(refreshStep(held, await latestHeader(project), 'launch', project.now)).toBe('replace');
  const after = await dataOf(project, 'signals');
  expect(before.filter((path) => !(path in after))).toContainEqual(expect.stringContaining('volume_surge'));
  await expectPublished(project, market);
});

test('sectors and indices that arrive later each raise the version', async () => {
  const project = await openProject();
  await project.importAndPublish(pricesOnly(market.days));
  expect(
    (await project.importAndPublish({ ...pricesOnly([]), sectorOf: market.sectorOf })).live.version,
  ).toBe(2);
  await expectPublished(project, { ...market, indices: [] });
  expect((await project.importAndPublish(market)).live.version).toBe(3);
  await expectPublished(project, market);
});

test("a forming pattern that today's close invalidates is gone from today's snapshot", async () => {
  const longer = smallMarket({ stocks: 40, days: 160 });
  const lastClose = (code) => longer.days.at(-2).close[longer.days.at(-2).codes.indexOf(code)];
  const forming = scanMarket(slice(longer, 0, -1)).content.signals.find(
    ({ status, type, code, levels }) =>
      status === 'forming' && /bottom|bull_|cup_handle/.test(type) && levels.invalidation < lastClose(code),
  );
  const crashed = edited(longer, ({ days }) => {
    const day = days.at(-1);
    const row = day.codes.indexOf(forming.code);
    const close = Math.floor(forming.levels.invalidation * 0.95);
    day.open[row] = day.high[row] = lastClose(forming.code);
    day.low[row] = day.close[row] = close;
    day.change[row] = close - lastClose(forming.code);
    day.marketCap[row] = close * day.listedShares[row];
  });

  const project = await openProject();
  await project.importAndPublish(slice(crashed, 0, -1));
  await project.importAndPublish(slice(crashed, -1));
  const paths = Object.keys(await dataOf(project, 'signals')).filter((path) => path.endsWith(forming.id));
  expect(paths).toEqual([`snapshots/2025-06-26/signals/${forming.id}`]);
});

test('a night appends one candle and trims one, and a consolidation rewrites only its own stock', async () => {
  const plain = smallMarket({ stocks: 4, days: CHART_BARS + 5 });
  const [merged, ...others] = plain.days[0].codes;
  const long = withConsolidation(plain, merged, -1);
  const project = await openProject();
  await project.importAndPublish(slice(long, 0, -1));
  const oldCandle = project.firestore.doc(`candles/${merged}/days/2025-06-02`);
  const before = (await oldCandle.get()).data();

  const night = await tapped(project);
  await night.importAndPublish(slice(long, -1));
  const writesOf = (code) => night.commits.flat().filter(({ path }) => path.startsWith(`candles/${code}/`));
  for (const code of others) {
    expect(writesOf(code)).toEqual([
      { kind: 'set', path: `candles/${code}/days/${LAST_DAY}` },
      { kind: 'delete', path: `candles/${code}/days/${long.days[4].date}` },
    ]);
  }
  expect(writesOf(merged)).toHaveLength(CHART_BARS + 1);
  expect((await oldCandle.get()).get('close')).toBe(before.close * 10);
  await expectPublished(project, long);
});

test('a delisted stock loses its candles', async () => {
  const wide = smallMarket({ stocks: 45, days: 10 });
  const delisted = wide.days[0].codes.find((code) => !wide.days.at(-1).codes.includes(code));
  const project = await openProject();
  const candleCount = async () => (await project.firestore.collection(`candles/${delisted}/days`).get()).size;
  await project.importAndPublish(slice(wide, 0, 1));
  expect(await candleCount()).toBe(1);
  await project.importAndPublish(wide);
  expect(await candleCount()).toBe(0);
  await expectPublished(project, wide);
});

test('old snapshots are pruned with their subcollections, and imported days are kept', async () => {
  const project = await openProject();
  const dates = market.days.map(({ date }) => date);
  await project.import(market);
  for (const date of dates.slice(-KEPT_RELEASES - 2)) await project.publish({ now: morningAfter(date) });

  expect(await latestHeader(project)).toMatchObject({ date: lastDateOf(market), version: KEPT_RELEASES + 2 });
  // Unlike a query, this also lists a deleted document that still has children.
  const ids = async (path) => (await project.firestore.collection(path).listDocuments()).map(({ id }) => id);
  expect(await ids('snapshots')).toEqual(dates.slice(-KEPT_RELEASES));
  expect(await ids('tradingDays')).toEqual(dates);
  await expectPublished(project, market);
});
