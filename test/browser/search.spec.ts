import { SCRIPTED } from '@/test/seed';

import { expect, expectRows, pointIn, test } from './support';

const { completed, keepsForming } = SCRIPTED;

test.beforeEach(({ app }) => app.install());

test('A stock is found by its initial consonants, or by a code with a letter in it', async ({ app }) => {
  await app.lookUp('ㅎㄱㅂㄷㅊ');
  await expectRows(app.part('lookup-results'), [completed]);
  await app.role('searchbox').fill('ㅋㅋㅋㅋ');
  await expect(app.text('No stock found')).toBeVisible();
  await app.role('searchbox').fill(keepsForming.code.toLowerCase());
  await expectRows(app.part('lookup-results'), [keepsForming]);
  await app.openChart(keepsForming);
});

test('The market and the cap band narrow a search, and Reset clears everything', async ({
  app,
  published,
}) => {
  await app.pick('Chart pattern', 'Double bottom');
  await app.choose('Market', 'KOSPI');
  await app.choose('Market cap', 'Mid');
  const expected = published
    .matching(['double_bottom'])
    .filter(({ market, marketCap }) => market === 'KOSPI' && marketCap >= 3e11 && marketCap < 2e12);
  await app.tap(`Search · ${expected.length} stocks`);
  await expectRows(app.part('results'), expected);

  await app.back();
  await app.tap('Reset');
  await expect(app.text(/^No conditions selected/)).toBeVisible();
  await expect(app.button(`Search · ${published.stocks.length} stocks`)).toBeVisible();
});

test('Filters leave out kinds of stock, set a floor on trading and keep to a sector', async ({
  app,
  published,
}) => {
  const common = published.stocks.filter(({ code, name }) => code.endsWith('0') && !name.includes('스팩'));
  expect(common.length).toBeLessThanOrEqual(published.stocks.length - 2);
  await app.search();
  await app.openSheet('Filters');
  await app.role('checkbox', 'Preferred shares').tap();
  await app.role('checkbox', 'SPACs').tap();
  await expectRows(app.part('results'), common);

  const liquid = common.filter(({ tradedValue }) => tradedValue >= 1e9);
  expect(liquid.length).toBeLessThan(common.length);
  await app.choose('Traded value', '₩1B+');
  await expect(app.role('dialog', `Filters · ${liquid.length} stocks`)).toBeVisible();

  const { sectorId } = liquid.find(({ code }) => code === completed.code);
  await app.choose('Sector', 'Electrical & electronics');
  await app.closeSheet();
  await expectRows(
    app.part('results'),
    liquid.filter((stock) => stock.sectorId === sectorId),
  );
});

test('Choices that can never match are pointed out before the search, with a fix', async ({ app }) => {
  const warning = app.text('Double top can never match with Bullish.');
  await app.pick('Chart pattern', 'Double top');
  await app.choose('Direction', 'Bullish');
  await expect(warning).toBeVisible();
  await app.tap('Fix');
  await expect(warning).toHaveCount(0);
  await expect(app.role('radiogroup', 'Direction').getByRole('radio', { checked: true })).toHaveText('Both');
});

test('An empty result names the one change that fills it, with its count', async ({ app, published }) => {
  const expected = published.matching(['low_52w']);
  await app.pick('Trend', '52-week high');
  await app.pick('Trend', '52-week low');
  await app.search();
  await app.tap(new RegExp(`^Drop “52-week high” ${expected.length} stock`));
  await expectRows(app.part('results'), expected);
});

test('Coming back from an explanation finds the picker open where it was', async ({ app }) => {
  const condition = app.role('checkbox', /^Rounding bottom /);
  await app.openSheet('Chart pattern');
  await condition.tap();
  const place = await pointIn(condition);
  await app.tap('About Rounding bottom');
  await expect(app.role('img', 'Diagram of Rounding bottom')).toBeVisible();
  await expect(app.role('dialog')).toHaveCount(0);

  await app.back();
  await expect(condition).toBeChecked();
  await expect(condition).toBeInViewport();
  await expect.poll(async () => (await pointIn(condition)).y).toBeCloseTo(place.y, -1);
});

test('Stepping through results and going back keeps the place in the list', async ({
  app,
  published,
  touch,
}) => {
  const { stocks } = published;
  const list = app.part('results');
  const offset = () => list.evaluate((scroller) => scroller.scrollTop);
  const step = async (way, to) => {
    await app.tap(`${way} result: ${stocks[to].name}`);
    await expect(app.part('result-position')).toHaveText(`${to + 1} / ${stocks.length}`);
    await expect(app.role('heading', stocks[to].name)).toBeVisible();
  };
  await app.search();
  await touch.swipe(await pointIn(list, 0.5, 0.8), { down: -300 });
  await pointIn(app.row(stocks[4]));
  const place = await offset();
  expect(place).toBeGreaterThan(0);

  await app.openChart(stocks[4]);
  await step('Next', 5);
  await app.back();
  await expect(app.row(stocks[5])).toBeInViewport();
  await expect.poll(offset).toBe(place);

  await app.openChart(stocks[5]);
  for (let to = 6; to <= 14; to++) await step('Next', to);
  await step('Previous', 13);
  await app.back();
  await expect(app.row(stocks[13])).toBeInViewport({ ratio: 0.9 });
});
