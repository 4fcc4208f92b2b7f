import { expect, test } from 'vitest';

import { LAST_DAY, slice, smallMarket, withVolumes } from './support/market';
import { openProject } from './support/project';
import { expectPublished, latestHeader, updateTimes } from './support/published';
import { stalledAt } from './support/tap';

const market = smallMarket({ stocks: 6 });
const corrected = withVolumes(market, -1, 20);

test('of two runs started at once, one publishes and the other finds nothing new', async () => {
  const project = await openProject();
  await project.import(market);
  const rival = await openProject(project);
  const reports = await Promise.all([project.publish(), rival.publish()]);
  expect(reports.map(({ step }) => step.kind).sort()).toEqual(['current', 'publish']);
  expect(await latestHeader(project)).toMatchObject({ version: 1 });
  await expectPublished(project, market);
});

test('a run waits for the lease, then publishes what was imported meanwhile', async () => {
  const project = await openProject();
  await project.import(slice(market, 0, -1));
  const first = await stalledAt(project, 2, (slow) => slow.publish());
  expect(await project.status()).toMatchObject({ run: 'running', live: undefined });

  let second;
  await new Promise((onWait) => (second = project.publish({ onWait })));
  await project.import(market);
  await first.resume();
  expect((await second).live).toMatchObject({ date: LAST_DAY, version: 2 });
  await expectPublished(project, market);
});

test('a run outwaits the lock of a commit that a dead run left open', async () => {
  const project = await openProject();
  await project.import(market);
  let unlock;
  await new Promise((onLocked) =>
    project.firestore.runTransaction(async (transaction) => {
      await transaction.get(project.firestore.doc('operator/lease'));
      await new Promise((resolve) => onLocked((unlock = resolve)));
    }),
  );
  await project.publish({ onWait: unlock });
  await expectPublished(project, market);
});

test.each([
  ['its version', 1],
  ['its charts', 2],
  ['its header', 6],
  ['its signals', 8],
  ['its candles', 12],
])('a run that loses its lease before %s writes nothing more', async (_, commit) => {
  const project = await openProject();
  await project.import(market);
  const zombie = await stalledAt(project, commit, (slow) => slow.publish());
  await project.lapseLease();
  await project.importAndPublish(corrected, { replace: true });

  const before = await updateTimes(project);
  await expect(zombie.resume()).rejects.toThrow('another took its place');
  expect(await updateTimes(project)).toEqual(before);
  await expectPublished(project, corrected);
});

test('of two imports that overlap, the slower is refused', async () => {
  const project = await openProject();
  await project.import(slice(market, 0, -1));
  const slower = await stalledAt(project, 0, (slow) => slow.import(corrected));
  await project.import(market);
  await expect(slower.resume()).rejects.toThrow('Another import finished');
  await project.publish();
  await expectPublished(project, market);
});

test('two rollbacks that overlap withdraw one snapshot', async () => {
  const project = await openProject();
  for (const end of [-2, -1, undefined]) await project.importAndPublish(slice(market, 0, end));
  const slower = await stalledAt(project, 0, (slow) => slow.rollBack());
  await project.rollBack();
  await expect(slower.resume()).rejects.toThrow('just changed the live snapshot');
  await expectPublished(project, slice(market, 0, -1));
});
