import { describe, expect, test } from 'vitest';

import { hasStatus, signalId, signalSchema } from '@/domain/signals';
import { packChart, readChart } from '@/domain/snapshot';
import { computeIndicators } from '@/engine';
import { Refusal } from '@/server/refusal';
import { barsFromRows, randomWalk, sliceBars, withHalt } from '@/test/support/syntheticBars';
import { marketOf, randomMarket, rawRowsOf, rowsWithSplit } from '@/test/support/syntheticMarket';

import { replayPatterns, scanMarket } from './index';

const closing = (closes, actions) =>
  rawRowsOf(barsFromRows(closes.map((close) => [close, close, close, close])), actions);
const contentOf = (market, options) => scanMarket(market, options).content;

describe('a scan of a long history', () => {
  const market = randomMarket(60, 800);
  const dates = market.days.map(({ date }) => date);
  const { content, chartOf } = scanMarket(market);

  test('reads the last 750 days, and holds the signals of the last 10', () => {
    expect(content.tradingDates).toEqual(dates.slice(-750));
    expect(content.trackRecord).toMatchObject({ from: dates[50], to: dates[799] });
    expect(new Set(content.signals.map(({ occurredOn }) => occurredOn))).toEqual(new Set(dates.slice(-10)));
    expect(content.signals.map((signal) => signalSchema.parse(signal))).toStrictEqual(
      JSON.parse(JSON.stringify(content.signals)),
    );
    expect(new Set(content.signals.map(({ id }) => id)).size).toBe(content.signals.length);
  });

  test('has a thumbnail for each stock and each chart pattern', () => {
    const patterns = content.signals.filter(({ type }) => hasStatus(type)).map(({ id }) => id);
    expect(patterns).not.toEqual([]);
    expect(Object.keys(content.thumbnails).sort()).toEqual([...market.days[0].codes, ...patterns].sort());
    for (const id of patterns) expect(content.thumbnails[id].path).not.toEqual([]);
  });

  test('gives chart documents whose panes show each cross and RSI reading as the scan saw it', () => {
    const checked = new Set();
    for (const { code } of content.stocks) {
      const { warmUp, candles, signals } = readChart(packChart(chartOf(code)));
      expect([warmUp.length, candles.length]).toEqual([250, 250]);
      expect(signals).toEqual(content.signals.filter((signal) => signal.code === code));
      const { rsi, macd, macdSignal } = computeIndicators([...warmUp, ...candles.map(({ close }) => close)]);
      for (const { type, direction, occurredOn, figures } of signals) {
        const bar = warmUp.length + candles.findIndex(({ date }) => date === occurredOn);
        const isAbove = (at) => macd[at] > (type === 'macd_zero_cross' ? 0 : macdSignal[at]);
        if (type.startsWith('macd'))
          expect([bar - 1, bar].map(isAbove)).toEqual([direction === 'bear', direction === 'bull']);
        else if (type.startsWith('rsi_over')) expect(rsi[bar]).toBeCloseTo(figures.rsi, 2);
        else continue;
        checked.add(type);
      }
    }
    expect(checked.size).toBe(5);
  });
});

describe('as of a date', () => {
  const market = randomMarket(10, 120);
  const points = market.days.map(({ date }, day) => ({ date, close: 2500 + day }));
  const indices = [
    { market: 'KOSPI', points },
    { market: 'KOSDAQ', points: points.slice(0, 50) },
  ];

  test('later days make no difference, and each index ends on that date or its own', () => {
    const { content } = scanMarket({ ...market, indices }, { asOf: points[99].date });
    expect(content).toEqual(scanMarket({ ...market, indices, days: market.days.slice(0, 100) }).content);
    expect(content.indices.map((index) => index.points.at(-1))).toEqual([points[99], points[49]]);
  });

  test('a Sunday means the Friday before, and one day is enough', () => {
    expect(contentOf(market, { asOf: '2024-03-10' }).date).toBe('2024-03-08');
    expect(scanMarket(market, { asOf: '2024-01-02' }).content).toMatchObject({
      stocks: { length: 10 },
      signals: [],
    });
  });

  test.each(['2024-01-01', '2025-01-02'])('%s, outside the history, is refused', (asOf) => {
    expect(() => scanMarket(market, { asOf })).toThrow(Refusal);
  });
});

