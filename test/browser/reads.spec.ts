import { FIRST_DAY, SCRIPTED } from '@/test/seed';

import { expect, expectRows, test } from './support';

const { completed, completesNext, failsNext } = SCRIPTED;
const LATEST = 'snapshots, limit 1';
const FIRST_LAUNCH = [
  LATEST,
  ...['overview', 'search', 'thumbnails'].map((name) => `snapshots/${FIRST_DAY}/packs/1-${name}`),
];

test.beforeEach(({ app }) => app.install());

test('A first launch costs four reads, a later one and a chart one each, and a cached chart none', async ({
  app,
  network,
}) => {
  const chart = `snapshots/${FIRST_DAY}/charts/1-${completed.code}`;
  await app.tap(/^Fresh W breakouts/);
  await expect(app.row(completed).getByTestId('mini-chart').locator('polyline').last()).toHaveAttribute(
    'points',
    /^[\d.]+,[\d.]+( [\d.]+,[\d.]+)+$/,
  );
  expect(network.reads().sort()).toEqual(FIRST_LAUNCH);

  await app.openChart(completed);
  expect(network.reads().slice(4)).toEqual([chart]);

  await app.relaunch();
  await app.tap(/^Fresh W breakouts/);
  await app.openChart(completed);
  expect(network.reads().slice(4)).toEqual([chart, LATEST]);
});

test('Offline, a chart that was opened before is drawn, and another asks for a connection', async ({
  app,
  network,
}) => {
  await app.lookUp(completed.code);
  await app.openChart(completed);
  network.goOffline();
  await app.relaunch();
  await app.lookUp('9900');
  await app.openChart(completed);
  await expect(app.part('chart-overlay')).toBeVisible();

  await app.back();
  await app.tapRow(completesNext);
  await expect(app.text('Connect to load this chart')).toBeVisible();
  network.restore();
  await app.button('Try again').last().tap();
  await expect(app.part('chart-overlay')).toBeVisible();
});

test('No request says anything about watchlists or searches', async ({ app, network }) => {
  await app.openTab('Watchlist');
  await app.createGroup('Pension', [completesNext, failsNext]);
  await app.openTab('Search');
  await app.pickBothSignals();
  await app.search();
  await app.openSheet('Save this screen');
  await app.submitName('Hunch', 'Save');
  await app.untilSheetCloses();
  await app.relaunch();
  await app.openTab('Watchlist');
  await expectRows(app.part('watched-stocks'), [completesNext, failsNext]);

  expect(network.reads().sort()).toEqual([LATEST, ...FIRST_LAUNCH]);
  const sent = network.requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  const secrets = new RegExp(
    `Pension|Hunch|double_bottom|divergence|${completesNext.code}|${failsNext.code}`,
  );
  expect(sent.filter((request) => secrets.test(request))).toEqual([]);
});
