import { setImmediate as writesSettled } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';

import { disk, eraseDisk } from '@/test/support/memoryStorage';

vi.mock('@react-native-async-storage/async-storage', () => import('@/test/support/memoryStorage'));
vi.mock('@/integrations/firestore/snapshotSource', () => ({}));
vi.mock('expo-crypto', () => import('node:crypto'));

const KEY = 'neckline.watchlist';

/** A new process on the same disk. */
async function start() {
  await writesSettled();
  vi.resetModules();
  const app = {
    ...(await import('./watchlist')),
    ...(await import('./searchQuery')),
    ...(await import('./snapshot/refresh')),
  };
  await Promise.all([app.watchlistStore.loaded, app.queryStore.loaded]);
  return app;
}

function hold(app, stocks) {
  const stockPosition = new Map(stocks.map(({ code }, row) => [code, row]));
  app.useSnapshotState.setState({ held: { index: { stocks, stockPosition } } });
}

beforeEach(eraseDisk);

test('a stock is still there after a relaunch and a delisting, under its last name', async () => {
  const first = await start();
  hold(first, [{ code: '123450', name: '옛이름' }]);
  const groupId = first.createGroup('Semiconductors');
  first.addStock({ groupId, code: '123450' });
  hold(first, [{ code: '123450', name: '새이름' }]);

  const second = await start();
  hold(second, []);
  expect(second.watchlistStore.getState()).toEqual({
    groups: [{ id: groupId, name: 'Semiconductors', order: 0, createdAt: expect.any(String) }],
    items: [{ groupId, code: '123450', order: 0, addedAt: expect.any(String) }],
    names: { 123450: '새이름' },
  });
});

test('an unreadable watchlist is untouched by a new snapshot, and kept aside by an edit', async () => {
  disk.values.set(KEY, '{"state":{"groups":[{"id"');
  const app = await start();
  hold(app, []);
  await writesSettled();
  expect(disk.values.get(KEY)).toBe('{"state":{"groups":[{"id"');

  app.createGroup('Fresh');
  expect((await start()).watchlistStore.getState().groups).toHaveLength(1);
  expect([...disk.values.values()]).toContain('{"state":{"groups":[{"id"');
});

test('a search is widened when its own group is deleted, and not another', async () => {
  const app = await start();
  const [searched, other] = ['Searched', 'Other'].map(app.createGroup);
  app.changeQuery({ groupId: searched });
  app.deleteGroup(other);
  expect(app.queryStore.getState().groupId).toBe(searched);
  app.deleteGroup(searched);
  expect(app.queryStore.getState().groupId).toBeNull();
});
