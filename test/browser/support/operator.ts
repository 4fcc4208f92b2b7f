import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeMarketFiles } from '@/dev/sample';
import { readFiles } from '@/server/files';
import { publish, rollBack } from '@/server/publish';
import { connect, importDownloads } from '@/server/store';
import { NEXT_EVENING, seedMarket } from '@/test/seed';

const now = Date.parse(NEXT_EVENING);

/** Enough for the scripted patterns, and a third of the candles to write. */
const SHORT_HISTORY_FROM = '2026-01-26';

const CLOSED_RULES = `rules_version = '2';
service cloud.firestore { match /databases/{database}/documents/{path=**} { allow read: if false; } }`;

/** What an operator can do to an emulated project. */
export async function openOperator(projectId) {
  const firestore = await connect({ projectId });
  const operator = {
    firestore,
    async import(market) {
      const folder = await mkdtemp(join(tmpdir(), 'neckline-'));
      await writeMarketFiles(folder, market);
      await importDownloads(firestore, await readFiles([folder]), { now, replace: true });
      await rm(folder, { recursive: true });
    },
    /** Publishes the seed up to `date`, after `correct` has had its way with that day. */
    async publishDay(date, correct = (_day) => undefined) {
      const market = seedMarket(date);
      correct(market.days.at(-1));
      await operator.import({ ...market, days: market.days.filter((day) => day.date >= SHORT_HISTORY_FROM) });
      return (await publish(firestore, { now })).live;
    },
    republish: () => publish(firestore, { now, force: true }),
    rollBack: () => rollBack(firestore),
    async refuseReads() {
      const environment = await initializeTestEnvironment({ projectId, firestore: { rules: CLOSED_RULES } });
      await environment.cleanup();
    },
  };
  return operator;
}
