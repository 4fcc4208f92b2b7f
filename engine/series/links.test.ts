import fc from 'fast-check';
import { expect, test } from 'vitest';

import { extremeBar, lastAsLowOf } from './links';

test('the links lead to the first of the lowest bars of any stretch', () => {
  const prices = fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 1, maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(prices, (lows) => {
      const links = lastAsLowOf(Float64Array.from(lows));
      for (let to = 0; to < lows.length; to++) {
        for (let from = 0; from <= to; from++) {
          expect(extremeBar(links, from, to)).toBe(lows.indexOf(Math.min(...lows.slice(from, to + 1)), from));
        }
      }
    }),
    { numRuns: 30 },
  );
});

test('a low that is lower only by rounding is a tie', () => {
  expect([...lastAsLowOf(Float64Array.of(0.1 + 0.2, 0.3, 0.29))]).toEqual([-1, 0, -1]);
});
