import { FIRST_DAY, NEXT_DAY, NEXT_EVENING, SCRIPTED } from '@/test/seed';

import { expect, expectRows, test } from './support';

const { completed, completesNext, failsNext, keepsForming, beginsNext } = SCRIPTED;

async function expectNextDaysNews(app) {
  await app.openTab('Watchlist');
  await expect(app.part('briefing')).toContainText('What changed on 5/22');
  await expect(app.button(`${completesNext.name} ▲ Double bottom Completed`)).toBeVisible();
  await expect(app.button(`${failsNext.name} ▲ Double bottom Failed`)).toBeVisible();
  await expect(app.row(completesNext)).toContainText('Double bottom · 5/22');
  await expect(app.row(completesNext)).not.toContainText('Forming');
  await expect(app.row(failsNext)).not.toContainText('Double bottom');

  await app.openTab('Search');
  await app.tap('Evening check 4 stocks 2 new');
  await expectRows(app.part('results'), [completed, completesNext, keepsForming, beginsNext]);
  await expect(app.part('new-mark')).toHaveCount(2);
  for (const stock of [completesNext, beginsNext])
    await expect(app.row(stock).getByTestId('new-mark')).toBeVisible();
}

test('An investor screens on one evening and sees on the next what became of the patterns', async ({
  app,
  operator,
  network,
}) => {
  await test.step('The first evening: save a screen, step through it, star two forming patterns', async () => {
    await operator.publishDay(FIRST_DAY);
    await app.install();
    await app.pickBothSignals();
    await app.search();
    await app.openSheet('Filters');
    await app.choose('Sector', 'Electrical & electronics');
    await app.closeSheet();
    await app.openSheet('Save this screen');
    await app.submitName('Evening check', 'Save');
    await app.untilSheetCloses();
    await expectRows(app.part('results'), [completed, completesNext, failsNext, keepsForming]);
    await expect(app.part('new-mark')).toHaveCount(0);

    await app.openChart(completed);
    await app.tap(`Next result: ${completesNext.name}`);
    await expect(app.part('chart-signal')).toContainText('Forming – not confirmed');
    await expect(app.part('why-card')).toContainText(/The trigger is 2\.\d% above the last close/);
    await app.openSheet('Add to group');
    await app.submitName('Forming Ws', 'Create');
    await expect(app.role('checkbox', /^Forming Ws/)).toBeChecked();
    await app.closeSheet();
    await app.tap(`Next result: ${failsNext.name}`);
    await expect(app.part('result-position')).toHaveText('3 / 4');
    await app.openSheet('Add to group');
    await app.role('checkbox', /^Forming Ws/).tap();
    await app.closeSheet();
  });

  await test.step('The next evening: new marks and counts, one pattern completed and one failed', async () => {
    await operator.publishDay(NEXT_DAY);
    await app.relaunch(NEXT_EVENING);
    await expect(app.button('Evening check 4 stocks')).toBeVisible();
    await app.tap('Refresh');
    await app.untilCached(NEXT_DAY);
    await expectNextDaysNews(app);
    await app.openChart(completesNext);
    await expect(app.part('chart-signal')).toContainText(/Double bottom.*Completed 5\/22/);
  });

  await test.step('Offline, all of it works but a chart that was never opened', async () => {
    network.goOffline();
    await app.relaunch();
    await expect(app.text(`Offline – data as of ${NEXT_DAY}`)).toBeVisible();
    await app.openTab('Market');
    await expect(app.role('img', new RegExp(`^(KOSPI|KOSDAQ) line.* on ${NEXT_DAY}`))).toHaveCount(2);
    await app.lookUp('ㅅㅂㄱㅎ');
    await expectRows(app.part('lookup-results'), [beginsNext]);
    await app.back();
    await expectNextDaysNews(app);
    await expect(app.row(beginsNext).getByTestId('mini-chart').locator('polyline').last()).toHaveAttribute(
      'points',
      /^[\d.]+,[\d.]+( [\d.]+,[\d.]+)+$/,
    );

    await app.openChart(completesNext);
    await expect(app.part('chart-signal')).toContainText('Completed 5/22');
    await app.tap('Diagram and track record');
    await expect(app.text(/^Covers .* including stocks since delisted/)).toBeVisible();
    await app.back();
    await app.tap(`Next result: ${keepsForming.name}`);
    await expect(app.text('Connect to load this chart')).toBeVisible();
  });
});
