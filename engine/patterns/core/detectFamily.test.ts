import { describe, expect, test } from 'vitest';

import { prepareSeries } from '@/engine/series';
import { barsFromRows, withHalt } from '@/test/support/syntheticBars';

import { detectFamily } from './detectFamily';
import { SIZE_LIMITS } from './shape';

/** 100 bars that close at 100, but for the given closes. */
const barsWith = (closes = {}) =>
  barsFromRows(
    Array.from({ length: 100 }, (_, bar) => closes[bar] ?? 100).map((close) => [
      close,
      close + 1,
      close - 1,
      close,
    ]),
  );
const level = (price) => ({ bar: 0, price, slope: 0 });
const box = (changes) => ({
  seenAt: 52,
  startBar: 30,
  endBar: 50,
  anchors: [
    { bar: 30, price: 105, role: 'peak' },
    { bar: 50, price: 95, role: 'trough' },
  ],
  trigger: level(105),
  invalidation: level(95),
  height: 10,
  staleAfter: 200,
  ...changes,
});
const sighting = (upright, ...shapes) => ({ upright, thresholds: SIZE_LIMITS, find: () => shapes.map(box) });
const livesOf = (bars, ...family) =>
  detectFamily(family, prepareSeries(bars)).map(({ type, since, at, pattern }) => ({
    type,
    since,
    at,
    ...pattern,
  }));

describe('the life of a pattern', () => {
  test.each([
    ['keeps forming between its levels, and on them', { 60: 105, 61: 95 }, {}, { state: 'forming', at: 99 }],
    ['completes on a close beyond the trigger', { 60: 106 }, {}, { state: 'completed', since: 52, at: 60 }],
    ['may complete on the day it is first seen', { 52: 106 }, {}, { state: 'completed', since: 52, at: 52 }],
    ['stays completed when it fails', { 60: 106, 70: 94 }, {}, { state: 'completed', at: 60, failedAt: 70 }],
    ['is invalidated for good', { 60: 94, 70: 106 }, {}, { state: 'invalidated', at: 59, droppedAt: 60 }],
    ['goes stale', { 61: 106 }, { staleAfter: 60 }, { state: 'expired', at: 60 }],
    ['expires when price stalls', { 60: 96 }, { staleBelow: level(97) }, { state: 'expired', at: 59 }],
    [
      'expires when its line runs into a still price',
      {},
      { trigger: { bar: 50, price: 105, slope: -0.5 } },
      { state: 'expired', at: 60 },
    ],
  ])('%s', (_name, closes, shape, life) => {
    expect(livesOf(barsWith(closes), sighting('double_bottom', shape))).toMatchObject([life]);
  });

  test('never begins if the breakout came before it could be known', () => {
    expect(livesOf(barsWith({ 51: 106, 52: 107 }), sighting('double_bottom', {}))).toEqual([]);
  });

  test('never begins if it is no taller than a drift of its length', () => {
    const anchors = [
      { bar: 30, price: 102.5, role: 'peak' },
      { bar: 50, price: 97.5, role: 'trough' },
    ];
    const endingOn = (endBar) =>
      livesOf(barsWith(), sighting('double_bottom', { anchors, endBar, seenAt: endBar + 2 }));
    expect(endingOn(50)).toHaveLength(1);
    expect(endingOn(90)).toEqual([]);
  });

  test('survives a halt of ten days but not of eleven', () => {
    const after = (bar, days) => livesOf(withHalt(barsWith(), bar, days), sighting('double_bottom', {}));
    expect(after(60, 10)).toMatchObject([{ state: 'forming' }]);
    expect(after(60, 11)).toMatchObject([{ state: 'expired', at: 59 }]);
    expect(after(31, 11)).toEqual([]);
  });
});

describe('one stretch of chart', () => {
  const later = { seenAt: 62, endBar: 60 };

  test('refits a forming pattern under its first date', () => {
    expect(livesOf(barsWith(), sighting('rectangle', {}, later))).toMatchObject([{ since: 52, endBar: 60 }]);
  });

  test('neither refits nor repeats a completed pattern', () => {
    expect(livesOf(barsWith({ 55: 106 }), sighting('rectangle', {}, later))).toMatchObject([
      { at: 55, endBar: 50 },
    ]);
  });

  test('passes from a forming pattern to the sibling that it grows into', () => {
    expect(
      livesOf(barsWith(), sighting('triple_bottom', later), sighting('double_bottom', {})),
    ).toMatchObject([
      { type: 'double_bottom', state: 'expired', droppedAt: 62 },
      { type: 'triple_bottom', state: 'forming', since: 62 },
    ]);
  });

  test('is free for a sibling once a later turning point takes a breakout back', () => {
    const typesWith = (sibling) =>
      livesOf(barsWith({ 55: 106 }), sighting('triple_bottom', sibling), sighting('double_bottom', {})).map(
        ({ type }) => type,
      );
    expect(typesWith(later)).toEqual(['double_bottom', 'triple_bottom']);
    expect(typesWith({ seenAt: 55 })).toEqual(['double_bottom']);
  });

  test('goes to the sibling listed first when both are seen on one bar', () => {
    expect(livesOf(barsWith(), sighting('triple_bottom', {}), sighting('double_bottom', {}))).toMatchObject([
      { type: 'triple_bottom' },
    ]);
  });
});
