import fc from 'fast-check';
import { expect, test } from 'vitest';

import { indexContent } from '@/domain/snapshot';
import { arbitrarySnapshot, SOME_TYPES } from '@/test/support/arbitrarySnapshot';

import {
  CAP_BANDS,
  DEFAULT_QUERY,
  EXCLUSIONS,
  isSameScreen,
  matchedSignals,
  newToday,
  restrictionsOf,
  SEARCH_SORTS,
  searchStocks,
  waysOut,
} from './index';

const mostly = (usual, others) => fc.oneof({ weight: 2, arbitrary: fc.constant(usual) }, others);

const arbitraryQuery = fc.record({
  conditions: fc.shuffledSubarray(SOME_TYPES, { maxLength: 3 }),
  direction: fc.constantFrom('both', 'bull', 'bear'),
  status: fc.constantFrom('both', 'completed', 'forming'),
  markets: mostly(['KOSPI', 'KOSDAQ'], fc.subarray(['KOSPI', 'KOSDAQ'])),
  capBand: fc.constantFrom(...CAP_BANDS),
  windowDays: fc.constantFrom(1, 3, 5, 10),
  sort: fc.constantFrom(...SEARCH_SORTS),
  exclude: mostly([], fc.subarray([...EXCLUSIONS])),
  minTradedValue: mostly(0, fc.constant(1e9)),
  minQuality: mostly(0, fc.constant(60)),
  sectorId: mostly(null, fc.constant('metals')),
  groupId: mostly(null, fc.constantFrom('low codes', 'low codes', 'deleted')),
});

const groupsOf = ({ stocks }) =>
  new Map([['low codes', new Set(stocks.map(({ code }) => code).filter((code) => code < '02'))]]);

// The rules as they are worded, on plain documents.

function accepted(snapshot, query, code, type) {
  return snapshot.signals.filter(
    (signal) =>
      signal.code === code &&
      signal.type === type &&
      snapshot.tradingDates.slice(-query.windowDays).includes(signal.occurredOn) &&
      ['both', signal.direction].includes(query.direction) &&
      (signal.category !== 'pattern' || ['both', signal.status].includes(query.status)) &&
      (signal.category !== 'pattern' || signal.quality >= query.minQuality) &&
      !(query.exclude.includes('failed') && signal.failedOn),
  );
}

const allAccepted = (snapshot, query, { code }) =>
  query.conditions.flatMap((type) => accepted(snapshot, query, code, type));

const newsDay = (signal) =>
  signal.category === 'pattern' && signal.status === 'completed' ? signal.occurredOn : signal.since;

function plainMatches(snapshot, query) {
  return snapshot.stocks.filter(({ code, name, market, marketCap: cap, tradedValue, sectorId, traded }) => {
    const inBand = { all: true, large: cap >= 2e12, mid: cap >= 3e11 && cap < 2e12, small: cap < 3e11 };
    const is = { preferred: code[5] !== '0', spac: name.includes('호'), untraded: !traded };
    return (
      query.markets.includes(market) &&
      inBand[query.capBand] &&
      !query.exclude.some((kind) => is[kind]) &&
      tradedValue >= query.minTradedValue &&
      [null, sectorId].includes(query.sectorId) &&
      (query.groupId === null || (query.groupId === 'low codes' && code < '02')) &&
      query.conditions.every((type) => accepted(snapshot, query, code, type).length > 0)
    );
  });
}

function forAnySearch(check) {
  let withResults = 0;
  const queries = fc.array(arbitraryQuery, { minLength: 20, maxLength: 20 });
  fc.assert(
    fc.property(arbitrarySnapshot, queries, (snapshot, each) => {
      const index = indexContent(snapshot);
      for (const query of each) {
        const results = searchStocks(index, query, groupsOf(snapshot));
        if (query.conditions.length > 0 && results.length > 0) withResults++;
        check({ snapshot, query, index, results });
      }
    }),
  );
  expect(withResults).toBeGreaterThan(200);
}

test('the matcher and every sort equal a plain reading of the rules', () => {
  forAnySearch(({ snapshot, query, index, results }) => {
    const figure = {
      cap: (stock) => stock.marketCap,
      chg: (stock) => stock.changePct,
      value: (stock) => stock.tradedValue,
      quality: (stock) => Math.max(0, ...matchedSignals(index, query, stock.code).map((s) => s.quality ?? 0)),
      recent: (stock) =>
        Math.max(0, ...allAccepted(snapshot, query, stock).map((s) => Date.parse(newsDay(s)))),
    }[query.sort.split('_')[0]];
    const sign = query.sort.endsWith('_asc') ? 1 : -1;
    const expected = plainMatches(snapshot, query).sort(
      (a, b) => sign * (figure(a) - figure(b)) || (a.code < b.code ? -1 : 1),
    );
    expect(results).toEqual(expected);
  });
});

test("a result carries each condition's newest accepted signal", () => {
  forAnySearch(({ snapshot, query, index, results }) => {
    for (const { code } of results) {
      const shown = matchedSignals(index, query, code);
      expect(shown.map((signal) => signal.type)).toEqual(query.conditions);
      for (const signal of shown) {
        const candidates = accepted(snapshot, query, code, signal.type);
        expect(candidates.find(({ id }) => id === signal.id)).toMatchObject(signal);
        expect(candidates.filter(({ occurredOn }) => occurredOn > signal.occurredOn)).toEqual([]);
      }
    }
  });
});

test('a result is new when one of its signals appeared or broke out on the latest day', () => {
  forAnySearch(({ snapshot, query, index, results }) => {
    expect(newToday(index, query, results)).toEqual(
      results.filter((stock) =>
        allAccepted(snapshot, query, stock).some((s) => newsDay(s) === snapshot.date),
      ),
    );
  });
});

test('an empty search is offered every single change that fills it, with its true count', () => {
  forAnySearch(({ snapshot, query, index, results }) => {
    if (results.length > 0) return;
    const expected = restrictionsOf(query)
      .map((restriction) => ({
        restriction,
        count: plainMatches(snapshot, { ...query, ...restriction.lift }).length,
      }))
      .filter(({ count }) => count > 0);
    expect(new Set(waysOut(index, query, groupsOf(snapshot)))).toEqual(new Set(expected));
  });
});

test('lifting restrictions one by one ends at every stock', () => {
  forAnySearch(({ snapshot, query }) => {
    const liftAll = (left) => {
      const [first] = restrictionsOf(left);
      return first ? liftAll({ ...left, ...first.lift }) : left;
    };
    expect(plainMatches(snapshot, liftAll(query))).toEqual(snapshot.stocks);
  });
});

test('a screen is the same whatever the order of its conditions or results', () => {
  const screen = { ...DEFAULT_QUERY, conditions: ['hammer', 'vcp'] };
  expect(isSameScreen(screen, { ...screen, conditions: ['vcp', 'hammer'], sort: 'recent' })).toBe(true);
  expect(isSameScreen(screen, { ...screen, minQuality: 60 })).toBe(false);
});
