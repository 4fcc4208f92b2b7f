import { PRESSED_OPACITY } from '@/constants/layout';

import { codesOf, expect, pointIn, test } from './support';

/** A row's own button and its star. */
const STOPS_A_ROW = 2;
const POINTS_A_FRAME = 40;
const KEY_REPEAT_MS = 35;

/** Rows are added one by one at first. */
async function untilAllCellsExist(app) {
  let before;
  const hasStopped = async () => before === (before = await app.rows().count()) && before > 15;
  await expect.poll(hasStopped, { intervals: [500] }).toBe(true);
}

async function jumpToEnd(app, stocks) {
  await untilAllCellsExist(app);
  await app.part('results').evaluate((scroller) => scroller.scrollTo(0, scroller.scrollHeight));
  await expect(app.row(stocks.at(-1))).toBeInViewport();
}

/** In the page: scrolls up by `step` every frame, and gives how far a row in sight moved each time. */
async function scrollUpByFrames(scroller, step) {
  const nextFrame = () => new Promise(requestAnimationFrame);
  const topOf = (element) => element.getBoundingClientRect().top;
  const moves = [];
  await nextFrame();
  while (scroller.scrollTop > 2 * step) {
    const [row] = [...scroller.querySelectorAll('[data-testid="stock-row"]')]
      .filter((drawn) => topOf(drawn) > topOf(scroller))
      .sort((a, b) => topOf(a) - topOf(b));
    const before = topOf(row);
    scroller.scrollTop -= step;
    await nextFrame();
    moves.push(Math.round(topOf(row) - before));
  }
  return moves;
}

// A short window has the fewest cells to share among the rows.
test.use({ viewport: { width: 390, height: 568 } });
test.beforeEach(({ app }) => app.install());

test('A screen reader meets the rows in their order after a scroll, and the focus stays', async ({
  app,
  published: { stocks },
}) => {
  await app.search();
  await jumpToEnd(app, stocks);
  const drawn = await app.rows().count();
  expect(drawn).toBeLessThan(stocks.length);
  await expect.poll(app.drawnCodes).toEqual(codesOf(stocks.slice(-drawn)));

  const drawnAtBothEnds = app
    .row(stocks[drawn - 1])
    .getByRole('button')
    .first();
  await drawnAtBothEnds.focus();
  await app.part('results').evaluate((scroller) => scroller.scrollTo(0, 0));
  await expect.poll(app.drawnCodes).toEqual(codesOf(stocks.slice(0, drawn)));
  await expect(drawnAtBothEnds).toBeFocused();
});

test('Tab visits every row in order, down and back up', async ({ app, page, published: { stocks } }) => {
  const stops = stocks.flatMap((stock) =>
    Array.from({ length: STOPS_A_ROW }, (_, at) => app.row(stock).getByRole('button').nth(at)),
  );
  const walk = async (key, [, ...onward]) => {
    for (const stop of onward) {
      await page.clock.runFor(KEY_REPEAT_MS);
      await page.keyboard.press(key);
      await expect(stop).toBeFocused();
    }
  };
  await app.search();
  await stops[0].focus();
  // On a clock that runs only from key to key, the list has no time to come to rest.
  await app.stopClock();
  await walk('Tab', stops);
  await walk('Shift+Tab', stops.toReversed());
});

test('An upward scroll keeps its pace while the rows above are measured', async ({
  app,
  page,
  published: { stocks },
}) => {
  const list = app.part('results');
  const length = () => list.evaluate((scroller) => scroller.scrollHeight);
  await app.enlargeText();
  await app.search();
  await jumpToEnd(app, stocks);
  // Rows grow in a narrower window, and those that are not drawn keep their old heights until they are.
  const wide = await length();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(length).toBeGreaterThan(wide);
  const partlyMeasured = await length();

  const moves = await list.evaluate(scrollUpByFrames, POINTS_A_FRAME);
  expect(new Set(moves)).toEqual(new Set([POINTS_A_FRAME]));
  expect(await length()).toBeGreaterThan(partlyMeasured);
});

test('A recycled row gives up the focus, and opens the stock that it now shows', async ({
  app,
  published: { stocks },
}) => {
  await app.search();
  await app.row(stocks[0]).getByRole('button').first().focus();
  await jumpToEnd(app, stocks);
  await expect(app.row(stocks[0])).toHaveCount(0);
  await expect(app.part('results').locator(':focus')).toHaveCount(0);

  await app.openChart(stocks.at(-1));
  await expect(app.part('result-position')).toHaveText(`${stocks.length} / ${stocks.length}`);
});

test('A row that is pressed lets go when the finger goes on to scroll', async ({ app, touch, published }) => {
  await app.search();
  const button = app.row(published.stocks[1]).getByRole('button').first();
  const point = await pointIn(button);
  const opacities = await button.evaluateHandle((element) => {
    const seen = [];
    const note = () => seen.push(getComputedStyle(element).opacity);
    for (const type of ['pointercancel', 'touchend']) addEventListener(type, note, true);
    return seen;
  });
  await touch.holdAndDrag(point, { down: -150 });
  await expect.poll(() => opacities.jsonValue()).toEqual([String(PRESSED_OPACITY), '1']);
});

test.describe('With rows much taller than usual', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ app }) => {
    await app.enlargeText();
    await app.search();
  });

  test('A jump to the end stays there while the last rows are measured', async ({ app, published }) => {
    await jumpToEnd(app, published.stocks);
    await untilAllCellsExist(app);
    const left = await app
      .part('results')
      .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop);
    expect(left).toBe(0);
  });

  test('Back from the charts, the list shows and outlines the last one viewed', async ({
    app,
    published: { stocks },
  }) => {
    const borderOf = (stock) => app.row(stock).evaluate((row) => getComputedStyle(row).borderColor);
    await app.openChart(stocks[0]);
    for (const { name } of stocks.slice(1, 9)) await app.tap(`Next result: ${name}`);
    await app.back();
    await expect(app.row(stocks[8])).toBeInViewport({ ratio: 1 });
    expect(await borderOf(stocks[8])).not.toBe(await borderOf(stocks[7]));
  });
});
