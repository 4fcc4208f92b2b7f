import { packPath, SNAPSHOT_FORMAT } from '@/domain/snapshot';
import { FIRST_DAY, NEXT_DAY, SCRIPTED } from '@/test/seed';

import { expect, test } from './support';

const { completed } = SCRIPTED;
const OFFLINE = `Offline – data as of ${FIRST_DAY}`;
const NO_DATA = 'Could not load market data';
/** A newer snapshot is loaded without a question on this day. */
const SATURDAY = '2026-05-23T12:00:00+09:00';

/** Each breaks a project that has a snapshot live, given that snapshot's header. */
const FAULTS = {
  'reads are refused': ({ operator, network }) => {
    network.expectFailedReads();
    return operator.refuseReads();
  },
  'the snapshot document is invalid': ({ operator }, { date }) =>
    operator.firestore.doc(`snapshots/${date}`).update({ stockCount: 'many' }),
  'a pack is cut short': async ({ operator }, header) => {
    const pack = await operator.firestore.doc(packPath(header, 'search', 0)).get();
    await pack.ref.update({ data: pack.get('data').slice(0, 400) });
  },
};

async function expectFirstDayToBeSearchable(app) {
  await app.tap(/^Fresh W breakouts/);
  await expect(app.row(completed)).toContainText('11,650');
}

for (const [fault, cause] of Object.entries(FAULTS)) {
  test(`When ${fault}, a first launch says that there is no data`, async ({ app, operator, network }) => {
    await cause({ operator, network }, await operator.publishDay(FIRST_DAY));
    await app.firstLaunch();
    await expect(app.text(NO_DATA)).toBeVisible();
    await expect(app.button(/^Search · /)).toHaveCount(0);
  });

  test(`When ${fault}, the cached snapshot stays in use`, async ({ app, operator, network }) => {
    await operator.publishDay(FIRST_DAY);
    await app.install();
    await cause({ operator, network }, await operator.publishDay(NEXT_DAY));
    await app.relaunch(SATURDAY);
    await expect(app.text(OFFLINE)).toBeVisible();
    await expectFirstDayToBeSearchable(app);
    await app.untilCached(FIRST_DAY);
  });
}

test('A refused read is logged for the developer, and being offline is not', async ({
  app,
  page,
  operator,
  network,
}) => {
  const logged = [];
  page.on('console', (message) => /Firestore/.test(message.text()) && logged.push(message.text()));
  await operator.refuseReads();
  network.goOffline();
  await app.firstLaunch();
  await expect(app.text(NO_DATA)).toBeVisible();
  expect(logged).toEqual([]);

  network.restore();
  await app.tap('Try again');
  await expect
    .poll(() => logged)
    .toEqual([expect.stringMatching(/project "demo-\w+" \(permission-denied\)/)]);
});

test('When the server hangs, a first launch shows skeletons, gives up, and can try again', async ({
  app,
  page,
  network,
}) => {
  network.hang();
  await page.goto('/');
  await expect(app.role('progressbar')).toBeAttached();
  await app.tap('OK');
  await page.clock.fastForward('00:30');
  await expect(app.text(NO_DATA)).toBeVisible();

  network.restore();
  await app.tap('Try again');
  await expect(app.banner(FIRST_DAY)).toBeVisible();
});

test('When the server hangs, the cached snapshot stays in use', async ({ app, page, network }) => {
  await app.install();
  network.hang();
  await app.relaunch();
  await expectFirstDayToBeSearchable(app);
  await page.clock.fastForward('00:30');
  await expect(app.text(OFFLINE)).toBeVisible();

  network.restore();
  await app.tap('Try again');
  await expect(app.text(OFFLINE)).toHaveCount(0);
});

test('A newer format asks for an app update, with a cache and without', async ({ app, page, operator }) => {
  await operator.publishDay(FIRST_DAY);
  await app.install();
  await operator.firestore.doc(`snapshots/${NEXT_DAY}`).set({ date: NEXT_DAY, format: SNAPSHOT_FORMAT + 1 });
  await app.relaunch();
  await expect(app.text(`Update the app for newer data – data as of ${FIRST_DAY}`)).toBeVisible();
  await expectFirstDayToBeSearchable(app);

  await page.evaluate(() => localStorage.clear());
  await app.firstLaunch();
  await expect(app.text('Update the app')).toBeVisible();
});

test('Having no data never looks like having no matches', async ({ app, operator, network }) => {
  const anyCount = app.text(/No stocks match|\b0 stocks/);
  await app.firstLaunch('/results');
  await expect(app.text('No market data yet')).toBeVisible();
  await expect(anyCount).toHaveCount(0);

  network.goOffline();
  await app.tap('Try again');
  await expect(app.text(NO_DATA)).toBeVisible();
  await expect(anyCount).toHaveCount(0);

  network.restore();
  const { stockCount } = await operator.publishDay(FIRST_DAY);
  await app.tap('Try again');
  await expect(app.part('result-count')).toHaveText(`${stockCount} stocks`);
});
