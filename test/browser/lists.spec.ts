import { expect, expectRows, pointIn, test } from './support';

const SMALL_PHONE = { width: 320, height: 568 };

function gapsBetween(rows) {
  return new Set(
    rows.slice(1).map(({ top }, above) => Math.round(top - rows[above].top - rows[above].height)),
  );
}

test.beforeEach(({ app }) => app.install());

test('Results of unequal heights are evenly spaced, also after the window narrows', async ({
  app,
  page,
  published,
}) => {
  await app.enlargeText();
  await app.search();
  expect(gapsBetween(await expectRows(app.part('results'), published.stocks))).toEqual(new Set([8]));
  expect(await app.rows().count()).toBeLessThan(published.stocks.length);

  await page.setViewportSize(SMALL_PHONE);
  const rows = await expectRows(app.part('results'), published.stocks);
  expect(new Set(rows.map(({ height }) => height)).size).toBeGreaterThan(1);
  expect(gapsBetween(rows)).toEqual(new Set([8]));
});

test('Another order starts at the top of the results', async ({ app, published }) => {
  const list = app.part('results');
  await app.search();
  await list.evaluate((scroller) => scroller.scrollTo(0, scroller.scrollHeight));
  await expect(app.row(published.stocks.at(-1))).toBeInViewport();
  await app.sortBy('Most traded value');
  await expect(
    app.row(published.stocks.toSorted((a, b) => b.tradedValue - a.tradedValue)[0]),
  ).toBeInViewport();
});

test('A name being typed under a star outlasts the window that a keyboard shortens', async ({
  app,
  page,
}) => {
  await app.search();
  await expect.poll(() => app.rows().count()).toBeGreaterThan(15);
  const lastDrawn = app.row({ code: (await app.drawnCodes()).at(-1) });
  await pointIn(lastDrawn);
  await lastDrawn.getByRole('button', { name: 'Add to group' }).tap();
  await app.untilSheetOpens();
  await app.role('textbox').fill('Chips');

  await page.setViewportSize({ width: 390, height: 500 });
  await app.untilSheetOpens();
  await app.tap('Create');
  await expect(app.role('checkbox', /^Chips/)).toBeChecked();
});

test('Scrolling the look-up reaches the stocks beyond its first screen', async ({ app, published }) => {
  await app.tap('Find a stock');
  await expectRows(
    app.part('lookup-results'),
    published.stocks.toSorted((a, b) => b.tradedValue - a.tradedValue).slice(0, 30),
  );
});

test('The sort chip names its order in full in large text on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.enlargeText();
  await app.search();
  await app.sortBy('Change %: high to low');
  const hiddenWidth = await app.text('Change ↓').evaluate((label) => label.scrollWidth - label.clientWidth);
  expect(hiddenWidth).toBe(0);
  await expect(app.button('Filters')).toBeInViewport({ ratio: 1 });
});

test('An index’s level stays on one line in large text on a small phone', async ({ app, page }) => {
  await app.enlargeText();
  await app.openTab('Market');
  const level = app
    .part('index-KOSPI')
    .getByText(/^\d,\d{3}\.\d\d$/)
    .first();
  const { height } = await level.boundingBox();
  await page.setViewportSize(SMALL_PHONE);
  expect((await level.boundingBox()).height).toBe(height);
});
