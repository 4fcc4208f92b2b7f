import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, test } from 'vitest';

import { readHistory } from '@/server/files';
import { describeOnRealData, realData } from '@/test/support/realData';

import { lastDateOf, morningAfter, slice, withRows } from './support/market';
import { openProject } from './support/project';
import { dataOf, expectPublished, latestHeader, packsOf } from './support/published';

const CONSOLIDATED = '011930';
/** Also a preferred share, a code with a letter, a stock that never trades, and one whose 대비 misses its consolidation. */
const CHOSEN = [CONSOLIDATED, '005930', '086520', '263750', '005935', '0126Z0', '005030', '052670'];
const isChosen = ({ code }) => CHOSEN.includes(code);

function readUntil(lastFile, dayCount) {
  const days = readdirSync(realData('market/daily'), { recursive: true })
    .filter((file) => file.endsWith('.gz') && basename(file) <= lastFile)
    .sort()
    .slice(-dayCount);
  const files = [...days.map((file) => `daily/${file}`), 'sectors.csv', 'kospi.csv', 'kosdaq.csv'];
  return readHistory(files.map((file) => realData('market', file)));
}

describeOnRealData('publishing real days', () => {
  test('ten nights across a consolidation end as one import of them all does', async () => {
    const whole = await readUntil('20260521.csv.gz', 270);
    const market = { ...whole, days: whole.days.map((day) => withRows(day, isChosen)) };
    const now = morningAfter(lastDateOf(market));
    const [nightly, atOnce] = [await openProject({ now }), await openProject({ now })];
    const earlyClose = async () =>
      (await nightly.firestore.doc(`candles/${CONSOLIDATED}/days/2026-01-05`).get()).get('close');

    await nightly.importAndPublish(slice(market, 0, -10));
    const unadjusted = await earlyClose();
    for (const day of market.days.slice(-10)) await nightly.importAndPublish({ ...market, days: [day] });
    await atOnce.importAndPublish(market);

    expect(await earlyClose()).toBe(unadjusted * 10);
    expect(await latestHeader(nightly)).toMatchObject({ date: '2026-05-21', version: 11 });
    expect(await packsOf(nightly, await latestHeader(nightly))).toEqual(
      await packsOf(atOnce, await latestHeader(atOnce)),
    );
    expect(await dataOf(nightly, 'days')).toEqual(await dataOf(atOnce, 'days'));
    await expectPublished(nightly, market);
  });
});
