import { AxeBuilder } from '@axe-core/playwright';

import { SCRIPTED } from '@/test/seed';

import { expect, pointIn, test } from './support';

const { completed, completesNext } = SCRIPTED;

/** Audits the page once `landmark` shows that the screen or sheet is whole and at rest. */
async function audit(landmark) {
  await pointIn(landmark);
  const { violations } = await new AxeBuilder({ page: landmark.page() })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
  expect.soft(findings, `Findings around ${landmark}`).toEqual([]);
}

async function auditSheet(app, opener) {
  await app.openSheet(opener);
  await audit(app.role('dialog').getByRole('heading').first());
  await app.closeSheet();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`In the ${colorScheme} theme, nothing serious hinders access to`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('the disclaimer, Search, its sheets and the results', async ({ app, page }) => {
      await page.goto('/');
      await audit(app.button('OK'));
      await app.tap('OK');
      await auditSheet(app, 'Chart pattern');
      await app.pick('Chart pattern', 'Double bottom');
      await app.search();
      await audit(app.row(completed));
      for (const opener of [/^Sort: /, 'Filters', 'Add to group', 'Save this screen'])
        await auditSheet(app, opener);
      await app.openSheet('Save this screen');
      await app.submitName('Mine', 'Save');
      await app.untilSheetCloses();
      await auditSheet(app, 'Edit Mine');
      await app.back();
      await app.choose('Direction', 'Bearish');
      await audit(app.button('Fix'));
      await app.search();
      await audit(app.button('Edit conditions'));
    });

    test('the market, a sector, a chart and an explanation', async ({ app }) => {
      await app.firstLaunch('/market');
      await audit(app.role('img', /^KOSPI line/));
      await app.tap(/^Electrical & electronics/);
      await audit(app.row(completed));
      await app.openChart(completed);
      await audit(app.part('chart'));
      await app.tap('Full-screen chart');
      await audit(app.button('Leave full screen'));
      await app.tap('Leave full screen');
      await audit(app.part('comparison'));
      await app.tap('Diagram and track record');
      await audit(app.role('img', 'Diagram of Double bottom'));
    });

    test('the watchlist, its sheets and the look-up', async ({ app }) => {
      await app.firstLaunch('/watchlist');
      await audit(app.button('New group'));
      await app.openSheet('New group');
      await app.tap('Create');
      await audit(app.role('alert'));
      await app.closeSheet();
      await app.createGroup('Chips');
      await audit(app.button('Add stocks'));
      await app.addStocks([completed, completesNext]);
      await audit(app.part('briefing'));
      for (const opener of [`Edit ${completed.name}`, 'Edit group']) await auditSheet(app, opener);
      await app.tap('Add stocks');
      await audit(app.role('heading', 'Most traded'));
      await app.back();
      await app.lookUp(completed.name);
      await audit(app.text('1 stock'));
      await auditSheet(app, 'Change groups');
      await app.back();
      await app.openSheet('Edit group');
      await app.tap('Delete group');
      await audit(app.button('Cancel'));
    });

    test('Settings, a lost link and the offline screens', async ({ app, page, network }) => {
      network.goOffline();
      await app.firstLaunch();
      await audit(app.text('Could not load market data'));
      network.restore();
      await app.tap('Try again');
      await app.untilCached();
      await app.tap('Settings');
      await audit(app.role('radiogroup', 'Theme'));
      await page.goto('/nowhere');
      await audit(app.button('Go to Search'));
      network.goOffline();
      await page.goto(`/stock/${completed.code}`);
      await audit(app.text('Connect to load this chart'));
    });
  });
}
