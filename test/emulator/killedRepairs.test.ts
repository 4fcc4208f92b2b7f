import { test } from 'vitest';

import { KEPT_RELEASES } from '@/server/publish/state';

import { corrected, importLastDay, killAtEveryCommit, publishesAs, today, yesterday } from './support/kills';
import { morningAfter, slice, smallMarket } from './support/market';
import { openProject } from './support/project';
import { expectPublished } from './support/published';
import { killedAt } from './support/tap';

test('a killed correction leaves no trace once the first file is imported again', () =>
  killAtEveryCommit({
    async prepare(project) {
      await project.importAndPublish(today);
      await importLastDay(project, corrected);
    },
    before: today,
    after: corrected,
    async recover(project) {
      await importLastDay(project, today);
      await publishesAs(today)(project);
    },
  }));

test('a killed rollback is finished by the next night', () =>
  killAtEveryCommit({
    async prepare(project) {
      for (const market of [yesterday, today]) await project.importAndPublish(market);
    },
    action: (project) => project.rollBack(),
    before: today,
    after: yesterday,
    recover: (project, hasSwitched) => publishesAs(hasSwitched ? yesterday : today)(project),
  }));

test('a night that prunes can be killed at any commit', async () => {
  const market = smallMarket({ stocks: 3, days: 50 });
  const project = await openProject();
  await project.import(market);
  let length = 5;
  const nextNight = () => ({ now: morningAfter(market.days[length++].date) });
  for (let night = 0; night < KEPT_RELEASES; night++) await project.publish(nextNight());

  for (let at = 0, isKilled = true; isKilled; at++) {
    const night = nextNight();
    isKilled = await killedAt(project, at, (doomed) => doomed.publish(night));
    await project.publish(night);
    await expectPublished(project, slice(market, 0, length));
  }
});
