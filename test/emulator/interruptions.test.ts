import { expect, test } from 'vitest';

import { KEPT_RELEASES } from '@/server/publish/state';

import {
  lastDateOf,
  morningAfter,
  slice,
  smallMarket,
  withConsolidation,
  withVolumes,
} from './support/market';
import { openProject } from './support/project';
import { expectAppToSee, expectDocumentsOf, expectPublished, latestHeader } from './support/published';
import { killedAt, tapped } from './support/tap';

const plain = smallMarket({ stocks: 3, days: 32 });
// The consolidation makes the night of `today` rewrite old candles as well as append new ones.
const tomorrow = withConsolidation(plain, plain.days[0].codes[0], -2);
const [yesterday, today] = [slice(tomorrow, 0, -2), slice(tomorrow, 0, -1)];
const corrected = withVolumes(today, -1, 20);

const publish = (project) => project.publish();
const rollBack = (project) => project.rollBack();
const importLastDay = (project, market) => project.import(slice(market, -1), { replace: true });

/**
 * Kills `action` before each of its commits in turn, on a project that `prepare` has just set up. Phones must
 * see all of `before` or all of `after`; `recover` then gets the project and whether the switch was made.
 */
async function killAtEveryCommit({ prepare, action, before, after, recover }) {
  const switches = [];
  for (let at = 0, isKilled = true; isKilled; at++) {
    const project = await openProject();
    await prepare(project);
    const held = await latestHeader(project);
    isKilled = await killedAt(project, at, action);
    const hasSwitched = (await latestHeader(project))?.version !== held?.version;
    if (hasSwitched || before) await expectAppToSee(project, hasSwitched ? after : before);
    await recover(project, hasSwitched);
    switches.push(hasSwitched);
  }
  expect(new Set(switches)).toEqual(new Set([false, true]));
}

const publishesAs = (market) => async (project) => {
  await project.publish();
  await expectPublished(project, market);
};

const ordinaryNight = {
  async prepare(project) {
    await project.import(today);
    await project.publish({ now: morningAfter(lastDateOf(yesterday)) });
  },
  action: publish,
  before: yesterday,
  after: today,
};

test('a killed first run is finished by the next', () =>
  killAtEveryCommit({
    prepare: (project) => project.import(today),
    action: publish,
    after: today,
    recover: publishesAs(today),
  }));

test('a killed night is finished by the night after it', () =>
  killAtEveryCommit({
    ...ordinaryNight,
    async recover(project, hasSwitched) {
      await importLastDay(project, tomorrow);
      await publishesAs(tomorrow)(project);
      if (hasSwitched) await expectDocumentsOf(project, today);
    },
  }));

test('a killed night can be rolled back', () =>
  killAtEveryCommit({
    ...ordinaryNight,
    async recover(project, hasSwitched) {
      if (!hasSwitched) return publishesAs(today)(project);
      await project.rollBack();
      await expectPublished(project, yesterday);
    },
  }));

test('a killed correction leaves no trace once the first file is imported again', () =>
  killAtEveryCommit({
    async prepare(project) {
      await project.importAndPublish(today);
      await importLastDay(project, corrected);
    },
    action: publish,
    before: today,
    after: corrected,
    async recover(project) {
      await importLastDay(project, today);
      await publishesAs(today)(project);
    },
  }));

test('a killed rollback is finished by the next night', () =>
  killAtEveryCommit({
    prepare: (project) => ordinaryNight.prepare(project).then(project.publish),
    action: rollBack,
    before: today,
    after: yesterday,
    recover: (project, hasSwitched) => publishesAs(hasSwitched ? yesterday : today)(project),
  }));

test('a night that prunes can be killed at any commit', async () => {
  const market = smallMarket({ stocks: 3, days: 70 });
  const project = await openProject();
  await project.import(market);
  let length = 25;
  const nextNight = () => ({ now: morningAfter(market.days[length++].date) });
  for (let night = 0; night < KEPT_RELEASES; night++) await project.publish(nextNight());

  for (let at = 0, isKilled = true; isKilled; at++) {
    const night = nextNight();
    isKilled = await killedAt(project, at, (doomed) => doomed.publish(night));
    await project.publish(night);
    await expectPublished(project, slice(market, 0, length));
  }
});

test("the app's documents are written first, and the header is the last of them", async () => {
  const project = await openProject();
  await project.import(today);
  const run = await tapped(project);
  await run.publish();
  const collections = new Set(run.commits.flat().map(({ path }) => path.split('/').at(-2)));
  expect([...collections].join(' ')).toBe(
    'operator charts packs snapshots stocks signals sectors indices signalTypes days candleLedgers',
  );
});
