import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { writeMarketFiles } from '@/dev/sample';
import { publish, readStatus, rollBack } from '@/server/publish';
import { readFiles } from '@/server/files';
import { connect, importDownloads } from '@/server/store';

import { LAST_DAY, morningAfter } from './market';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'neckline-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

export async function filesOf(market) {
  const folder = await scratchFolder();
  await writeMarketFiles(folder, market);
  return folder;
}

/** The operator's actions on an emulated project, by default a new one. Imports go through real files. */
export async function openProject({
  id = `demo-${randomUUID().slice(0, 8)}`,
  now = morningAfter(LAST_DAY),
} = {}) {
  const firestore = await connect({ projectId: id });
  onTestFinished(() => firestore.terminate());
  const project = {
    id,
    now,
    firestore,
    importPaths: async (paths, options) =>
      importDownloads(firestore, await readFiles(paths, options), { now, ...options }),
    import: async (market, options) => project.importPaths([await filesOf(market)], options),
    publish: (options) => publish(firestore, { now, ...options }),
    async importAndPublish(market, options) {
      await project.import(market, options);
      return project.publish();
    },
    rollBack: () => rollBack(firestore),
    status: () => readStatus(firestore, now),
    /** Stands in for the time after which a dead run's lease lapses. */
    lapseLease: () =>
      firestore.doc('operator/heartbeat').set({ format: 1, renewedAt: Timestamp.fromMillis(0) }),
  };
  return project;
}
