import fc from 'fast-check';

import { directionsOf, hasStatus, SIGNAL_CATALOGUE, signalId } from '@/domain/signals';

/** Fourteen trading days across two weekends and three holidays. */
const TRADING_DATES = ['04-22', '04-23', '04-24', '04-27', '04-28', '04-29', '04-30']
  .concat(['05-06', '05-07', '05-08', '05-11', '05-12', '05-13', '05-14'])
  .map((day) => `2026-${day}`);
const DATE = TRADING_DATES.at(-1);
const dateAged = (age) => TRADING_DATES.at(-1 - age);

export const SOME_TYPES = [
  'double_bottom',
  'symmetrical_triangle',
  'hammer',
  'rsi_overbought',
  'macd_zero_cross',
];

const signalParts = fc.record({
  type: fc.constantFrom(...SOME_TYPES),
  side: fc.nat(1),
  state: fc.constantFrom('completed', 'forming', 'failed'),
  age: fc.nat(9),
  life: fc.nat(4),
  quality: fc.constantFrom(10, 59, 60, 90),
});

function toSignal(code, { type, side, state, age, life, quality }) {
  const since = dateAged(age + life);
  return {
    id: signalId(code, type, since),
    code,
    type,
    category: SIGNAL_CATALOGUE[type].category,
    direction: directionsOf(type).at(-side),
    status: hasStatus(type) && state === 'forming' ? 'forming' : 'completed',
    occurredOn: dateAged(age),
    since,
    anchors: [],
    snapshotDate: DATE,
    ...(hasStatus(type) && { quality }),
    ...(hasStatus(type) && state === 'failed' && { failedOn: DATE }),
  };
}

const stockParts = fc.record({
  code: fc.stringMatching(/^0[0-2]{3}[0-2Z][05K]$/),
  name: fc.constantFrom('가람전자', '성우', '누리제3호스팩', '다온스팩12호', '아스팩오일'),
  market: fc.constantFrom('KOSPI', 'KOSDAQ'),
  sectorId: fc.constantFrom('chemicals', 'metals'),
  close: fc.integer({ min: 1, max: 2e6 }),
  changePct: fc.constantFrom(-29.99, -0.5, 0, 3.25),
  marketCap: fc.constantFrom(1e10, 3e11 - 1, 3e11, 2e12 - 1, 2e12, 5e14),
  tradedValue: fc.constantFrom(0, 1e9 - 1, 1e9),
  traded: fc.boolean(),
  signals: fc.uniqueArray(signalParts, {
    maxLength: 16,
    size: 'max',
    selector: (s) => s.type + (s.age + s.life),
  }),
});

/** A small snapshot whose figures crowd the edges of the search's rules. */
export const arbitrarySnapshot = fc
  .uniqueArray(stockParts, { minLength: 1, maxLength: 25, size: 'max', selector: (stock) => stock.code })
  .map((parts) => ({
    date: DATE,
    tradingDates: TRADING_DATES,
    stocks: parts
      .map(({ signals, ...stock }) => ({ ...stock, snapshotDate: DATE }))
      .sort((a, b) => (a.code < b.code ? -1 : 1)),
    signals: parts.flatMap(({ code, signals }) => signals.map((signal) => toSignal(code, signal))),
  }));
