import { expect, pointIn, test } from './support';

const FRAME_MS = 16;

test('A tap reaches the header button that a toast is sliding over', async ({ app, page }) => {
  await app.install();
  await app.tap('Settings');
  const { x, y } = await pointIn(app.button('Back'));
  const toast = app.role('status').filter({ hasText: 'You have the latest data' });

  // The page's clock moves a frame at a time, and stands still once the toast covers the button.
  await app.stopClock();
  await app.tap('Check for newer data');
  const coversAfterFrame = async () => {
    await page.clock.runFor(FRAME_MS);
    const box = (await toast.isVisible()) && (await toast.boundingBox());
    return box && box.x < x && box.y < y && y < box.y + box.height;
  };
  await expect.poll(coversAfterFrame, { intervals: [50] }).toBe(true);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await expect(app.button(/^Search · /)).toBeVisible();
});
