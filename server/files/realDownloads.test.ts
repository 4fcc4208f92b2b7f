import { expect, test } from 'vitest';

import { marketsOf } from '@/server/checks';
import { refusalOf } from '@/test/support/exchangeFiles';
import { outcomesOf, planOfPaths } from '@/test/support/importPlans';
import { describeOnRealData, realData } from '@/test/support/realData';

import { readHistory } from './readHistory';

const now = Date.parse('2027-01-01');
const plan = (names, setting) =>
  planOfPaths(
    [names].flat().map((name) => realData('as-downloaded', name)),
    { now, ...setting },
  );
const reference = (name) => planOfPaths([realData('market', name)], { now });
const dayOn = async (date) => (await reference(`daily/${date.slice(0, 4)}/${date}.csv.gz`)).days[0].day;
const march20 = (time) => `financedatareader/2026-03-20_at-${time}.csv`;

describeOnRealData('files as they were downloaded', () => {
  test('all 584 days pass every check without a warning', async () => {
    const { days, sectorOf, indices } = await readHistory([realData('market')], {
      onWarning: expect.unreachable,
    });
    expect([days.length, days[0].date, days.at(-1).date]).toEqual([584, '2024-01-02', '2026-05-28']);
    expect(days.reduce((rows, { codes }) => rows + codes.length, 0)).toBe(1_597_112);
    expect(days.at(-1).codes).toHaveLength(2770);
    expect(days.at(-1).codes).toContain('0126Z0');
    expect([sectorOf.size, indices.map(({ market }) => market)]).toEqual([2761, ['KOSPI', 'KOSDAQ']]);
  });

  test.each([
    ['portal/krx_market_cap_20250627.csv', '20250627'],
    ['data-go-kr/stock_20260527.json', '20260527'],
    ['data-go-kr/stock_20260528.json', '20260528'],
    [['open-api/stk_bydd_trd_20240105.json', 'open-api/ksq_bydd_trd_20240105.json'], '20240105'],
  ])('%s equals the day %s', async (names, date) => {
    expect(outcomesOf(await plan(names))).toEqual([['added', await dayOn(date)]]);
  });

  test('a workbook without a market column is half a day of KOSPI, by flag or by known codes', async () => {
    const workbook = 'portal/20210915.xlsx';
    expect(await refusalOf(plan(workbook))).toMatch(/no market column.*--market/);
    expect(await refusalOf(plan([workbook, 'portal/업종분류현황_250809.csv']))).toMatch(
      /half a day: the KOSDAQ market is missing/,
    );
    const [{ day }] = (await plan(workbook, { market: 'KOSPI' })).days;
    expect([day.date, day.codes.length, marketsOf(day)]).toEqual(['2021-09-15', 937, ['KOSPI']]);
  });

  test("the portal's JSON, which lists only KOSPI, is dated by its name and read with its commas", async () => {
    const reply = 'portal/MDCSTAT01501_20210122.json';
    expect(await refusalOf(plan(reply))).toMatch(/2021-01-22 .* the KOSDAQ market is missing/);
    const [{ day }] = (await plan(reply, { market: 'KOSPI' })).days;
    expect([day.date, day.codes.length]).toEqual(['2021-01-22', 917]);
    expect(day.marketCap).toEqual(day.close.map((close, at) => close * day.listedShares[at]));
  });

  test.each([
    ['financedatareader/ks11_2026.csv', ['KOSPI']],
    ['open-api/kospi_dd_trd_20240105.json', ['KOSPI']],
    ['open-api/kosdaq_dd_trd_20240105.json', ['KOSDAQ']],
    ['data-go-kr/index_20260528.json', ['KOSPI', 'KOSDAQ']],
  ])('%s agrees with the history of %s', async (name, markets) => {
    const histories = await Promise.all(markets.map((market) => reference(`${market.toLowerCase()}.csv`)));
    const indices = histories.map((history) => history.indices[0].series);
    expect((await plan(name, { indices })).indices).toEqual(
      indices.map((series) => ({ series, added: 0, replaced: 0 })),
    );
  });

  test("the portal's index workbook is KOSPI's history", async () => {
    const [{ series, added }] = (await plan('portal/kospi.xlsx')).indices;
    expect([series.market, added, series.points.at(-1).date]).toEqual(['KOSPI', 414, '2021-08-31']);
  });

  test('the re-saved sector report equals the clean one', async () => {
    expect((await plan('portal/업종분류현황_250809.csv')).sectors).toEqual(
      (await reference('sectors.csv')).sectors,
    );
  });

  test("a Saturday's file is refused, and is Friday with --date", async () => {
    const saturday = 'financedatareader/2026-03-21_saturday.csv';
    expect(await refusalOf(plan(saturday))).toMatch(/is a Saturday/);
    expect(outcomesOf(await plan(saturday, { date: '2026-03-20' }))).toEqual([
      ['added', await dayOn('20260320')],
    ]);
  });

  test('a file from before dawn repeats the stored day before', async () => {
    const days = [await dayOn('20260319')];
    expect(await refusalOf(plan(march20('0120-previous-day'), { days }))).toMatch(
      /is a repeat of 2026-03-19 \(stored\)/,
    );
  });

  test.each(['1408-intraday', '1756'])(
    'the file of %s is taken, and replaced by the final one',
    async (time) => {
      const [before, final] = await Promise.all(['20260319', '20260320'].map(dayOn));
      const [{ day }] = (await plan(march20(time), { days: [before] })).days;
      const replacing = (replace) =>
        plan('financedatareader/2026-03-21_saturday.csv', { days: [before, day], date: day.date, replace });
      expect(await refusalOf(replacing(false))).toMatch(/--replace/);
      expect(outcomesOf(await replacing(true))).toEqual([['replaced', final]]);
    },
  );

  test('the next day does not chain to the intraday file, and both are named', async () => {
    const days = (await plan(march20('1408-intraday'))).days.map(({ day }) => day);
    const next = planOfPaths([realData('market/daily/2026/20260323.csv.gz')], { days, now });
    expect(await refusalOf(next)).toMatch(/2026-03-23 .* does not chain to 2026-03-20 \(stored\)/);
  });

  test.each([
    [march20('0915-dashes'), /holds no prices/],
    ['portal/MDCSTAT01501_20210123_saturday.json', /holds no prices/],
    ['financedatareader/ks11_2026-03-22_sunday-empty.csv', /holds no prices/],
    ['portal/data_0737_20250613.xlsx', /Missing columns: .*종가.*download 전종목 시세/],
    ['portal/삼성전자주가.csv', /Missing columns: .*종목코드.*download 전종목 시세/],
  ])('%s is refused', async (name, cause) => {
    expect(await refusalOf(plan(name, { market: 'KOSPI' }))).toMatch(cause);
  });
});
