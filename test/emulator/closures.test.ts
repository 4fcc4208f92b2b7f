import { expect, test } from 'vitest';

import { addClosure, removeClosure } from '@/server/store';

import { LAST_DAY, slice, smallMarket } from './support/market';
import { openProject } from './support/project';
import { latestHeader } from './support/published';

const untilThursday = slice(smallMarket({ stocks: 4, days: 5 }), 0, -1);

test('an added closure reaches the live header without a new version, and is no missed day', async () => {
  const project = await openProject();
  expect(await project.importAndPublish(untilThursday)).toMatchObject({ expected: LAST_DAY });
  const before = await latestHeader(project);
  expect(before.closures).toEqual(expect.arrayContaining(['2025-08-15', '2025-12-31', '2026-05-01']));

  expect(await addClosure(project.firestore, LAST_DAY)).toBe(true);
  expect(await project.publish()).toMatchObject({ expected: before.date });
  expect(await latestHeader(project)).toEqual({ ...before, closures: [LAST_DAY, ...before.closures] });
  expect(await project.status()).toMatchObject({ addedClosures: [LAST_DAY], missingDates: [] });

  await removeClosure(project.firestore, LAST_DAY);
  await project.publish();
  expect(await latestHeader(project)).toEqual(before);
});

test('only an open weekday without prices can be added, and only an added one removed', async () => {
  const project = await openProject();
  await project.import(untilThursday);
  expect(await addClosure(project.firestore, '2025-06-28')).toBe(false);
  expect(await addClosure(project.firestore, '2025-08-15')).toBe(false);
  await expect(addClosure(project.firestore, '2025-06-26')).rejects.toThrow('Prices are stored');
  await expect(removeClosure(project.firestore, '2025-08-15')).rejects.toThrow('not among the closures');
  expect((await project.status()).addedClosures).toEqual([]);
});
