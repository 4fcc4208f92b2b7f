import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { chartPath, packPath } from '@/domain/snapshot';
import { disk, eraseDisk, usedSpace } from '@/test/support/memoryStorage';
import { publishedSnapshot } from '@/test/support/publishedSnapshot';

const source = vi.hoisted(() => ({ latestHeader: vi.fn(), document: vi.fn(), latestCandles: vi.fn() }));
vi.mock('@/integrations/firestore/snapshotSource', () => ({ snapshotSource: source }));
vi.mock('@react-native-async-storage/async-storage', () => import('@/test/support/memoryStorage'));

const wednesday = publishedSnapshot({ lastDay: '2026-05-27', version: 1 });
const thursday = publishedSnapshot({ lastDay: '2026-05-28', version: 2 });
const { code } = wednesday.content.stocks.find((stock) => stock.traded);

function serve({ header, documents }, replaced = {}) {
  source.latestHeader.mockReset().mockResolvedValue(header);
  source.document
    .mockReset()
    .mockImplementation(async (path) => (path in replaced ? replaced[path] : documents.get(path)));
}

function goOffline() {
  for (const read of Object.values(source)) read.mockReset().mockRejectedValue(new Error('unreachable'));
}

/** A new process on the same disk. */
async function start() {
  vi.resetModules();
  const app = {
    ...(await import('./refresh')),
    ...(await import('./chartCache')),
    ...(await import('./reads')),
  };
  const state = () => {
    const { held, problem, newerAvailable } = app.useSnapshotState.getState();
    return { date: held?.index.date, problem, newerAvailable };
  };
  return { ...app, state, opened: app.openSnapshot() };
}

async function launch() {
  const app = await start();
  await app.opened;
  return app;
}

beforeEach(() => {
  eraseDisk();
  vi.useFakeTimers({ now: Date.parse('2026-05-28T20:00+09:00'), shouldAdvanceTime: true });
  serve(wednesday);
});
afterEach(() => vi.useRealTimers());

test('a first launch takes four reads, and the next one only the header', async () => {
  expect((await launch()).state()).toEqual({ date: '2026-05-27', problem: null, newerAvailable: false });
  expect([source.latestHeader, source.document].map((read) => read.mock.calls.length)).toEqual([1, 3]);
  await launch();
  expect([source.latestHeader, source.document].map((read) => read.mock.calls.length)).toEqual([2, 3]);
});

test('search is ready before the other packs arrive, and a read that hangs ends as offline', async () => {
  serve(wednesday, { [packPath(wednesday.header, 'thumbnails', 0)]: new Promise(() => {}) });
  const app = await start();
  await vi.waitFor(() => expect(app.state()).toMatchObject({ date: '2026-05-27', problem: null }), 20_000);
  await vi.advanceTimersByTimeAsync(31_000);
  expect(app.state().problem).toBe('offline');

  serve(wednesday);
  await app.refreshSnapshot('foreground');
  goOffline();
  expect((await launch()).state()).toMatchObject({ date: '2026-05-27', problem: 'offline' });
});

test('newer data waits for a yes, and then replaces the old packs and charts', async () => {
  const app = await launch();
  await app.loadChart(wednesday.header, code);
  serve(thursday);
  await app.refreshSnapshot('foreground');
  expect(app.state()).toMatchObject({ date: '2026-05-27', newerAvailable: true });
  await app.refreshSnapshot('accepted');
  expect(app.state()).toEqual({ date: '2026-05-28', problem: null, newerAvailable: false });
  expect([...disk.values.keys()].filter((key) => key.includes('2026-05-27'))).toEqual([]);
});

test('a rollback to a snapshot that was on screen earlier is cached again', async () => {
  await launch();
  serve(thursday);
  const app = await launch();
  for (const name of ['overview', 'thumbnails'])
    await app.readCache.fetchQuery(app.packRead(wednesday.header, name));
  await app.refreshSnapshot('accepted');
  serve(wednesday);
  await app.refreshSnapshot('foreground');
  expect(app.state()).toMatchObject({ date: '2026-05-27', newerAvailable: false });
  goOffline();
  expect((await launch()).state().date).toBe('2026-05-27');
});