test('the day’s changes are the differences between two evenings', () => {
  const market = randomMarket(60, 130);
  const stateAfter = (days) =>
    new Map(
      [...replayPatterns({ days: market.days.slice(0, days) })].map(({ id, outcome }) => [id, outcome]),
    );
  const kindOf = {
    forming: 'began',
    completed: 'completed',
    failed: 'failed',
    invalidated: 'failed',
    expired: 'expired',
  };
  const kinds = new Set();
  let before = stateAfter(115);
  for (let days = 116; days <= 130; days++) {
    const after = stateAfter(days);
    const differences = [...after].filter(([id, outcome]) => before.get(id) !== outcome);
    const { changes, signals } = contentOf(market, { asOf: market.days[days - 1].date });
    expect(changes.map(({ code, type, since, kind }) => [signalId(code, type, since), kind])).toEqual(
      differences.map(([id, outcome]) => [id, kindOf[outcome]]),
    );
    const forming = signals.filter(({ status }) => status === 'forming').map(({ id }) => id);
    expect(forming).toEqual([...after.keys()].filter((id) => after.get(id) === 'forming'));
    changes.forEach(({ kind }) => kinds.add(kind));
    before = after;
  }
  expect(kinds.size).toBe(4);
});

test('halted and never-traded stocks stay listed with a chart, and delisted ones leave', () => {
  const bars = randomWalk(100, { tick: 1 });
  const { content, chartOf } = scanMarket(
    marketOf({
      '000010': rawRowsOf(sliceBars(bars, 0, 99)),
      '000020': rawRowsOf(sliceBars(bars, 0, 99), { listedUntil: 99 }),
      '000030': rawRowsOf(sliceBars(bars, 0, 90), { listedUntil: 99 }),
      '000040': rawRowsOf(sliceBars(bars, 0, 0), { listedUntil: 99 }),
      '0000Z0': rawRowsOf(withHalt(sliceBars(bars, 0, 3), 0, 97)),
    }),
  );
  const summary = content.stocks.map(({ code, traded }) => [code, traded, chartOf(code).candles.length]);
  expect(summary).toEqual([
    ['000020', false, 99],
    ['000030', false, 90],
    ['000040', false, 0],
    ['0000Z0', true, 3],
  ]);
  expect(new Set(content.signals.map(({ code }) => code))).toEqual(new Set(['000020']));
});

test('the day after a split, the whole chart is on the new scale', () => {
  const bars = randomWalk(300, { tick: 1 });
  const market = marketOf({ '005930': rowsWithSplit(bars, 299, 50) });
  const closesAsOf = (day) => {
    const { warmUp, candles } = scanMarket(market, { asOf: market.days[day].date }).chartOf('005930');
    return [...warmUp, ...candles.map(({ close }) => close)];
  };
  expect(closesAsOf(298)).toEqual([...bars.close.slice(0, 299)].map((close) => close * 50));
  expect(closesAsOf(299)).toEqual([...bars.close]);
  expect(scanMarket(market).chartOf('005930').candles[0].volume).toBe(bars.volume[50]);
});

test('a change rounds its half away from zero, and starts from the corrected base', () => {
  const { stocks } = contentOf(
    marketOf({
      '000010': closing([8000, 8010]),
      '000020': closing([8000, 7990]),
      '000030': closing([1_000_000, 999_999]),
      '000040': closing([50_000, 1100], { resets: { 1: 0.02 } }),
      '000050': closing([2000, 40_000], { shares: { 1: 10_000 } }),
    }),
  );
  expect(stocks.map(({ changePct }) => changePct)).toEqual([0.13, -0.13, 0, 10, -80]);
});

test('a sector follows its common shares by weight, delisted ones while they lasted', () => {
  const { sectors, sectorTrends, stocks } = contentOf(
    marketOf(
      {
        '000010': closing([3000, 3000, 3300]),
        '000015': closing([1000, 1300, 1690]),
        '000020': closing([1000, 1000, 900]),
        '000030': closing([1000, 500]),
        '000040': closing([1000, 1000, 990]),
        '000050': closing([1000]),
      },
      {
        '000010': '전기·전자',
        '000015': '전기·전자',
        '000020': '전기·전자',
        '000030': '전기·전자',
        '000050': '광업',
      },
    ),
  );
  // Saved screens hold these ids, so they must never change.
  expect(sectors).toEqual([
    { id: '6ef390cf79', name: '미분류', changePct: -1, stockCount: 1 },
    { id: 'ffc531276f', name: '전기·전자', changePct: 5, stockCount: 3 },
  ]);
  expect(stocks.map(({ sectorId }) => sectorId)).toEqual([1, 1, 1, 0].map((sector) => sectors[sector].id));
  expect(sectorTrends[1].points.map(({ close }) => close)).toEqual([1000, 900, 945]);
});
