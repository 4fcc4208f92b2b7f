import { sampleMarket } from '@/dev/sample';
import { dayOfRows, rowsOf } from '@/server/checks/rows';
import { marketOf } from '@/test/support/syntheticMarket';

import { SCRIPTED, scriptedRows } from './scripted';

/** A Thursday and a Friday. The Monday after them is a holiday. */
export const FIRST_DAY = '2026-05-21';
export const NEXT_DAY = '2026-05-22';

/** The trading-day evenings on which each of those closes is the latest. */
export const FIRST_EVENING = '2026-05-22T20:00:00+09:00';
export const NEXT_EVENING = '2026-05-26T20:00:00+09:00';

/** A full chart on both days. */
const DAY_COUNT = 252;
/** Enough for a preferred share, a SPAC, a recent listing, a split and a halt. */
const SAMPLE_STOCKS = 20;
const SCRIPTED_SECTOR = '전기·전자';

/** The scripted stocks among a small sample market, up to `lastDay`. */
export function seedMarket(lastDay = FIRST_DAY) {
  const sample = sampleMarket({ stocks: SAMPLE_STOCKS, days: DAY_COUNT, lastDay: NEXT_DAY });
  const stocks = Object.values(SCRIPTED);
  const rows = stocks.map((stock, at) => [
    stock.code,
    scriptedRows(stock, DAY_COUNT - 2, (90 - 10 * at) * 1e6),
  ]);
  const scripted = marketOf(Object.fromEntries(rows)).days.map((day) => ({
    ...day,
    names: day.codes.map((code) => stocks.find((stock) => stock.code === code).name),
  }));
  const isPast = ({ date }) => date <= lastDay;
  return {
    days: sample.days
      .map((day, at) => dayOfRows(day.date, [day, scripted[at]].flatMap(rowsOf)))
      .filter(isPast),
    sectorOf: new Map([...sample.sectorOf, ...stocks.map(({ code }) => [code, SCRIPTED_SECTOR])]),
    indices: sample.indices.map(({ market, points }) => ({ market, points: points.filter(isPast) })),
  };
}
