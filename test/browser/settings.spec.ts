import { version } from '@/package.json';
import { FIRST_DAY } from '@/test/seed';

import { expect, test } from './support';

for (const [adTracking, ad, status] of [
  ['denied', 'non-personalised', 'Not allowed'],
  ['granted', 'personalised', 'Allowed'],
]) {
  test(`With tracking ${adTracking}, the ad under the results is ${ad}`, async ({ app, page }) => {
    await page.addInitScript((script) => Object.assign(globalThis, script), { adTracking });
    await app.firstLaunch('/results');
    await expect(app.part('ad-slot')).toContainText(`Placeholder ad · ${ad}`);
    await expect(app.part('ad-slot')).toBeInViewport({ ratio: 1 });
    await app.back();
    await app.tap('Settings');
    await expect(app.text(status)).toBeVisible();
  });
}

test('An ad that fails to load gives its space to the list', async ({ app, page }) => {
  await page.addInitScript(() => Object.assign(globalThis, { adLoadFails: true }));
  await app.install();
  await app.search();
  await expect(app.rows().first()).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  const { y, height } = await app.part('results').boundingBox();
  expect(y + height).toBeCloseTo(page.viewportSize().height, 0);
});

test('Settings give the data date, the disclaimer and the version', async ({ app }) => {
  await app.firstLaunch('/settings');
  await expect(app.text(`${FIRST_DAY} close`)).toBeVisible();
  await expect(app.text(/^It is not investment advice/)).toHaveCount(1);
  await expect(app.text(version)).toBeVisible();
});

test('Without any data, Settings say why a check brings none', async ({ app, network }) => {
  network.goOffline();
  await app.firstLaunch('/settings');
  await expect(app.text('Could not load market data')).toBeVisible();
  network.restore();
  await app.tap('Check for newer data');
  await expect(app.text(`${FIRST_DAY} close`)).toBeVisible();
  await expect(app.text('Could not load market data')).toHaveCount(0);
});

test('The text size and the language change at once and outlast a relaunch', async ({ app, page }) => {
  const sizeOf = (title) =>
    app.role('heading', title).evaluate((heading) => parseFloat(getComputedStyle(heading).fontSize));
  await app.firstLaunch('/settings');
  const standard = await sizeOf('Settings');
  await app.choose('Text size', 'Small');
  await expect.poll(() => sizeOf('Settings')).toBeLessThan(standard);
  await app.choose('Text size', 'Large');
  await app.choose('Language', '한국어');
  expect(await sizeOf('설정')).toBeGreaterThan(standard);

  await page.reload();
  expect(await sizeOf('설정')).toBeGreaterThan(standard);
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test.describe('On a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the app opens in Korean', async ({ app, page }) => {
    await page.goto('/');
    await app.tap('확인');
    await expect(app.role('heading', '넥라인')).toBeVisible();
    await expect(app.role('tab')).toHaveText([/[가-힣]+$/, /[가-힣]+$/, /[가-힣]+$/]);
  });
});
