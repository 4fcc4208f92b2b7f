import { describe, expect, test } from 'vitest';

import { csvOf, halfOf, recordsOf, refusalOf, stocksOf, WEEK } from '@/test/support/exchangeFiles';
import { filesOf, outcomesOf, planOf } from '@/test/support/importPlans';

const [monday, tuesday, wednesday, thursday, friday] = WEEK;
const early = (day) => ({ ...day, volume: day.volume.map((shares) => Math.ceil(shares * 0.9)) });

describe('against stored days', () => {
  test('a new day is added, and the same day again changes nothing', async () => {
    const plan = await planOf(filesOf(tuesday, wednesday), { days: [monday, tuesday] });
    expect(outcomesOf(plan)).toEqual([
      ['unchanged', tuesday],
      ['added', wednesday],
    ]);
  });

  test('different content needs --replace', async () => {
    const days = [monday, early(tuesday), wednesday];
    expect(await refusalOf(planOf(filesOf(tuesday), { days }))).toMatch(
      /2026-03-17\.csv\) is already stored.*volume.*--replace/,
    );
    expect(outcomesOf(await planOf(filesOf(tuesday), { days, replace: true }))).toEqual([
      ['replaced', tuesday],
    ]);
  });

  test('two files that differ on a day are both named, even with --replace', async () => {
    const files = { ...filesOf(monday), '2026-03-16 early.csv': csvOf(recordsOf(early(monday))) };
    expect(await refusalOf(planOf(files, { replace: true }))).toMatch(
      /early\.csv, row \d+ and .*16\.csv, row \d+ .*differ: volume/,
    );
  });
});

describe('half a day', () => {
  const [kospi, kosdaq] = [halfOf(tuesday, 'KOSPI'), halfOf(tuesday, 'KOSDAQ')];

  test.each([undefined, 'KOSDAQ'])('is refused with --market %s', async (market) => {
    expect(await refusalOf(planOf(filesOf(kospi), { days: [monday], market }))).toMatch(
      /half a day: the KOSDAQ market is missing/,
    );
  });

  test('is taken when its market is named, and completed by the other half', async () => {
    expect(outcomesOf(await planOf(filesOf(kospi), { days: [monday], market: 'KOSPI' }))).toEqual([
      ['added', kospi],
    ]);
    expect(outcomesOf(await planOf(filesOf(kosdaq), { days: [monday, kospi] }))).toEqual([
      ['completed', tuesday],
    ]);
    expect(outcomesOf(await planOf(filesOf(tuesday), { days: [monday, kospi] }))).toEqual([
      ['completed', tuesday],
    ]);
  });

  test('cannot be followed by a whole day', async () => {
    expect(await refusalOf(planOf(filesOf(wednesday), { days: [monday, kospi] }))).toMatch(
      /Add the KOSDAQ file for 2026-03-17/,
    );
  });

  test('replaces only its own market', async () => {
    const stored = {
      ...tuesday,
      volume: tuesday.volume.map((shares, at) => shares + Number(tuesday.markets[at] === 'KOSPI')),
    };
    expect(outcomesOf(await planOf(filesOf(kosdaq), { days: [stored] }))).toEqual([['unchanged', stored]]);
    expect(outcomesOf(await planOf(filesOf(kospi), { days: [stored], replace: true }))).toEqual([
      ['replaced', tuesday],
    ]);
  });

  test('from another day is caught beside a right one', async () => {
    const files = {
      ...filesOf(kosdaq),
      '2026-03-17 kospi.csv': csvOf(recordsOf(halfOf(wednesday, 'KOSPI'))),
    };
    expect(await refusalOf(planOf(files, { days: [monday] }))).toMatch(/does not chain.* KOSPI stocks/);
  });
});

describe('a file with no market column', () => {
  const unmarked = (day) => ({
    '20260320.csv': csvOf(recordsOf(day).map(({ 시장구분, ...record }) => record)),
  });
  const kospi = halfOf(friday, 'KOSPI');
  const beforeListing = stocksOf(thursday, (at) => thursday.codes[at] !== kospi.codes[0]);

  test('needs --market when no code is known', async () => {
    expect(await refusalOf(planOf(unmarked(kospi)))).toMatch(/no market column.*--market/);
    expect(outcomesOf(await planOf(unmarked(kospi), { market: 'KOSPI' }))).toEqual([['added', kospi]]);
  });

  test('takes one market from known codes, for a new listing too', async () => {
    const files = { ...unmarked(kospi), ...filesOf(halfOf(friday, 'KOSDAQ')) };
    expect(outcomesOf(await planOf(files, { days: [beforeListing] }))).toEqual([['added', friday]]);
  });

  test('takes both markets from known codes, whatever --market says, but guesses none', async () => {
    expect(outcomesOf(await planOf(unmarked(friday), { days: [thursday], market: 'KOSPI' }))).toEqual([
      ['added', friday],
    ]);
    expect(await refusalOf(planOf(unmarked(friday), { days: [beforeListing] }))).toContain(
      `the market of ${kospi.codes[0]} is unknown`,
    );
  });
});

describe('by the clock in Korea', () => {
  test.each([
    ['2026-03-20T15:29+09:00', /is today, and the market does not close until 15:30/],
    ['2026-03-19T23:59+09:00', /is in the future/],
  ])("Friday's prices are refused at %s", async (instant, cause) => {
    expect(await refusalOf(planOf(filesOf(friday), { now: Date.parse(instant) }))).toMatch(cause);
  });

  test("Friday's prices are taken from its close", async () => {
    const plan = await planOf(filesOf(friday), { now: Date.parse('2026-03-20T15:30+09:00') });
    expect(outcomesOf(plan)).toEqual([['added', friday]]);
  });

  test('a file named after a Saturday is right with --date', async () => {
    const files = filesOf({ ...friday, date: '2026-03-21' });
    expect(await refusalOf(planOf(files))).toMatch(/2026-03-21 is a Saturday.*--date/);
    expect(outcomesOf(await planOf(files, { date: '2026-03-20' }))).toEqual([['added', friday]]);
  });
});
