import { expect, test } from 'vitest';

import { keysOfCategory, SIGNAL_KEYS } from '@/domain/signals';
import { detectSignals } from '@/engine';
import { stockHistories } from '@/server/scan/stockHistories';

import { sampleMarket } from './sampleMarket';

test('in the default market the engine finds most planted patterns, and every signal in the last ten days', () => {
  const market = sampleMarket();
  const recent = new Set();
  const patternsOf = new Map();
  for (const { code, bars } of stockHistories(market)) {
    const detections = detectSignals(bars);
    patternsOf.set(
      code,
      detections.filter(({ pattern }) => pattern),
    );
    for (const { type, at, pattern } of detections) {
      if (bars.day[at] >= market.days.length - 10 && pattern?.droppedAt === undefined) recent.add(type);
    }
  }
  const whole = market.planted.filter(({ breakout }) => breakout < market.days.length);
  const found = whole.filter(({ code, type, start, breakout }) =>
    patternsOf
      .get(code)
      .some((seen) => seen.type === type && seen.since > start && seen.since <= breakout + 2),
  );

  expect(SIGNAL_KEYS.filter((type) => !recent.has(type))).toEqual([]);
  expect(new Set(found.map(({ type }) => type))).toEqual(new Set(keysOfCategory('pattern')));
  expect(found.length / whole.length).toBeGreaterThan(0.7);
});