test.each([
  ['missing', undefined],
  ['garbled', { data: 'AAAA' }],
])('a snapshot with a %s pack replaces nothing', async (_, document) => {
  const app = await launch();
  serve(thursday, { [packPath(thursday.header, 'overview', 0)]: document });
  await app.refreshSnapshot('accepted');
  expect(app.state()).toMatchObject({ date: '2026-05-27', problem: 'offline' });
  goOffline();
  expect((await launch()).state().date).toBe('2026-05-27');
});

test('a snapshot that does not fit the disk is shown, and leaves the cached one whole', async () => {
  const app = await launch();
  const keys = [...disk.values.keys()];
  disk.quota = usedSpace() * 1.7;
  serve(thursday);
  await app.refreshSnapshot('accepted');
  expect(app.state()).toMatchObject({ date: '2026-05-28', problem: null });
  expect([...disk.values.keys()]).toEqual(keys);
});

test.each(['manifest', 'search', 'overview'])('a corrupt cached %s is downloaded again', async (part) => {
  await launch();
  const [key, whole] = [...disk.values].find(([name]) => name.includes(part));
  disk.values.set(key, whole.slice(0, -9));
  expect((await launch()).state()).toMatchObject({ date: '2026-05-27', problem: null });
  expect(disk.values.get(key)).toBe(whole);
});

test('a check during a slow opening of the cache is not undone by it', async () => {
  await launch();
  disk.values.delete([...disk.values.keys()].find((key) => key.includes('search')));
  const path = packPath(wednesday.header, 'search', 0);
  const slowly = new Promise((resolve) => setTimeout(resolve, 20_000, wednesday.documents.get(path)));
  serve(thursday, { [path]: slowly });

  const app = await start();
  void app.refreshSnapshot('accepted');
  await vi.advanceTimersByTimeAsync(20_000);
  await Promise.all([app.opened, app.refreshSnapshot('pull')]);
  expect(app.state()).toEqual({ date: '2026-05-28', problem: null, newerAvailable: false });
});

test('the offer of newer data ends when the app can no longer read it', async () => {
  await launch();
  serve(thursday);
  const app = await launch();
  serve({ ...thursday, header: { format: 2 } });
  await app.refreshSnapshot('accepted');
  expect(app.state()).toEqual({ date: '2026-05-27', problem: 'outdatedApp', newerAvailable: false });
});

test('a check that gets through repeats the failed read on screen, and no other', async () => {
  const app = await launch();
  const left = wednesday.content.stocks.at(-1).code;
  goOffline();
  await app.readCache.prefetchQuery(app.chartRead(wednesday.header, left));
  const onScreen = new QueryObserver(app.readCache, app.chartRead(wednesday.header, code));
  onScreen.subscribe(() => {});
  await vi.waitFor(() => expect(onScreen.getCurrentResult().isError).toBe(true));

  serve(wednesday);
  await app.refreshSnapshot('pull');
  await vi.waitFor(() => expect(onScreen.getCurrentResult().data).toEqual(wednesday.chartOf(code)), 5000);
  expect(source.document.mock.calls).toEqual([[chartPath(wednesday.header, code)]]);
});

test.each([
  ['unpublished', undefined],
  ['outdatedApp', { format: 2 }],
  ['offline', { ...wednesday.header, date: 'soon' }],
])('with no usable snapshot the reason is %s', async (problem, header) => {
  serve({ ...wednesday, header });
  expect((await launch()).state()).toMatchObject({ date: undefined, problem });
});

test('a chart costs one read, and none once cached; only the latest 120 are kept', async () => {
  const app = await launch();
  const codes = wednesday.content.stocks.map((stock) => stock.code);
  source.document.mockClear();
  for (const each of codes) await app.loadChart(wednesday.header, each);
  expect(source.document).toHaveBeenCalledTimes(codes.length);

  goOffline();
  expect(await app.loadChart(wednesday.header, codes.at(-120))).toEqual(wednesday.chartOf(codes.at(-120)));
  await expect(app.loadChart(wednesday.header, codes.at(-121))).rejects.toThrow('unreachable');
});

test("a pruned snapshot's chart falls back on the candles, under their own date and with no signals", async () => {
  const app = await launch();
  const { candles } = thursday.chartOf(thursday.content.stocks.find((stock) => stock.traded).code);
  serve(wednesday, { [chartPath(wednesday.header, code)]: undefined });
  source.latestCandles.mockResolvedValue([...candles].reverse());
  expect(await app.loadChart(wednesday.header, code)).toEqual({
    code,
    date: '2026-05-28',
    candles,
    warmUp: [],
    signals: [],
  });
});
