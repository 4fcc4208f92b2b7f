import { MARKETS, type Stock } from '@/domain/market';
import { isSignalKey, signalId, type Signal, type SignalKey } from '@/domain/signals';
import { compareText, groupBy } from '@/utils/collections';

import { rowSetOf, type RowSet } from './rowSet';
import {
  groupSignals,
  toSearchPack,
  type SearchContent,
  type SearchPack,
  type SignalGroup,
} from './searchPack';

/** A signal as the search pack knows it, without its drawing. */
export type SignalSummary = Pick<
  Signal,
  'id' | 'code' | 'type' | 'direction' | 'status' | 'occurredOn' | 'since' | 'quality' | 'failedOn'
>;

export interface IndexedGroup extends SignalGroup {
  type: SignalKey;
  /** Its place among the pack's groups, which the thumbnail pack shares. */
  position: number;
  stockSet: RowSet;
}

/** The search pack, opened. Signals stay in columns until one is asked for. */
export interface SearchIndex {
  date: string;
  /** Trading days, newest first. */
  dates: string[];
  /** Ordered by code. */
  stocks: Stock[];
  stockPosition: Map<string, number>;
  /** Newest first within a type. */
  groupsOf: Map<SignalKey, IndexedGroup[]>;
}

export function openSearchPack({ dates, sectorIds, stocks: columns, groups }: SearchPack): SearchIndex {
  const [date] = dates;
  const stockPosition = new Map<string, number>();
  const stocks = columns.code.map((code, row): Stock => {
    stockPosition.set(code, row);
    return {
      code,
      name: columns.name[row],
      market: MARKETS[columns.market[row]],
      sectorId: sectorIds[columns.sector[row]],
      close: columns.close[row],
      changePct: columns.changePct[row],
      marketCap: columns.marketCap[row],
      tradedValue: columns.tradedValue[row],
      traded: columns.traded[row] === 1,
      snapshotDate: date,
    };
  });
  // A later server may publish types that this app has no words for.
  const known = groups
    .map((group, position) => ({ ...group, position, stockSet: rowSetOf(group.stock) }))
    .filter((group): group is IndexedGroup => isSignalKey(group.type));
  return { date, dates, stocks, stockPosition, groupsOf: groupBy(known, (group) => group.type) };
}

/** The index that a phone would hold for this scan. */
export function indexContent(content: SearchContent): SearchIndex {
  return openSearchPack(toSearchPack(content, groupSignals(content.signals)));
}

export function findStock(index: SearchIndex, code: string): Stock | undefined {
  return index.stocks[index.stockPosition.get(code) ?? -1];
}

/** The rows of a group that belong to one stock. */
export function rowsOfStock(index: SearchIndex, group: IndexedGroup, code: string): number[] {
  const stock = index.stockPosition.get(code) ?? -1;
  const rows: number[] = [];
  for (let row = group.stock.indexOf(stock); group.stock[row] === stock; row++) rows.push(row);
  return rows;
}

function summariseSignal(index: SearchIndex, group: IndexedGroup, row: number): SignalSummary {
  const { code } = index.stocks[group.stock[row]];
  const since = index.dates[group.sinceAge[row]];
  return {
    id: signalId(code, group.type, since),
    code,
    type: group.type,
    direction: group.direction,
    status: group.state === 'forming' ? 'forming' : 'completed',
    occurredOn: index.dates[group.age],
    since,
    ...(group.quality && { quality: group.quality[row] }),
    ...(group.failedAge && { failedOn: index.dates[group.failedAge[row]] }),
  };
}

/** A stock's signals within `groups` (all of them by default), newest first and then in catalogue order. */
export function signalsOfStock(
  index: SearchIndex,
  code: string,
  groups: IndexedGroup[] = [...index.groupsOf.values()].flat(),
): SignalSummary[] {
  return groups
    .flatMap((group) => rowsOfStock(index, group, code).map((row) => summariseSignal(index, group, row)))
    .sort((a, b) => compareText(b.occurredOn, a.occurredOn));
}
