import { expect, test } from 'vitest';

import { importLastDay, killAtEveryCommit, publishesAs, today, tomorrow, yesterday } from './support/kills';
import { lastDateOf, morningAfter } from './support/market';
import { openProject } from './support/project';
import { expectDocumentsOf, expectPublished } from './support/published';
import { tapped } from './support/tap';

const ordinaryNight = {
  async prepare(project) {
    await project.import(today);
    await project.publish({ now: morningAfter(lastDateOf(yesterday)) });
  },
  before: yesterday,
  after: today,
};

test('a killed first run is finished by the next', () =>
  killAtEveryCommit({
    prepare: (project) => project.import(today),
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
