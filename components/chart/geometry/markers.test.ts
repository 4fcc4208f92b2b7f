import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { layOutMarkers, MARKER_ROOM, MARKER_SIZE, markerNear } from './markers';
import { extentOf, valueScale } from './scale';
import { barScale } from './viewport';

const closes = fc.array(fc.integer({ min: 100, max: 900 }), { minLength: 60, maxLength: 60 });
const signals = fc
  .array(fc.record({ bar: fc.integer({ min: 45, max: 59 }), direction: fc.constantFrom('bull', 'bear') }), {
    maxLength: 30,
  })
  .map((list) => list.map((signal, at) => ({ ...signal, id: String(at) })));

describe('markers', () => {
  it('shows every signal once, inside the pane, with no two markers touching', () => {
    fc.assert(
      fc.property(closes, signals, fc.integer({ min: 70, max: 900 }), (close, marked, width) => {
        const bars = { open: close, close, low: close.map((c) => c - 5), high: close.map((c) => c + 5) };
        const span = { first: 0, last: 59 };
        const y = valueScale(extentOf([bars.low, bars.high], span), MARKER_ROOM, 240 - MARKER_ROOM);
        const markers = layOutMarkers(marked, bars, { x: barScale({ end: 60, count: 60 }, width), y, span });

        expect(markers.flatMap((marker) => marker.ids).sort()).toEqual(marked.map(({ id }) => id).sort());
        markers.forEach((marker, at) => {
          expect(Math.abs(marker.y - 120)).toBeLessThanOrEqual(120 - MARKER_SIZE / 2);
          for (const other of markers.slice(at + 1)) {
            const apart = Math.max(Math.abs(marker.x - other.x), Math.abs(marker.y - other.y));
            expect(apart).toBeGreaterThanOrEqual(MARKER_SIZE);
          }
        });
      }),
    );
  });

  it('gives a touch to the nearest marker within reach', () => {
    const markers = [100, 120].map((x) => ({ ids: [String(x)], direction: 'bull', x, y: 50 }));
    expect(markerNear(markers, 112, 60, 22).ids).toEqual(['120']);
    expect(markerNear(markers, 112, 80, 22)).toBeUndefined();
  });
});
