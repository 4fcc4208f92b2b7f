import fc from 'fast-check';
import { expect, test } from 'vitest';

import { candleChanges, ledgerIdOf, recordChanges } from './candleLedger';

const keyOf = ({ code, date }) => `${code}/${date}`;
const figure = fc.integer({ min: 1, max: 2 });
const candles = fc.uniqueArray(
  fc.record({
    code: fc.constantFrom('005930', '0126Z0', '263750'),
    date: fc.constantFrom('2025-06-25', '2025-06-26', '2025-06-27'),
    ...Object.fromEntries(['open', 'high', 'low', 'close', 'volume'].map((name) => [name, figure])),
  }),
  { selector: keyOf },
);

test('after any runs that stopped part of the way, one whole run leaves exactly its candles', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(candles, fc.nat(9))), candles, (interrupted, wanted) => {
      const ledger = {};
      const documents = new Map();
      for (const [target, reached] of [...interrupted, [wanted, Infinity]]) {
        const changes = candleChanges(ledger, target).slice(0, reached);
        recordChanges(ledger, changes);
        for (const change of changes) {
          if (change.written) documents.set(keyOf(change), change.written.candle);
          else documents.delete(keyOf(change));
        }
      }
      expect(documents).toEqual(new Map(wanted.map((candle) => [keyOf(candle), candle])));
      expect(candleChanges(ledger, wanted)).toEqual([]);
    }),
  );
});

test('a ledger stored in format 1 still vouches for its candles', () => {
  const candle = {
    code: '0126Z0',
    date: '2025-06-27',
    open: 100,
    high: 120,
    low: 90,
    close: 110.5,
    volume: 7,
  };
  expect(ledgerIdOf(candle.code)).toBe('104');
  expect(candleChanges({ '0126Z0': { '2025-06-27': 'e42a8c8b5d' } }, [candle])).toEqual([]);
});
