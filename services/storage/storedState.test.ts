import { beforeEach, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { disk, eraseDisk, usedSpace } from '@/test/support/memoryStorage';

import { useStorageTrouble } from './guardedStorage';
import { storedState } from './storedState';

vi.mock('@react-native-async-storage/async-storage', () => import('@/test/support/memoryStorage'));

const KEY = 'neckline.notes';
const stored = (notes, version = 1) => JSON.stringify({ state: { notes }, version });
const keptAside = () =>
  [...disk.values].filter(([key]) => key.includes('.unreadable.')).map(([, text]) => text);

async function launch() {
  const schema = z.object({ notes: z.array(z.string()) });
  const store = storedState({ key: 'notes', version: 1, schema, initial: { notes: [] } });
  await store.loaded;
  return store;
}

beforeEach(() => {
  eraseDisk();
  useStorageTrouble.setState({ trouble: null });
});

test('a change is there on the next launch', async () => {
  await (await launch()).setState({ notes: ['반도체'] });
  expect((await launch()).getState()).toEqual({ notes: ['반도체'] });
});

test.each([
  ['cut short', stored(['a']).slice(0, -5)],
  ['of another shape', stored([1])],
  ['from a later release', stored(['a'], 2)],
])('a value that is %s is reported, left alone, and kept aside at the next save', async (_, text) => {
  disk.values.set(KEY, text);
  const store = await launch();
  expect(useStorageTrouble.getState().trouble).toBe('unreadable');
  expect(disk.values.get(KEY)).toBe(text);

  await store.setState({ notes: ['new'] });
  await store.setState({ notes: ['newer'] });
  expect(keptAside()).toEqual([text]);
  expect((await launch()).getState().notes).toEqual(['newer']);
});

test('a value that the device will not read is not saved over', async () => {
  disk.values.set(KEY, stored(['mine']));
  disk.unreadable.add(KEY);
  await (await launch()).setState({ notes: [] });
  expect(useStorageTrouble.getState().trouble).toBe('unsaved');

  disk.unreadable.clear();
  expect((await launch()).getState().notes).toEqual(['mine']);
});

test('on a full disk the charts give way first, and then the snapshot', async () => {
  disk.values
    .set('neckline.cache.chart.1', 'c'.repeat(200))
    .set('neckline.cache.snapshot.1', 's'.repeat(900));
  disk.quota = usedSpace();
  const store = await launch();

  await store.setState({ notes: ['short'] });
  expect([...disk.values.keys()]).toEqual(['neckline.cache.snapshot.1', KEY]);
  await store.setState({ notes: ['long'.repeat(150)] });
  expect([...disk.values]).toEqual([[KEY, stored(['long'.repeat(150)])]]);
  expect(useStorageTrouble.getState().trouble).toBeNull();
});

test('a save that cannot fit is reported, loses nothing, and goes in with the next one', async () => {
  const store = await launch();
  await store.setState({ notes: ['one'] });
  disk.quota = usedSpace();
  await store.setState({ notes: ['one', 'two'] });
  expect(useStorageTrouble.getState().trouble).toBe('unsaved');
  expect(disk.values.get(KEY)).toBe(stored(['one']));

  disk.quota = Infinity;
  await store.setState(({ notes }) => ({ notes: [...notes, 'three'] }));
  expect(disk.values.get(KEY)).toBe(stored(['one', 'two', 'three']));
});
