import { expect, test } from 'vitest';

import { verdictOf } from './verdict';

/** Against a market in which half the stocks moved the signal's way, with a median of 0. */
const horizon = ([cases, itsWayPct, medianPct], at) => ({
  days: [5, 20][at],
  cases,
  signal: { itsWayPct, medianPct },
  market: { itsWayPct: 50, medianPct: 0 },
});
const verdict = (direction, ...rows) =>
  verdictOf({ type: 'rectangle', direction, horizons: rows.map(horizon) });

test('with no horizon of enough cases there is no verdict', () => {
  expect(verdict('bull')).toEqual({ kind: 'tooFew' });
});

test('the same gap is noise among few cases and an edge among many', () => {
  expect(verdict('bull', [224, 60, 2]).kind).toBe('noBetter');
  expect(verdict('bull', [226, 60, 2]).kind).toBe('better');
  expect(verdict('bull', [224, 40, -2]).kind).toBe('noBetter');
  expect(verdict('bull', [226, 40, -2]).kind).toBe('worse');
});

test('a gap under one point is no edge however many the cases', () => {
  expect(verdict('bull', [1_000_000, 50.9, 0.1]).kind).toBe('noBetter');
});

test('a higher share is no edge when the median disagrees', () => {
  expect(verdict('bull', [5000, 56, -0.5]).kind).toBe('noBetter');
  expect(verdict('bear', [5000, 56, 0.5]).kind).toBe('noBetter');
});

test('a bearish signal does better when prices fall', () => {
  expect(verdict('bear', [5000, 56, -1], [5000, 57, -2]).kind).toBe('better');
  expect(verdict('bear', [5000, 44, 1], [5000, 43, 2]).kind).toBe('worse');
});

test('an edge at one horizon alone is named, and a shortfall at one alone is no better', () => {
  expect(verdict('bull', [5000, 50, 0], [5000, 56, 1])).toEqual({ kind: 'betterOnce', days: 20 });
  expect(verdict('bull', [5000, 56, 1], [5000, 44, -1])).toEqual({ kind: 'betterOnce', days: 5 });
  expect(verdict('bull', [5000, 44, -1], [5000, 50, 0]).kind).toBe('noBetter');
});
