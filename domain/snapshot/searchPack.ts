import * as z from 'zod';

import { MARKETS } from '@/domain/market';
import { DIRECTIONS, SIGNAL_KEYS, stateOf, type Signal } from '@/domain/signals';
import { compareText, groupBy, positionsOf } from '@/utils/collections';

import { haveOneLength, numberColumn, pointInto, textColumn } from './columns';
import type { SnapshotContent } from './content';

/** Signals that agree in all that a search asks about, so a search tests the group and not each signal. */
const groupSchema = z.object({
  type: z.string(),
  direction: z.enum(DIRECTIONS),
  state: z.enum(['completed', 'forming', 'failed']),
  /** Trading days from `occurredOn` to the snapshot's date. */
  age: z.int().nonnegative(),
  /** Positions in the stock columns, ascending. */
  stock: numberColumn,
  sinceAge: numberColumn,
  quality: numberColumn.optional(),
  failedAge: numberColumn.optional(),
});
export type SignalGroup = z.infer<typeof groupSchema>;

export const searchPackSchema = z
  .object({
    /** Trading days, newest first, so that an age is a position here. */
    dates: textColumn,
    sectorIds: textColumn,
    stocks: z
      .object({
        code: textColumn,
        name: textColumn,
        market: numberColumn,
        sector: numberColumn,
        close: numberColumn,
        changePct: numberColumn,
        marketCap: numberColumn,
        tradedValue: numberColumn,
        traded: numberColumn,
      })
      .refine(haveOneLength),
    groups: z.array(groupSchema),
  })
  .refine(
    ({ dates, sectorIds, stocks, groups }) =>
      pointInto(stocks.market, MARKETS) &&
      pointInto(stocks.sector, sectorIds) &&
      groups.every(
        ({ age, stock, sinceAge, quality = stock, failedAge }) =>
          haveOneLength({ stock, sinceAge, quality, failedAge: failedAge ?? stock }) &&
          pointInto(stock, stocks.code) &&
          [[age], sinceAge, failedAge ?? []].every((ages) => pointInto(ages, dates)),
      ),
    'A column points outside its table',
  );
export type SearchPack = z.infer<typeof searchPackSchema>;

/** The signals in pack order: by type, newest first, and by code within a group. */
export function groupSignals(signals: Signal[]): Signal[][] {
  const typeOrder = positionsOf(SIGNAL_KEYS);
  const kind = (signal: Signal): string => signal.direction + stateOf(signal);
  return [...groupBy(signals, (signal) => signal.type + signal.occurredOn + kind(signal)).values()]
    .map((group) => group.sort((a, b) => compareText(a.id, b.id)))
    .sort(
      ([a], [b]) =>
        typeOrder(a.type) - typeOrder(b.type) ||
        compareText(b.occurredOn, a.occurredOn) ||
        compareText(kind(a), kind(b)),
    );
}

export type SearchContent = Pick<SnapshotContent, 'tradingDates' | 'stocks' | 'signals'>;

export function toSearchPack({ tradingDates, stocks }: SearchContent, groups: Signal[][]): SearchPack {
  const newestFirst = [...tradingDates].reverse();
  const ageOf = positionsOf(newestFirst);
  const sectorIds = [...new Set(stocks.map((stock) => stock.sectorId))];
  const sectorAt = positionsOf(sectorIds);
  const stockAt = positionsOf(stocks.map((stock) => stock.code));
  const oldest = groups.flat().reduce((age, signal) => Math.max(age, ageOf(signal.since)), 0);
  return {
    dates: newestFirst.slice(0, oldest + 1),
    sectorIds,
    stocks: {
      code: stocks.map((stock) => stock.code),
      name: stocks.map((stock) => stock.name),
      market: stocks.map((stock) => MARKETS.indexOf(stock.market)),
      sector: stocks.map((stock) => sectorAt(stock.sectorId)),
      close: stocks.map((stock) => stock.close),
      changePct: stocks.map((stock) => stock.changePct),
      marketCap: stocks.map((stock) => stock.marketCap),
      tradedValue: stocks.map((stock) => stock.tradedValue),
      traded: stocks.map((stock) => Number(stock.traded)),
    },
    groups: groups.map((group) => {
      const [first] = group;
      return {
        type: first.type,
        direction: first.direction,
        state: stateOf(first),
        age: ageOf(first.occurredOn),
        stock: group.map((signal) => stockAt(signal.code)),
        sinceAge: group.map((signal) => ageOf(signal.since)),
        ...(first.quality !== undefined && { quality: group.map((signal) => signal.quality!) }),
        ...(first.failedOn && { failedAge: group.map((signal) => ageOf(signal.failedOn!)) }),
      };
    }),
  };
}
