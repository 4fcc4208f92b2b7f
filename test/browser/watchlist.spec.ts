import { FIRST_DAY, NEXT_DAY, NEXT_EVENING, SCRIPTED } from '@/test/seed';

import { expect, expectRows, pointIn, test } from './support';

const { completed: first, completesNext: second, keepsForming: third, delistedNext } = SCRIPTED;

async function watch(app, stocks) {
  await app.install();
  await app.openTab('Watchlist');
  await app.createGroup('Chips', stocks);
}

async function holdRow(app, touch, stock) {
  await touch.longPress(await pointIn(app.row(stock), 0.3, 0.2));
  await app.untilSheetOpens();
}

async function expectAfterRelaunch(app, stocks) {
  await app.relaunch();
  await app.openTab('Watchlist');
  await expectRows(app.part('watched-stocks'), stocks);
}

test('A long press removes a stock, or moves it to another group', async ({ app, touch }) => {
  await watch(app, [first, second, third]);
  await app.createGroup('Later');
  await app.openTab('Chips');

  await holdRow(app, touch, first);
  await app.tap('Remove from group');
  await app.untilSheetCloses();
  await expectRows(app.part('watched-stocks'), [second, third]);

  await holdRow(app, touch, second);
  await app.tap('Later');
  await app.untilSheetCloses();
  await expectAfterRelaunch(app, [third]);
  await app.openTab('Later');
  await expectRows(app.part('watched-stocks'), [second]);
});

test('Stocks are reordered by holding and dragging, or by buttons', async ({ app, touch }) => {
  await watch(app, [first, second, third]);
  const from = await pointIn(app.row(first), 0.3, 0.2);
  await touch.holdAndDrag(from, { down: 1.1 * (await app.row(second).boundingBox()).height });
  await expectRows(app.part('watched-stocks'), [second, first, third]);
  await expect(app.role('dialog')).toHaveCount(0);

  await app.openSheet(`Edit ${second.name}`);
  await app.tap('Bottom');
  await app.closeSheet();
  await expectAfterRelaunch(app, [first, third, second]);
});

test('A renamed group keeps its stocks, and is deleted with them only after a confirmation', async ({
  app,
}) => {
  await watch(app, [first]);
  await app.createGroup('Spare', [first, second]);
  await app.openSheet('Edit group');
  await app.submitName(' CHIPS ', 'Rename');
  await expect(app.role('alert')).toHaveText('That name already exists.');
  await app.submitName('반도체', 'Rename');
  await app.untilSheetCloses();
  await expect(app.role('tab', '반도체')).toHaveAttribute('aria-selected', 'true');

  await app.openSheet('Edit group');
  await app.tap('Delete group');
  await expect(app.role('dialog', 'Delete “반도체”?')).toContainText('2 stocks');
  await app.tap('Cancel');
  await expectRows(app.part('watched-stocks'), [first, second]);
  await app.tap('Delete group');
  await app.tap('Delete');
  await app.untilSheetCloses();
  await expect(app.role('tab', '반도체')).toHaveCount(0);
  await expectAfterRelaunch(app, [first]);
  expect((await app.stored('watchlist')).state.items).toHaveLength(1);
});

test('A delisted stock keeps its name, shows No data and can be removed', async ({
  app,
  operator,
  touch,
}) => {
  await operator.publishDay(FIRST_DAY);
  await watch(app, [delistedNext, first]);
  await expect(app.row(delistedNext)).toContainText('9,000');

  await operator.publishDay(NEXT_DAY);
  await app.relaunch(NEXT_EVENING);
  await app.tap('Refresh');
  await app.openTab('Watchlist');
  await expect(app.row(delistedNext)).toContainText(new RegExp(`${delistedNext.name}.*No data`));
  await holdRow(app, touch, delistedNext);
  await app.tap('Remove from group');
  await expectRows(app.part('watched-stocks'), [first]);
});

test('On a full disk the cached market gives way, and no watched stock is lost', async ({
  app,
  page,
  network,
}) => {
  await watch(app, [first]);
  await page.evaluate(() => {
    let filler = '';
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(step));
        filler += 'x'.repeat(step);
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await app.addStocks([second]);
  await expect.poll(() => app.stored('cache.snapshot.manifest')).toBeNull();
  await expectAfterRelaunch(app, [first, second]);
  await expect(app.banner(FIRST_DAY)).toBeVisible();

  network.goOffline();
  await expectAfterRelaunch(app, [first, second]);
  await expect(app.row(second)).toContainText(second.name);
});
