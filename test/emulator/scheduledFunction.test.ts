import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { startEmulators } from '@/dev/emulators';

import { LAST_DAY, smallMarket } from './support/market';
import { openProject } from './support/project';
import { expectPublished, updateTimes } from './support/published';

let emulators;

beforeAll(async () => {
  emulators = await startEmulators({ functions: true, projectId: 'demo-scheduled' });
  vi.stubEnv('FIRESTORE_EMULATOR_HOST', emulators.firestoreHost);
});

afterAll(() => emulators.stop());

const logEntries = () =>
  (readFileSync(emulators.logFile, 'utf8').match(/\{.*"severity".*\}/g) ?? []).map((line) =>
    JSON.parse(line),
  );
const expectLastLog = (entry) =>
  expect.poll(() => logEntries().at(-1), { timeout: 20_000 }).toMatchObject(entry);

test('the deployed bundle publishes, stays quiet at the weekend, and raises both alerts', async () => {
  const market = smallMarket();
  const project = await openProject({ id: emulators.projectId });
  await project.import(market);
  await emulators.runNightlyScan('2025-06-28T05:00:00+09:00');
  await expectPublished(project, market);
  await expectLastLog({ severity: 'INFO', step: 'publish', date: LAST_DAY, version: 1 });

  const before = await updateTimes(project);
  await emulators.runNightlyScan('2025-06-30T05:00:00+09:00');
  await expectLastLog({ severity: 'INFO', step: 'current' });
  await emulators.runNightlyScan('2025-07-01T05:00:00+09:00');
  await expectLastLog({ severity: 'ERROR', alert: 'missed_day', expected: '2025-06-30', date: LAST_DAY });
  expect(await updateTimes(project)).toEqual(before);

  await project.firestore.doc(`tradingDays/${LAST_DAY}`).update({ digest: 'damaged' });
  await expect(emulators.runNightlyScan('2025-06-29T05:00:00+09:00')).rejects.toThrow('answered 500');
  await expect.poll(logEntries, { timeout: 20_000 }).toContainEqual(
    expect.objectContaining({
      severity: 'ERROR',
      alert: 'run_failed',
      message: expect.stringContaining(LAST_DAY),
    }),
  );
  await expectPublished(project, market);
});
