import { expect } from '@playwright/test';

import { FIRST_DAY } from '@/test/seed';

const HOUR_MS = 3_600_000;

export const BOTH_SIGNALS = ['double_bottom', 'rsi_bull_divergence'];

/** The app as a user meets it. Screens beneath the top one stay in the page, so only what is visible counts. */
export function appOn(page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const app = {
    role,
    button: (name) => role('button', name),
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }),
    part: (testId) => page.getByTestId(testId).filter({ visible: true }),
    row: ({ code }) => app.rows().filter({ has: page.getByTestId('listing').getByText(code) }),
    rows: () => app.part('stock-row'),
    /** In the document's order. */
    drawnCodes: async () => (await app.part('listing').allTextContents()).map((text) => text.split(' ')[0]),
    banner: (date) => role('status').getByText(`Data as of ${date} close`, { exact: true }),

    tap: (name) => app.button(name).tap(),
    back: () => app.tap('Back'),
    openTab: (name) => role('tab', name).tap(),
    choose: (choice, option) =>
      role('radiogroup', choice).getByRole('radio', { name: option, exact: true }).tap(),

    async firstLaunch(path = '/') {
      await page.goto(path);
      await app.tap('OK');
    },
    /** A first launch that leaves the first day's snapshot on the device. */
    async install() {
      await app.firstLaunch();
      await app.untilCached();
    },
    untilCached: (date = FIRST_DAY) =>
      expect.poll(() => app.stored('cache.snapshot.manifest')).toMatchObject({ header: { date } }),
    async relaunch(at) {
      if (at) await page.clock.setSystemTime(at);
      await page.goto('/');
    },
    /** A clock can only be paused at a time that it has yet to reach. */
    stopClock: async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + HOUR_MS),
    stored: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(`neckline.${name}`)), key),

    /** Waits for it to slide in: reaching for a control that is still below the window would scroll the page. */
    async openSheet(opener) {
      await app.button(opener).first().tap();
      await app.untilSheetOpens();
    },
    untilSheetOpens: () => expect(role('dialog')).toBeInViewport({ ratio: 0.999 }),
    async closeSheet() {
      await role('dialog')
        .getByRole('button', { name: /^(Done|Close)$/ })
        .tap();
      await app.untilSheetCloses();
    },
    untilSheetCloses: () => expect(role('dialog')).toHaveCount(0),
    async enlargeText() {
      await app.tap('Settings');
      await app.choose('Text size', 'Large');
      await app.back();
    },
    async pick(group, condition) {
      await app.openSheet(group);
      await role('checkbox', new RegExp(`^${condition} `)).tap();
      await app.closeSheet();
    },
    async pickBothSignals() {
      await app.pick('Chart pattern', 'Double bottom');
      await app.pick('RSI', 'RSI bullish divergence');
    },
    async search() {
      await app.tap(/^Search · /);
      await expect(app.part('result-count')).toBeVisible();
    },
    async sortBy(order) {
      await app.openSheet(/^Sort: /);
      await role('radio', order).tap();
      await app.untilSheetCloses();
    },
    tapRow: (stock) => app.row(stock).getByText(stock.name, { exact: true }).tap(),
    async openChart(stock) {
      await app.tapRow(stock);
      await expect(role('heading', stock.name)).toBeVisible();
      await expect(app.part('chart')).toBeVisible();
    },
    async lookUp(words) {
      await app.tap('Find a stock');
      await expect(app.text('Most traded')).toBeVisible();
      await role('searchbox').fill(words);
      // The list follows the typing a moment later, and its rows move.
      await expect(app.text('Most traded')).toBeHidden();
    },
    async submitName(name, action) {
      await role('textbox').fill(name);
      await app.tap(action);
    },
    async createGroup(name, stocks = []) {
      await app.openSheet('New group');
      await app.submitName(name, 'Create');
      await app.untilSheetCloses();
      if (stocks.length > 0) await app.addStocks(stocks);
    },
    async addStocks(stocks) {
      await app.tap('Add stocks');
      for (const stock of stocks) {
        await role('searchbox').fill(stock.code);
        await expect(app.rows()).toHaveCount(1);
        await app.tapRow(stock);
      }
      await app.tap('Done');
    },
  };
  return app;
}
