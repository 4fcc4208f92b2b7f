import type { Stock } from '@/domain/market';
import { hasStatus, type SignalKey } from '@/domain/signals';
import {
  itemsInEvery,
  rowSetOf,
  rowsOfStock,
  signalsOfStock,
  type IndexedGroup,
  type SearchIndex,
  type SignalSummary,
} from '@/domain/snapshot';
import { memoize } from '@/utils/memoize';

import type { SearchQuery } from './query';
import { withinScope, type GroupCodes } from './scope';

/** The group less its rows under the quality floor. */
function atQuality(group: IndexedGroup, floor: number): IndexedGroup {
  const { quality } = group;
  if (!quality || floor === 0) return group;
  const keep = (column: number[]): number[] => column.filter((_, row) => quality[row] >= floor);
  const stock = keep(group.stock);
  return {
    ...group,
    stock,
    stockSet: rowSetOf(stock),
    sinceAge: keep(group.sinceAge),
    quality: keep(quality),
    failedAge: group.failedAge && keep(group.failedAge),
  };
}

/** The signals of one type that the query accepts, newest first. */
export function acceptedGroups(index: SearchIndex, query: SearchQuery, type: SignalKey): IndexedGroup[] {
  const { windowDays, direction, minQuality } = query;
  const status = hasStatus(type) ? query.status : 'both';
  const keepFailed = !query.exclude.includes('failed');
  return (index.groupsOf.get(type) ?? [])
    .filter(
      (group) =>
        group.age < windowDays &&
        (direction === 'both' || group.direction === direction) &&
        (status === 'both' || (group.state === 'forming') === (status === 'forming')) &&
        (keepFailed || group.state !== 'failed'),
    )
    .map((group) => atQuality(group, minQuality));
}

/** The stocks in scope that have an accepted signal for every condition, in code order. */
export function matchStocks(index: SearchIndex, query: SearchQuery, groups?: GroupCodes): Stock[] {
  const choices = query.conditions.map((type) =>
    acceptedGroups(index, query, type).map((group) => group.stockSet),
  );
  return withinScope(itemsInEvery(index.stocks, choices), query, groups);
}

/** Every row of a list asks for the same ones. */
const groupsByCondition = memoize((index: SearchIndex) =>
  memoize((query: SearchQuery) => query.conditions.map((type) => acceptedGroups(index, query, type))),
);

/** Why a stock matched: its newest accepted signal for each condition, in the query's order. */
export function matchedSignals(index: SearchIndex, query: SearchQuery, code: string): SignalSummary[] {
  return groupsByCondition(index)(query).flatMap((groups) => {
    const newest = groups.find((group) => rowsOfStock(index, group, code).length > 0);
    return newest ? signalsOfStock(index, code, [newest])[0] : [];
  });
}

/** The matched signal that a result is drawn with: its best chart pattern, or else the first. */
export function leadingSignal(signals: SignalSummary[]): SignalSummary | undefined {
  return [...signals].sort((a, b) => (b.quality ?? -1) - (a.quality ?? -1))[0];
}
