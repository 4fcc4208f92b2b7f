import { expect } from 'vitest';

import { slice, smallMarket, withConsolidation, withVolumes } from './market';
import { openProject } from './project';
import { expectAppToSee, expectPublished, latestHeader } from './published';
import { killedAt } from './tap';

const plain = smallMarket({ stocks: 3, days: 24 });
// The consolidation makes the night of `today` rewrite old candles as well as append new ones.
export const tomorrow = withConsolidation(plain, plain.days[0].codes[0], -2);
export const [yesterday, today] = [slice(tomorrow, 0, -2), slice(tomorrow, 0, -1)];
export const corrected = withVolumes(today, -1, 20);

export const importLastDay = (project, market) => project.import(slice(market, -1), { replace: true });

/**
 * Kills `action` before each of its commits in turn, on a project that `prepare` has just set up. Phones must
 * see all of `before` or all of `after`; `recover` then gets the project and whether the switch was made.
 */
export async function killAtEveryCommit({
  prepare,
  action = (project) => project.publish(),
  before,
  after,
  recover,
}) {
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

export const publishesAs = (market) => async (project) => {
  await project.publish();
  await expectPublished(project, market);
};
