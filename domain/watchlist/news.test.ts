import { expect, test } from 'vitest';

import { briefingOf, tellingSignals } from './news';

const signal = (type, day, rest) => ({ type, status: 'completed', occurredOn: `2026-05-${day}`, ...rest });

test('patterns come before rare events, and commonplace states last', () => {
  const ranked = [
    signal('double_bottom', 20),
    signal('rectangle', 28, { status: 'forming', quality: 80 }),
    signal('vcp', 28, { status: 'forming', quality: 60 }),
    signal('bull_flag', 18, { failedOn: '2026-05-27' }),
    signal('high_52w', 22),
    signal('hammer', 27),
    signal('macd_golden_cross', 26),
    signal('disparity20_over', 28),
  ];
  expect(tellingSignals(ranked.toReversed())).toEqual(ranked);
});

test('a type that recurs is told once, by its newest', () => {
  expect(tellingSignals([signal('hammer', 20), signal('hammer', 27)])).toEqual([signal('hammer', 27)]);
});

test('a cross that has since been reversed is not told', () => {
  const latest = signal('macd_dead_cross', 28);
  expect(tellingSignals([signal('macd_golden_cross', 22), latest])).toEqual([latest]);
});

test("the briefing has every change of a watched stock, outcomes first and in the user's order", () => {
  const changes = ['A expired', 'A began', 'X completed', 'A completed', 'B failed', 'B completed']
    .map((text) => text.split(' '))
    .map(([code, kind]) => ({ code, kind }));
  expect(briefingOf(changes, new Set(['B', 'A'])).map(({ code, kind }) => `${code} ${kind}`)).toEqual([
    'B completed',
    'A completed',
    'B failed',
    'A began',
    'A expired',
  ]);
});
