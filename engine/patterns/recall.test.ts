import { expect, test } from 'vitest';

import { measuredShape } from '@/test/support/measuredShapes';
import { matches } from '@/test/support/plantedShapes';

test.each([
  ['double_bottom', 0.75],
  ['inverse_head_shoulders', 0.7],
  ['symmetrical_triangle', 0.75],
  ['ascending_triangle', 0.8],
])('%s is mostly found at the small sizes that a chartist labels, and seldom by chance', (type, share) => {
  const charts = Array.from({ length: 500 }, (_, seed) => measuredShape(type, seed));
  const foundShare = (planted) =>
    planted.filter((chart) => matches(type, chart).length > 0).length / planted.length;
  const elsewhere = charts.map(({ bars, startBar, endBar }) => ({
    bars,
    startBar: startBar - 60,
    endBar: endBar - 60,
  }));
  expect(foundShare(charts)).toBeGreaterThanOrEqual(share);
  expect(foundShare(elsewhere)).toBeLessThanOrEqual(0.12);
});
