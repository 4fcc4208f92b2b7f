import { KEPT_RELEASES } from '@/server/publish/state';
import { FIRST_DAY, NEXT_DAY, NEXT_EVENING, SCRIPTED } from '@/test/seed';

import { expect, test } from './support';

const { completed } = SCRIPTED;
const PROMPT = 'Newer data available';

test('A server that is a trading day behind is called delayed, but not on a closed day', async ({ app }) => {
  await app.install();
  await app.relaunch(NEXT_EVENING);
  await expect(app.text(`Delayed – Data as of ${FIRST_DAY} close`)).toBeVisible();
  await expect(app.text(PROMPT)).toHaveCount(0);

  await app.relaunch('2026-05-25T12:00:00+09:00');
  await app.tap('Settings');
  await app.tap('Check for newer data');
  await expect(app.text('You have the latest data')).toBeVisible();
  await expect(app.text(/^Delayed/)).toHaveCount(0);
});

test.describe('With the first day on the phone', () => {
  test.beforeEach(async ({ app, operator }) => {
    await operator.publishDay(FIRST_DAY);
    await app.install();
  });

  test.describe('in Los Angeles', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('a Korean weekday prompts for newer data, though the local date is a holiday', async ({
      app,
      operator,
    }) => {
      await operator.publishDay(NEXT_DAY);
      await app.relaunch('2026-05-25T16:00:00-07:00');
      await expect(app.text(PROMPT)).toBeVisible();
      await expect(app.banner(FIRST_DAY)).toBeVisible();
      await app.tap('Refresh');
      await expect(app.banner(NEXT_DAY)).toBeVisible();
      await expect(app.text(PROMPT)).toHaveCount(0);
    });
  });

  for (const [day, timezoneId, instant] of [
    ['Saturday', 'America/Los_Angeles', '2026-05-22T16:00:00-07:00'],
    ['holiday', 'Pacific/Auckland', '2026-05-26T02:00:00+12:00'],
  ]) {
    test.describe(`in ${timezoneId}`, () => {
      test.use({ timezoneId });

      test(`a Korean ${day} loads newer data without a prompt, though the local date is a trading day`, async ({
        app,
        operator,
      }) => {
        await operator.publishDay(NEXT_DAY);
        await app.relaunch(instant);
        await expect(app.banner(NEXT_DAY)).toBeVisible();
        await expect(app.role('status')).toHaveCount(1);
      });
    });
  }

  test('a corrected version of the same date arrives, and so does its rollback', async ({
    app,
    operator,
  }) => {
    const expectClose = async (close) => {
      await app.lookUp(completed.code);
      await expect(app.row(completed)).toContainText(close);
      await app.openChart(completed);
      await expect(app.part('chart')).toHaveAccessibleName(new RegExp(`to ${close} won`));
    };
    await expectClose('11,650');

    const { version } = await operator.publishDay(FIRST_DAY, (day) => {
      const row = day.codes.indexOf(completed.code);
      day.close[row] += 10;
      day.change[row] += 10;
      day.marketCap[row] = day.close[row] * day.listedShares[row];
    });
    await app.relaunch();
    await app.tap('Refresh');
    await expectClose('11,660');
    await expect.poll(() => app.stored('cache.snapshot.manifest')).toMatchObject({ header: { version } });

    await operator.rollBack();
    await app.relaunch();
    await expectClose('11,650');
    await expect(app.text(PROMPT)).toHaveCount(0);
  });

  test('the chart, the list and the banner share one date after a refresh', async ({
    app,
    page,
    operator,
  }) => {
    await app.tap(/^Fresh W breakouts/);
    await app.openChart(completed);
    await expect(app.part('chart')).toHaveAccessibleName(new RegExp(`to ${FIRST_DAY}.* to 11,650 won`));

    await operator.publishDay(NEXT_DAY);
    await page.clock.setSystemTime(NEXT_EVENING);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await app.tap('Refresh');
    await expect(app.part('chart')).toHaveAccessibleName(new RegExp(`to ${NEXT_DAY}.* to 11,750 won`));
    await expect(app.part('stock-hero')).toContainText('11,750');
    await expect(app.text(/^Data as of/)).toHaveText(`Data as of ${NEXT_DAY} close`);
    await app.back();
    await expect(app.row(completed)).toContainText('11,750');
    await expect(app.text(/^Data as of/)).toHaveText(`Data as of ${NEXT_DAY} close`);
    await app.back();
    await expect(app.banner(NEXT_DAY)).toBeVisible();
  });

  test('once that snapshot is pruned, a chart shows the latest candles under their own date', async ({
    app,
    operator,
    network,
  }) => {
    await operator.publishDay(NEXT_DAY);
    for (let newer = 1; newer < KEPT_RELEASES; newer++) await operator.republish();
    await app.tap(/^Fresh W breakouts/);
    await app.openChart(completed);
    await expect(app.text(/^This chart runs to/)).toContainText(
      `${NEXT_DAY}; the price above is from ${FIRST_DAY}`,
    );
    await expect(app.part('chart')).toHaveAccessibleName(new RegExp(`to ${NEXT_DAY}.* to 11,750 won`));
    await expect(app.part('chart-overlay')).toHaveCount(0);
    expect(network.reads().at(-1)).toBe('days, limit 250');
  });
});
