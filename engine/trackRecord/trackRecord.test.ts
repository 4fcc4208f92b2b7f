import { describe, expect, test } from 'vitest';

import { detectSignals } from '@/engine';
import { adjustRows, holderScales } from '@/engine/adjust';
import { barsFromRows, randomWalk, sliceBars, withHalt } from '@/test/support/syntheticBars';
import { rawRowsOf } from '@/test/support/syntheticMarket';

import { TrackRecorder } from './index';

const DAYS = 40;

/** Day 11 opens at 1,000, and every day closes `step` above its open. */
const steady = (step) =>
  barsFromRows(
    Array.from({ length: DAYS }, (_, day) => [0, 1, 0, 1].map((late) => 1000 + step * (day - 11 + late))),
  );
const run = (since, at = since) => ({ type: 'rsi_oversold', direction: 'bull', since, at });
const triangle = (state, direction, since, at) => ({
  type: 'symmetrical_triangle',
  direction,
  since,
  at,
  pattern: { state },
});

/** Each group is `[how many stocks, their bars, their detections, what the exchange did to them]`. */
function recordsOf(...groups) {
  const recorder = new TrackRecorder(DAYS);
  for (const [count, bars, detections = [], actions] of groups) {
    const rows = rawRowsOf(bars, actions);
    for (let stock = 0; stock < count; stock++)
      recorder.add(adjustRows(rows), holderScales(rows), detections);
  }
  return recorder.records();
}
const mediansOf = (...groups) => recordsOf(...groups)[0].horizons.map(({ signal }) => signal.medianPct);

test('a run counts once, from the open after its first day, beside all stocks over those days', () => {
  expect(recordsOf([30, steady(10), [run(10, 17)]], [90, steady(-2)])).toEqual([
    {
      type: 'rsi_oversold',
      direction: 'bull',
      horizons: [
        {
          days: 5,
          cases: 30,
          signal: { itsWayPct: 100, medianPct: 5 },
          market: { itsWayPct: 25, medianPct: -1 },
        },
        {
          days: 20,
          cases: 30,
          signal: { itsWayPct: 100, medianPct: 20 },
          market: { itsWayPct: 25, medianPct: -4 },
        },
      ],
    },
  ]);
});

test('a bearish signal goes its way when the price falls, and an unchanged price goes neither way', () => {
  const overbought = [{ ...run(10), type: 'rsi_overbought', direction: 'bear' }];
  const [{ horizons }] = recordsOf([20, steady(-2), overbought], [20, steady(0), overbought]);
  expect(horizons[0].signal).toEqual({ itsWayPct: 50, medianPct: -0.5 });
});

test('nothing is shown under 30 cases, or for a horizon that has not passed', () => {
  expect(recordsOf([29, steady(10), [run(10), triangle('completed', 'bull', 5, 10)]])).toEqual([]);
  expect(mediansOf([30, steady(10), [run(19)]])).toHaveLength(2);
  expect(mediansOf([30, steady(10), [run(20)]])).toHaveLength(1);
});

describe('a stock that stops trading', () => {
  test('counts at its last price once delisted', () => {
    expect(mediansOf([30, sliceBars(steady(-50), 0, 14), [run(10)]])).toEqual([-15, -15]);
  });

  test('is followed for the market’s days, not its own', () => {
    expect(mediansOf([30, withHalt(sliceBars(steady(10), 0, 30), 13, 10), [run(10)]])).toEqual([2, 10]);
  });

  test('gives the holder’s move across a reopening auction', () => {
    const reopened = withHalt(sliceBars(steady(10), 0, 30), 13, 10);
    expect(mediansOf([30, reopened, [run(10)], { resets: { 23: 1.25 } }])).toEqual([2, 10]);
    expect(mediansOf([30, reopened, [run(10)], { resets: { 23: 1.25 }, shares: { 23: 800_000 } }])).toEqual([
      2, -12,
    ]);
  });

  test('is no case if it did not open the next day', () => {
    expect(recordsOf([30, withHalt(sliceBars(steady(10), 0, 30), 11, 1), [run(10)]])).toEqual([]);
  });
});

test('a pattern counts from its breakout, and toward completion only if it was seen forming and is decided', () => {
  const records = recordsOf(
    [20, steady(10), [triangle('completed', 'bull', 2, 10)]],
    [15, steady(10), [triangle('completed', 'bull', 10, 10)]],
    [10, steady(10), [triangle('completed', 'bear', 2, 10)]],
    [
      10,
      steady(10),
      [
        triangle('invalidated', 'bull', 2, 4),
        triangle('expired', 'bull', 6, 6),
        triangle('forming', 'bull', 30, 39),
      ],
    ],
  );
  expect(records).toMatchObject([
    {
      direction: 'bull',
      horizons: [{ cases: 35, signal: { medianPct: 5 } }, {}],
      completion: { cases: 50, completedPct: 40 },
    },
    { direction: 'bear', horizons: [], completion: { cases: 50, completedPct: 20 } },
  ]);
});

test('no signal has an edge on a market of random walks, as one that looked ahead would', () => {
  const recorder = new TrackRecorder(750);
  for (let seed = 1; seed <= 800; seed++) {
    const bars = randomWalk(750, { seed });
    recorder.add(bars, new Array(750).fill(1), detectSignals(bars));
  }
  const edges = recorder.records().flatMap(({ type, horizons }) =>
    horizons.map(({ days, cases, signal, market }) => ({
      type,
      days,
      standardErrors: (signal.itsWayPct - market.itsWayPct) / (50 / Math.sqrt(cases)),
    })),
  );
  expect(edges.length).toBeGreaterThan(80);
  // A stock's cases overlap in time, which makes the true error up to half as large again.
  expect(edges.filter(({ standardErrors }) => Math.abs(standardErrors) > 4.5)).toEqual([]);
  expect(Math.abs(edges.reduce((sum, edge) => sum + edge.standardErrors, 0) / edges.length)).toBeLessThan(
    0.5,
  );
});
