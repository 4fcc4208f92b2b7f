import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import { DAY_FIGURES } from '@/domain/market';
import { Refusal } from '@/server/refusal';
import { loadDays, readInventory } from '@/server/store';

import { edited, LAST_DAY, pricesOnly, slice, smallMarket, withRows, withVolumes } from './support/market';
import { filesOf, openProject } from './support/project';
import { expectPublished, latestHeader, updateTimes } from './support/published';
import { killedAt, tapped } from './support/tap';

const market = smallMarket({ stocks: 30, days: 8 });
const [tuesday, wednesday, thursday, friday] = market.days.slice(-4);
const halfOf = (day, name) => withRows(day, (row) => row.market === name);

test.each([
  ['a skipped day', thursday, /2025-06-26.*does not chain to 2025-06-24/],
  ['a repeated day', { ...tuesday, date: wednesday.date }, /2025-06-25.*repeat of 2025-06-24/],
  ['a misdated day', { ...thursday, date: wednesday.date }, /2025-06-25.*does not chain to 2025-06-24/],
  ['a weekend', { ...wednesday, date: '2025-06-22' }, /Sunday/],
  ['a future date', { ...wednesday, date: '2025-07-01' }, /future/],
  [
    'today before the close',
    wednesday,
    /does not close until/,
    { now: Date.parse('2025-06-25T14:08+09:00') },
  ],
  ['an empty day', withRows(wednesday, () => false), /no prices/],
  [
    'an all-zero day',
    edited(wednesday, (day) => DAY_FIGURES.forEach((figure) => day[figure].fill(0))),
    /no prices/,
  ],
  ['a missing market', halfOf(wednesday, 'KOSPI'), /KOSDAQ market is missing/],
  ['a file cut short', withRows(wednesday, ({ at }) => at < 24), /cut short/],
  ['a duplicate code', edited(wednesday, ({ codes }) => (codes[4] = codes[3])), /row \d+.*duplicate code/],
  ['an impossible bar', edited(wednesday, ({ high }) => (high[2] = 1)), /row 4.*impossible bar/],
  ['other content for a stored day', withVolumes(market, -4, 2).days.at(-4), /--replace/],
])('%s is refused by name, and nothing stored changes', async (_, day, cause, options) => {
  const project = await openProject();
  await project.import(pricesOnly(market.days.slice(0, -3)));
  const before = await updateTimes(project);

  const refusal = await project
    .import({ ...pricesOnly([day]), sectorOf: market.sectorOf }, options)
    .catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toMatch(cause);
  expect(refusal.message).toContain(`${day.date.replaceAll('-', '')}.csv.gz`);
  expect(await updateTimes(project)).toEqual(before);
});

test('a dry run and a second import of the same files write nothing', async () => {
  const project = await openProject();
  const watched = await tapped(project);
  const outcomes = async (options) =>
    new Set((await watched.import(market, options)).days.map(({ outcome }) => outcome));
  expect(await outcomes({ dryRun: true })).toEqual(new Set(['added']));
  await project.import(market);
  expect(await outcomes()).toEqual(new Set(['unchanged']));
  expect(await outcomes({ replace: true })).toEqual(new Set(['unchanged']));
  expect(watched.commits).toEqual([]);
});

test('an import killed at any write leaves the store as it was', async () => {
  const project = await openProject();
  const middle = withVolumes(market, 3, 2).days.slice(2, 5);
  await project.import(pricesOnly(middle));
  const before = await readInventory(project.firestore);

  let at = 0;
  while (await killedAt(project, at++, (doomed) => doomed.import(market, { replace: true }))) {
    expect(await readInventory(project.firestore)).toEqual(before);
    expect(await loadDays(project.firestore, before.days)).toEqual(middle);
  }
  expect(at).toBeGreaterThan(6);
  await project.publish();
  await expectPublished(project, market);
});

test('half a day is not published until its other market is imported', async () => {
  const project = await openProject();
  await project.import(pricesOnly(market.days.slice(0, -1)));
  const half = (name) => project.importAndPublish(pricesOnly([halfOf(friday, name)]), { market: name });
  expect((await half('KOSPI')).live.date).toBe(thursday.date);
  expect((await project.status()).missingDates).toEqual([LAST_DAY]);
  await half('KOSDAQ');
  await expectPublished(project, pricesOnly(market.days));
});

test('a closure that the calendar lacks is no gap', async () => {
  const days = [tuesday, { ...wednesday, date: friday.date }];
  const project = await openProject();
  for (const day of days) await project.importAndPublish(pricesOnly([day]));
  await expectPublished(project, pricesOnly(days));
  expect((await project.status()).missingDates).toEqual([]);
});

test("a holiday's file that repeats the day before adds no bar", async () => {
  const { days } = smallMarket({ days: 4, lastDay: '2025-06-05' });
  const project = await openProject();
  await project.import(pricesOnly(days));
  await expect(project.import(pricesOnly([{ ...days.at(-1), date: '2025-06-06' }]))).rejects.toThrow(
    'repeat',
  );
  await project.publish();
  await expectPublished(project, pricesOnly(days));
});

test("a day published under a holiday's date is withdrawn once it is stored under its own", async () => {
  const { days } = smallMarket({ days: 4, lastDay: '2025-06-05' });
  const project = await openProject();
  await project.importAndPublish(pricesOnly(days.with(-1, { ...days.at(-1), date: '2025-06-06' })));
  await project.importAndPublish(pricesOnly(days.slice(-1)), { replace: true });
  expect(await latestHeader(project)).toMatchObject({
    date: '2025-06-05',
    version: 2,
    withdrawnVersions: [1],
  });
  await expectPublished(project, pricesOnly(days));
});

test('a download named after the next morning needs its date', async () => {
  const project = await openProject();
  await project.import(slice(market, 0, -1));
  const folder = await filesOf(pricesOnly([friday]));
  const rows = gunzipSync(await readFile(join(folder, 'daily/20250627.csv.gz'))).toString();
  const file = join(folder, 'data_0737_20250628.csv');
  await writeFile(file, rows.replace(/^\w+,/gm, ''));

  await expect(project.importPaths([file])).rejects.toThrow(/Saturday.*--date/);
  expect((await project.importPaths([file], { date: LAST_DAY })).days).toMatchObject([
    { day: friday, outcome: 'added' },
  ]);
});

test('a day with ten times the stocks is split over documents and read back whole', async () => {
  const { days } = smallMarket({ stocks: 27_700, days: 1 });
  const project = await openProject();
  await project.import(pricesOnly(days));
  const inventory = await readInventory(project.firestore);
  expect(inventory.days[0].parts).toBeGreaterThan(1);
  expect(await loadDays(project.firestore, inventory.days)).toEqual(days);
});

test('a store in a later format is refused untouched', async () => {
  const project = await openProject();
  await project.import(slice(market, 0, -1));
  await project.firestore.doc(`tradingDays/${thursday.date}`).update({ format: 2 });
  const before = await updateTimes(project);
  await expect(project.import(market)).rejects.toThrow('Update Neckline');
  await expect(project.publish()).rejects.toThrow('Update Neckline');
  expect(await updateTimes(project)).toEqual(before);
});
