import { expect, test } from 'vitest';

import { refreshStep } from '@/domain/snapshot';

import {
  edited,
  lastDateOf,
  pricesOnly,
  slice,
  smallMarket,
  withConsolidation,
  withVolumes,
} from './support/market';
import { openProject } from './support/project';
import { expectPublished, latestHeader } from './support/published';
import { killedAt, tapped } from './support/tap';

const plain = smallMarket({ stocks: 6 });
const tomorrow = withConsolidation(plain, plain.days[0].codes[0], -2);
const [earlier, yesterday, today] = [-3, -2, -1].map((end) => slice(tomorrow, 0, end));
const inOneSector = (market, name) => ({
  ...market,
  sectorOf: new Map([...market.sectorOf].map(([code]) => [code, name])),
});

async function publishedInTurn(...markets) {
  const project = await openProject();
  for (const market of markets) await project.importAndPublish(market, { replace: true });
  return project;
}

async function expectNightToWriteNothing(project, kind) {
  const night = await tapped(project);
  expect((await night.publish()).step.kind).toBe(kind);
  expect(night.commits).toEqual([]);
}

test.each([
  ['the day before', yesterday, today],
  ['the earlier version of the same day', today, withVolumes(today, -1, 20)],
  ['the earlier sectors', today, inOneSector(today, '화학')],
])('restores %s with its candles, and the next night leaves it so', async (_, good, bad) => {
  const project = await publishedInTurn(good, bad);
  const held = await latestHeader(project);
  expect(await project.rollBack()).toMatchObject({ withdrawn: { version: 2 }, live: { version: 1 } });
  await expectPublished(project, good);
  expect(refreshStep(held, await latestHeader(project), 'foreground', project.now)).toBe('replace');
  await expectNightToWriteNothing(project, 'withheld');
});

test.each([
  ['that day corrected', withVolumes(today, -1, 2)],
  ['an earlier day corrected', withVolumes(today, -5, 2)],
  ['an index corrected', edited(today, ({ indices }) => indices[0].points.at(-2).close++)],
  ['the next day', tomorrow],
])('publishing resumes with %s, under a version never used before', async (_, market) => {
  const project = await publishedInTurn(yesterday, today);
  const held = await latestHeader(project);
  await project.rollBack();
  await project.importAndPublish(market, { replace: true });
  const latest = await latestHeader(project);
  expect(latest).toMatchObject({ date: lastDateOf(market), version: 3, withdrawnVersions: [2] });
  expect(refreshStep(held, latest, 'foreground', project.now)).toBe('replace');
  await expectPublished(project, market);
});

test('a late index or new sectors do not bring withdrawn prices back, but force does', async () => {
  const project = await publishedInTurn(yesterday, pricesOnly(today.days));
  await project.rollBack();
  const resectored = inOneSector(today, '화학');
  await project.import(resectored);
  await expectNightToWriteNothing(project, 'withheld');
  expect((await project.publish({ force: true })).live.version).toBe(3);
  await expectPublished(project, resectored);
});

test('withdrawn sectors give way to corrected ones', async () => {
  const project = await publishedInTurn(today, inOneSector(today, '화학'));
  await project.rollBack();
  await project.importAndPublish(inOneSector(today, '제약'));
  await expectPublished(project, inOneSector(today, '제약'));
});

test('withdrawing a forced scan of the live data holds nothing back', async () => {
  const project = await publishedInTurn(pricesOnly(today.days));
  await project.publish({ force: true });
  await project.rollBack();
  await expectNightToWriteNothing(project, 'current');
  await project.importAndPublish(today);
  await expectPublished(project, today);
});

test('goes back a snapshot at a time, and refuses to withdraw the last', async () => {
  await expect((await openProject()).rollBack()).rejects.toThrow('Nothing is published');
  const project = await publishedInTurn(earlier, yesterday, today);
  await project.rollBack();
  expect((await project.rollBack()).live).toMatchObject({ version: 1, withdrawnVersions: [3, 2] });
  await expect(project.rollBack()).rejects.toThrow('No snapshot is kept');
  await expectPublished(project, earlier);
  await expectNightToWriteNothing(project, 'withheld');
});

test('repeating an interrupted rollback completes it and withdraws nothing more', async () => {
  const project = await publishedInTurn(earlier, yesterday, today);
  await killedAt(project, 3, (doomed) => doomed.rollBack());
  expect(await project.status()).toMatchObject({ run: 'interrupted' });
  expect(await project.rollBack()).toMatchObject({
    resumed: true,
    withdrawn: { version: 3 },
    live: { version: 2 },
  });
  await expectPublished(project, yesterday);
});
