import { codesOf, expect, test } from './support';

/** A row's own button and its star. */
const STOPS_A_ROW = 2;
const POINTS_A_FRAME = 40;

const codesInDocument = (app) =>
  app.rows().evaluateAll((rows) => rows.map((row) => row.dataset.testid.replace('stock-', '')));

async function jumpToEnd(app, stocks) {
  await expect.poll(() => app.rows().count()).toBeGreaterThan(15);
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
    const [row] = [...scroller.querySelectorAll('[data-testid^="stock-"]')]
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
  await expect.poll(() => codesInDocument(app)).toEqual(codesOf(stocks.slice(-drawn)));

  const drawnAtBothEnds = app
    .row(stocks[drawn - 1])
    .getByRole('button')
    .first();
  await drawnAtBothEnds.focus();
  await app.part('results').evaluate((scroller) => scroller.scrollTo(0, 0));
  await expect.poll(() => codesInDocument(app)).toEqual(codesOf(stocks.slice(0, drawn)));
  await expect(drawnAtBothEnds).toBeFocused();
});

test('Tab visits every row in order, down and back up', async ({ app, page, published: { stocks } }) => {
  const stops = stocks.flatMap((stock) =>
    Array.from({ length: STOPS_A_ROW }, (_, at) => app.row(stock).getByRole('button').nth(at)),
  );
  const walk = async (key, [, ...onward]) => {
    for (const stop of onward) {
      await expect(stop).toBeAttached();
      await page.keyboard.press(key);
      await expect(stop).toBeFocused();
    }
  };
  await app.search();
  await stops[0].focus();
  // With its timers stopped, the list never comes to rest between two keys.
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
