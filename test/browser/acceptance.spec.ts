import { FIRST_DAY, SCRIPTED } from '@/test/seed';
import { formatMonthDay } from '@/utils/format';

import { BOTH_SIGNALS, codesOf, expect, expectRows, test } from './support';

const { completed, completesNext, withoutDivergence } = SCRIPTED;

test('1. A fresh install shows the disclaimer once, then Search with its date and no conditions', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.role('dialog', 'Disclaimer')).toContainText('not investment advice');
  await app.tap('OK');
  await expect(app.role('dialog')).toHaveCount(0);
  await expect(app.banner(FIRST_DAY)).toBeVisible();
  await expect(app.text(/^No conditions selected/)).toBeVisible();

  await app.relaunch();
  await expect(app.banner(FIRST_DAY)).toBeVisible();
  await expect(app.role('dialog')).toHaveCount(0);
});

test.describe('After the first launch', () => {
  test.beforeEach(({ app }) => app.install());

  test('2. Every result of two conditions carries both badges, dated within five trading days', async ({
    app,
    published,
  }) => {
    await app.pickBothSignals();
    await app.choose('Market', 'Both');
    await app.choose('Signal window', '5 days');
    await app.search();

    const rows = await expectRows(app.part('results'), published.matching(BOTH_SIGNALS));
    expect(codesOf(rows)).toEqual(expect.arrayContaining(codesOf([completed, completesNext])));
    expect(codesOf(rows)).not.toContain(withoutDivergence.code);
    const days = published.lastFiveDays.map(formatMonthDay).join('|');
    for (const { badges } of rows) {
      expect(badges).toEqual([
        expect.stringMatching(`^▲ Double bottom · (${days})$`),
        expect.stringMatching(`^▲ RSI bullish divergence · (${days})$`),
      ]);
    }
  });

  test('3. With the status Completed, no result has a Forming tag', async ({ app, published }) => {
    await app.pickBothSignals();
    await app.search();
    await expect(app.row(completesNext)).toContainText('Forming');

    await app.back();
    await app.choose('Status', 'Completed');
    await app.search();
    const rows = await expectRows(app.part('results'), published.matching(BOTH_SIGNALS, 'completed'));
    for (const { text } of rows) expect(text).not.toContain('Forming');
  });

  test('4. Sorted by change descending, the change never increases down the list', async ({
    app,
    published,
  }) => {
    await app.search();
    await app.sortBy('Change %: high to low');

    const byChange = published.stocks.toSorted(
      (a, b) => b.changePct - a.changePct || (a.code < b.code ? -1 : 1),
    );
    const rows = await expectRows(app.part('results'), byChange);
    const changes = rows.filter(({ text }) => !text.includes('Not traded')).map((row) => row.changePct);
    expect(changes).toEqual(changes.toSorted((a, b) => b - a));
    expect(changes[0]).toBeGreaterThan(changes.at(-1));
  });

  test('5. Conditions that match nothing give the empty state and Edit conditions', async ({ app }) => {
    await app.pick('Trend', '52-week high');
    await app.pick('Trend', '52-week low');
    await app.search();
    await expect(app.text('No stocks match these conditions on this date')).toBeVisible();
    await expect(app.rows()).toHaveCount(0);

    await app.tap('Edit conditions');
    await expect(app.button('Remove 52-week low')).toBeVisible();
  });

  test('6. A result’s chart shows the pattern and markers, and rotates to full width with the same markers', async ({
    app,
    page,
    published,
  }) => {
    // Markers that would overlap merge, and each counts its signals.
    const marked = async () =>
      (await app.part(/^chart-marker-/).allTextContents()).reduce((sum, count) => sum + Number(count), 0);
    const expectDrawnAcross = async (width) => {
      await expect
        .poll(async () => (await app.part('chart').boundingBox())?.width)
        .toBeGreaterThan(0.97 * width);
      await expect(app.part('chart-signal')).toContainText(/Double bottom.*Completed 5\/20/);
      // The fall, the two lows, the peak between them and the breakout make one line.
      await expect
        .poll(() =>
          app
            .part('chart-overlay')
            .locator('path')
            .evaluateAll((paths) => paths.map((path) => path.getAttribute('d'))),
        )
        .toContainEqual(expect.stringMatching(/^M[^ML]+(L[^ML]+){4}$/));
      await expect(app.part('chart-marker-bull').first()).toBeVisible();
      await expect.poll(marked).toBe(published.signalsOf(completed).length);
    };
    await app.pickBothSignals();
    await app.search();
    await app.openChart(completed);
    await expectDrawnAcross(390);

    await page.setViewportSize({ width: 844, height: 390 });
    await expect(app.part('chart-full-screen')).toBeVisible();
    await expectDrawnAcross(844);
  });

  test('7. The info icon of Cup and handle opens its explanation and diagram', async ({ app }) => {
    await app.openSheet('Chart pattern');
    await app.tap('About Cup and handle');
    await expect(app.role('heading', 'Cup and handle')).toBeVisible();
    await expect(app.role('img', 'Diagram of Cup and handle')).toContainText(/handle/i);
    await expect(app.role('heading', 'Completed versus forming')).toBeVisible();
    await expect(app.role('list')).toContainText(/handle.*\d+%/i);
  });

  test('8. A stock starred into a new group is in the watchlist, also after a relaunch', async ({ app }) => {
    await app.openTab('Watchlist');
    await expect(app.text('Create a group to save stocks')).toBeVisible();
    await app.createGroup('Semiconductors');
    await app.lookUp(completed.name);
    await app.openChart(completed);
    await app.openSheet('Add to group');
    await app.role('checkbox', /^Semiconductors/).tap();
    await app.closeSheet();
    await app.back();
    await expect(app.role('searchbox')).toBeVisible();
    await app.back();
    await expectRows(app.part('watched-stocks'), [completed]);

    await app.relaunch();
    await app.openTab('Watchlist');
    await expect(app.role('tab', 'Semiconductors')).toBeVisible();
    await expectRows(app.part('watched-stocks'), [completed]);
  });

  test('9. A second group with the same name is refused and nothing is saved', async ({ app }) => {
    await app.openTab('Watchlist');
    await app.createGroup('Semiconductors');
    const saved = await app.stored('watchlist');
    expect(saved.state.groups).toHaveLength(1);

    await app.openSheet('New group');
    await app.submitName('Semiconductors', 'Create');
    await expect(app.role('alert')).toHaveText('That name already exists.');
    await app.closeSheet();
    await expect(app.role('tab', 'Semiconductors')).toHaveCount(1);
    expect(await app.stored('watchlist')).toEqual(saved);
  });

  test('10. Offline, the banner shows the cached date and a search returns results', async ({
    app,
    network,
    published,
  }) => {
    network.goOffline();
    await app.relaunch();
    await expect(app.text(`Offline – data as of ${FIRST_DAY}`)).toBeVisible();
    await app.pickBothSignals();
    await app.search();
    await expectRows(app.part('results'), published.matching(BOTH_SIGNALS));
  });

  test('11. The Market tab leads to a sector’s constituents, and each to its chart', async ({
    app,
    published,
  }) => {
    const { sectorId } = published.stocks.find(({ code }) => code === completed.code);
    await app.openTab('Market');
    await expect(app.role('img', /^(KOSPI|KOSDAQ) line/)).toHaveCount(2);
    await expect(app.part('sectors').getByRole('button')).toHaveCount(published.sectors.length);
    await app.tap(/^Electrical & electronics/);
    await expectRows(
      app.part('constituents'),
      published.stocks.filter((stock) => stock.sectorId === sectorId),
    );
    await app.openChart(completed);
  });

  test('12. Colours follow the chosen theme and, for System, the device', async ({ app, page }) => {
    const expectTheme = (theme) =>
      expect
        .poll(async () => {
          const channels = await app
            .role('heading', 'Settings')
            .evaluate((heading) =>
              [getComputedStyle(document.body).backgroundColor, getComputedStyle(heading).color].map(
                (colour) => colour.match(/\d+/)[0],
              ),
            );
          return channels.map((red) => (red < 128 ? 'dark' : 'light'));
        })
        .toEqual(theme === 'dark' ? ['dark', 'light'] : ['light', 'dark']);
    await app.tap('Settings');
    await expectTheme('light');
    await app.choose('Theme', 'Dark');
    await expectTheme('dark');
    await app.choose('Theme', 'System');
    await expectTheme('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectTheme('dark');
    await app.choose('Theme', 'Light');
    await expectTheme('light');
  });
});
