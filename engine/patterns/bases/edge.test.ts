import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lineThrough, priceOn } from '@/engine/patterns/core';

import { edgeAround } from './edge';

test('an edge bounds every tip, and no other bounding line is tighter in the middle', () => {
  const arbitraryTips = fc.array(fc.integer({ min: 100, max: 120 }), { minLength: 4, maxLength: 16 });
  fc.assert(
    fc.property(arbitraryTips, fc.constantFrom(1, -1), (tips, outward) => {
      const points = tips.map((price, bar) => ({ bar, price }));
      const bounds = (line) =>
        points.every(({ bar, price }) => outward * (priceOn(line, bar) - price) > -1e-9);
      const reach = (line) => outward * priceOn(line, (tips.length - 1) / 2);
      const everyLine = points.flatMap((from) =>
        points.slice(from.bar + 1).map((to) => lineThrough(from, to)),
      );

      const edge = lineThrough(...edgeAround(tips, 0, outward));
      expect(bounds(edge)).toBe(true);
      expect(reach(edge)).toBeCloseTo(Math.min(...everyLine.filter(bounds).map(reach)));
    }),
  );
});
