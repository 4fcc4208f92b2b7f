import { FIRST_DAY, SCRIPTED, seedMarket } from '@/test/seed';

import { expect, pointIn, test } from './support';

const { completesNext, justListed, halted } = SCRIPTED;

const dateUnderCrosshair = async (app) => (await app.part('chart-readout').textContent()).slice(0, 10);

test.beforeEach(async ({ app }) => {
  await app.firstLaunch(`/stock/${completesNext.code}`);
  await expect(app.part('chart-range')).toHaveText('120 days');
});

test('A pinch zooms between 60 and 250 days', async ({ app, touch }) => {
  const centre = await pointIn(app.part('chart'), 0.45, 0.3);
  await touch.pinch(centre, 40, 300);
  await expect(app.part('chart-range')).toHaveText('60 days');
  await touch.pinch(centre, 320, 30);
  await expect(app.part('chart-range')).toHaveText('250 days');
});

test('The wheel zooms within the same limits', async ({ app, page }) => {
  await app.part('chart').hover();
  await page.mouse.wheel(0, -1000);
  await expect(app.part('chart-range')).toHaveText('60 days');
  await page.mouse.wheel(0, 1000);
  await expect(app.part('chart-range')).toHaveText('250 days');
});

test('The buttons zoom in steps and stop at the limits', async ({ app }) => {
  for (const [button, stops] of [
    ['Zoom in', [90, 60]],
    ['Zoom out', [90, 120, 180, 250]],
  ]) {
    for (const days of stops) {
      await app.tap(button);
      await expect(app.part('chart-range')).toHaveText(`${days} days`);
    }
    await expect(app.button(button)).toBeDisabled();
  }
});

test('A held finger reads a day’s prices and volume, and a tap puts the crosshair away', async ({
  app,
  page,
  touch,
}) => {
  const point = await pointIn(app.part('chart'), 0.3, 0.2);
  await touch.holdAndDrag(point, { right: 250 });
  await expect.poll(() => dateUnderCrosshair(app)).toBe(FIRST_DAY);
  const day = seedMarket().days.at(-1);
  const [open, high, low, close, volume] = ['open', 'high', 'low', 'close', 'volume'].map((figure) =>
    day[figure][day.codes.indexOf(completesNext.code)].toLocaleString('en'),
  );
  await expect(app.part('chart-readout')).toContainText(`O ${open} H ${high} L ${low} C ${close}`);
  await expect(app.part('chart-readout')).toContainText(`Volume ${volume}`);

  await page.touchscreen.tap(point.x, point.y);
  await expect(app.part('chart-readout')).toHaveCount(0);
});

test('A held finger that moves upright takes the crosshair along, and not the page', async ({
  app,
  touch,
}) => {
  const { y } = await app.part('chart').boundingBox();
  await touch.holdAndDrag(await pointIn(app.part('chart'), 0.3, 0.6), { down: -150 });
  await expect(app.part('chart-readout')).toBeVisible();
  expect((await app.part('chart').boundingBox()).y).toBe(y);
});

test('A sideways swipe pans to earlier days without zooming', async ({ app, touch, published }) => {
  const point = await pointIn(app.part('chart'), 0.1, 0.2);
  await touch.swipe(point, { right: 240 });
  await touch.longPress(point);
  const daysBack = async () => published.dates.toReversed().indexOf(await dateUnderCrosshair(app));
  await expect.poll(daysBack).toBeGreaterThan(140);
  await expect(app.part('chart-range')).toHaveText('120 days');
});

test('An upright swipe over the chart scrolls the page', async ({ app, touch }) => {
  await touch.swipe(await pointIn(app.part('chart'), 0.4, 0.9), { down: -300 });
  await expect(app.part('stock-hero')).not.toBeInViewport();
  await expect(app.part('chart-range')).toHaveText('120 days');
  await expect(app.part('chart-readout')).toHaveCount(0);
});

test('A forming pattern is dashed and labelled, and tapping another signal shows that one with its pane', async ({
  app,
}) => {
  const dashed = app.part('chart-overlay').locator('[stroke-dasharray]');
  await expect(app.part('chart-signal')).toContainText(/Double bottom.*Forming – not confirmed/);
  await expect(dashed).not.toHaveCount(0);
  await expect(app.part('pane-rsi')).toHaveCount(0);

  await app.part('signal-row-rsi_bull_divergence').tap();
  await expect(app.part('chart-signal')).toContainText('RSI bullish divergence');
  await expect(app.part('pane-rsi')).toBeInViewport();
  await expect(dashed).toHaveCount(0);
});

test('Panes that were switched stay so in full screen and after a reload', async ({ app, page }) => {
  const expectPanes = async () => {
    await expect(app.part('pane-macd')).toBeVisible();
    await expect(app.part('pane-volume')).toHaveCount(0);
  };
  await app.role('switch', 'MACD').tap();
  await app.role('switch', 'Volume').tap();
  await app.tap('Full-screen chart');
  await expect(app.part('chart-full-screen')).toBeVisible();
  await expectPanes();
  await app.tap('Leave full screen');
  await expect(app.part('stock-hero')).toBeVisible();
  await page.reload();
  await expectPanes();
});

test('A stock with a single candle and a halted one are drawn in every pane', async ({ app, page }) => {
  for (const study of ['Bollinger', 'RSI', 'MACD']) await app.role('switch', study).tap();
  for (const { code } of [justListed, halted]) {
    await page.goto(`/stock/${code}`);
    await expect(app.part(/^pane-/)).toHaveCount(4);
    await expect(app.part('pane-price')).toContainText(/High [\d,]+/);
  }
  await expect(app.part('stock-hero')).toContainText('Not traded');
});
