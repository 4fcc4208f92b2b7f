import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { connect } from '@/server/store';
import { FIRST_DAY, FIRST_EVENING } from '@/test/seed';

import { appOn } from './app';
import { watchNetwork } from './network';
import { openOperator } from './operator';
import { readPublished } from './published';
import { touchScreen } from './touch';

export { expect };
export { BOTH_SIGNALS } from './app';
export { expectRows } from './lists';
export { codesOf } from './published';
export { pointIn } from './touch';

export const test = base.extend({
  baseURL: ({ browserName: _ }, provide) => provide(process.env.APP_URL),

  /** Fails every test in which the page logs an error or a request leaves this machine. */
  network: [
    async ({ context }, provide) => {
      const network = await watchNetwork(context);
      await provide(network);
      expect(network.faults).toEqual([]);
    },
    { auto: true },
  ],

  async app({ page }, provide) {
    await page.clock.setSystemTime(FIRST_EVENING);
    await provide(appOn(page));
  },

  touch: async ({ page }, provide) => provide(await touchScreen(page)),

  /** What the scheduled function published to the project that tests share and never change. */
  published: [
    async ({ browserName: _ }, provide) => {
      const firestore = await connect({ projectId: process.env.NECKLINE_PROJECT });
      await provide(await readPublished(firestore, FIRST_DAY));
      await firestore.terminate();
    },
    { scope: 'worker' },
  ],

  /** Gives the test and its app an empty project of their own. */
  async operator({ context }, provide) {
    const projectId = `demo-${randomUUID().slice(0, 8)}`;
    await context.addInitScript((id) => void (globalThis.emulatorProjectId = id), projectId);
    const operator = await openOperator(projectId);
    await provide(operator);
    await operator.firestore.terminate();
  },
});
