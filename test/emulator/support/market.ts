import { sampleMarket } from '@/dev/sample';
import { addDays } from '@/domain/calendar';
import { dayOfRows, rowsOf } from '@/server/checks/rows';

/** A Friday. Earlier that month the market was closed on the 3rd and the 6th. */
export const LAST_DAY = '2025-06-27';

/** The instant of the nightly run that follows a day. */
export const morningAfter = (date) => Date.parse(`${addDays(date, 1)}T05:00:00+09:00`);

export function smallMarket(options = {}) {
  const market = sampleMarket({ stocks: 12, days: 45, lastDay: LAST_DAY, ...options });
  // An index of so few stocks can leap further than an import allows.
  market.indices.forEach(({ points }, index) =>
    points.forEach((point, at) => (point.close = 2500 - 1700 * index + at)),
  );
  return market;
}

export const lastDateOf = (market) => market.days.at(-1).date;

/** The market with only `days.slice(from, to)`. */
export const slice = (market, from, to) => ({ ...market, days: market.days.slice(from, to) });

export const pricesOnly = (days) => ({ days, sectorOf: new Map(), indices: [] });

export const withRows = (day, keep) => dayOfRows(day.date, rowsOf(day).filter(keep));

/** A copy on which `edit` has been run. */
export function edited(original, edit) {
  const copy = structuredClone(original);
  edit(copy);
  return copy;
}

/** The market with other volumes on one day, which still chains to its neighbours. */
export function withVolumes(market, at, factor) {
  return edited(market, ({ days }) => {
    days.at(at).volume = days.at(at).volume.map((volume) => Math.ceil(volume * factor));
  });
}

/** The market with ten shares of `code` merged into one from `days[from]` on. */
export function withConsolidation(market, code, from) {
  return edited(market, ({ days }) => {
    for (const day of days.slice(from)) {
      const row = day.codes.indexOf(code);
      for (const price of ['open', 'high', 'low', 'close', 'change']) day[price][row] *= 10;
      for (const count of ['volume', 'listedShares']) day[count][row] = Math.ceil(day[count][row] / 10);
      day.marketCap[row] = day.close[row] * day.listedShares[row];
    }
  });
}
