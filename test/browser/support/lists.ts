import { expect } from '@playwright/test';

import { codesOf } from './published';

/** Every row of a virtual list, in the order in which they are seen. It ends at the top. */
function readRows(list) {
  return list.evaluate(async (scroller) => {
    const rows = new Map();
    const scrollTo = (top) => {
      scroller.scrollTop = top;
      return new Promise((done) => requestAnimationFrame(() => setTimeout(done, 100)));
    };
    for (let top = 0; top < scroller.scrollHeight; top += scroller.clientHeight) {
      await scrollTo(top);
      for (const row of scroller.querySelectorAll('[data-testid="stock-row"]')) {
        if (!row.checkVisibility({ opacityProperty: true })) continue;
        const texts = (testId) =>
          [...row.querySelectorAll(`[data-testid="${testId}"]`)].map((part) => part.textContent);
        const [code] = texts('listing')[0].split(' ');
        rows.set(code, {
          code,
          top: scroller.scrollTop + row.getBoundingClientRect().top,
          height: row.getBoundingClientRect().height,
          text: row.innerText,
          changePct: parseFloat(texts('change')[0]),
          badges: texts('signal-badge'),
        });
      }
    }
    await scrollTo(0);
    return [...rows.values()].sort((a, b) => a.top - b.top);
  });
}

/** Waits for a list to hold exactly these stocks in this order, and gives its rows. */
export async function expectRows(list, stocks) {
  expect(stocks.length).toBeGreaterThan(0);
  let rows;
  await expect.poll(async () => codesOf((rows = await readRows(list)))).toEqual(codesOf(stocks));
  return rows;
}
