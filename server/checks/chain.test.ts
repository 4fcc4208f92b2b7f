import { describe, expect, test } from 'vitest';

import {
  csvOf,
  gridOf,
  recordsOf,
  refusalOf,
  stocksOf,
  WEEK,
  workbookOf,
} from '@/test/support/exchangeFiles';
import { filesOf, outcomesOf, planOf } from '@/test/support/importPlans';

const [monday, tuesday, wednesday, thursday, friday] = WEEK;
const on = ({ date }, day) => ({ ...day, date });

/** The day as it stood at the opening bell. */
function intraday(day) {
  const close = day.close.map((final, at) => day.open[at] || final);
  const change = day.change.map((final, at) => final + close[at] - day.close[at]);
  return { ...day, close, change, marketCap: close.map((price, at) => price * day.listedShares[at]) };
}

test('a skipped day is named, with the days on either side', async () => {
  expect(await refusalOf(planOf(filesOf(monday, wednesday)))).toMatch(
    /2026-03-18 \(.*18\.csv\) does not chain to 2026-03-16 \(.*16\.csv\).*starting with 2026-03-17/,
  );
});

test('a holiday that repeats the day before it adds no bar', async () => {
  const plan = planOf(filesOf(on(tuesday, monday)), { days: [monday], replace: true });
  expect(await refusalOf(plan)).toMatch(/2026-03-17 .* is a repeat of 2026-03-16 \(stored\)/);
});

test('a day before or between stored days must chain both ways', async () => {
  expect(outcomesOf(await planOf(filesOf(monday), { days: [tuesday, wednesday] }))).toEqual([
    ['added', monday],
  ]);
  expect(await refusalOf(planOf(filesOf(monday), { days: [thursday, friday] }))).toMatch(
    /2026-03-19 \(stored\) does not chain to 2026-03-16/,
  );
  expect(await refusalOf(planOf(filesOf(intraday(wednesday)), { days: WEEK, replace: true }))).toMatch(
    /2026-03-19 \(stored\) does not chain to 2026-03-18/,
  );
});

test('a stored day that was not final is a suspect, and is replaced along with the next', async () => {
  const days = [monday, intraday(tuesday)];
  expect(await refusalOf(planOf(filesOf(wednesday), { days }))).toMatch(
    /2026-03-18 .* 2026-03-17 \(stored\).*If the stored 2026-03-17 is the wrong one.*--replace/,
  );
  const plan = await planOf(filesOf(tuesday, wednesday), { days, replace: true });
  expect(outcomesOf(plan)).toEqual([
    ['replaced', tuesday],
    ['added', wednesday],
  ]);
});

test('a day that lacks over 5% of its neighbour is cut short, whichever comes first', async () => {
  const less = (day, count) => stocksOf(day, (at) => at >= count);
  expect((await planOf(filesOf(less(tuesday, 3)), { days: [monday] })).days).toHaveLength(1);
  expect(await refusalOf(planOf(filesOf(less(tuesday, 4)), { days: [monday] }))).toMatch(
    /17\.csv\) is cut short: it lacks 4 of the 60/,
  );
  expect(await refusalOf(planOf(filesOf(tuesday), { days: [less(monday, 4)] }))).toMatch(
    /2026-03-16 \(stored\) is cut short.*--replace/,
  );
});

test('a code that a workbook turned into a number is caught by its neighbour', async () => {
  const coded = (day, code) => recordsOf(day).with(0, { ...recordsOf(day)[0], 종목코드: code });
  const files = {
    '20260316.csv': csvOf(coded(monday, '0010E0')),
    '20260317.xlsx': workbookOf({ Sheet1: gridOf(coded(tuesday, 10)) }),
  };
  expect(await refusalOf(planOf(files))).toMatch(/xlsx\) has .* as 000010, but .* as 0010E0/);

  const [{ day }] = (await planOf({ '20260317.xlsx': files['20260317.xlsx'] })).days;
  expect(await refusalOf(planOf({ '20260316.csv': files['20260316.csv'] }, { days: [day] }))).toMatch(
    /\(stored\) has .* as 000010.*--replace/,
  );
});

describe('a file downloaded a day late', () => {
  const late = { 'data_0737_20260318.csv': csvOf(recordsOf(tuesday)) };

  test('is refused although it chains, until --date says which day it holds', async () => {
    expect(await refusalOf(planOf(late, { days: [monday] }))).toMatch(
      /looks misdated.*expects 2026-03-17.*--date/,
    );
    expect(outcomesOf(await planOf(late, { days: [monday], date: '2026-03-17' }))).toEqual([
      ['added', tuesday],
    ]);
  });

  test('is refused on a closure, and gets a warning when nothing can confirm its date', async () => {
    expect(await refusalOf(planOf(late, { closures: ['2026-03-18'] }))).toMatch(/market closed on that day/);
    expect((await planOf(late)).warnings).toEqual([expect.stringContaining('the day it was downloaded')]);
  });

  test('and stored under a closure is moved by --replace', async () => {
    const setting = {
      days: [monday, on(wednesday, tuesday), on(thursday, wednesday)],
      closures: [wednesday.date],
    };
    expect(await refusalOf(planOf(filesOf(tuesday), setting))).toMatch(/is a repeat/);
    const plan = await planOf(filesOf(tuesday), { ...setting, replace: true });
    expect([outcomesOf(plan), plan.removedDates]).toEqual([[['added', tuesday]], [wednesday.date]]);
  });
});

test('a closure that the calendar lacks does not stop a file that states its date', async () => {
  const dated = csvOf(recordsOf(tuesday).map((record) => ({ ...record, 일자: wednesday.date })));
  const plan = await planOf({ 'prices.csv': dated }, { days: [monday] });
  expect([outcomesOf(plan), plan.warnings]).toEqual([[['added', on(wednesday, tuesday)]], []]);
});
