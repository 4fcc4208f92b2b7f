import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { invert, project } from './scale';
import { barAt, barScale, clampViewport, viewportReaching, visibleSpan, zoomViewport } from './viewport';

describe('viewport', () => {
  it('opens on the latest 120 bars and widens for a longer pattern', () => {
    expect(viewportReaching(240, 250)).toEqual({ end: 250, count: 120 });
    expect(visibleSpan(viewportReaching(70, 250), 250)).toEqual({ first: 55, last: 249 });
    expect(viewportReaching(0, 250)).toEqual({ end: 250, count: 250 });
  });

  it('zooms between 60 bars and all of them', () => {
    const viewport = { end: 250, count: 120 };
    expect(zoomViewport(viewport, 5, 1, 250)).toEqual({ end: 250, count: 60 });
    expect(zoomViewport(viewport, 900, 0.3, 250)).toEqual({ end: 250, count: 250 });
  });

  it('holds the bar under the fingers still while zooming in', () => {
    fc.assert(
      fc.property(fc.integer({ min: 60, max: 150 }), fc.integer({ min: 0, max: 300 }), (count, position) => {
        const before = { end: 200, count: 150 };
        const after = zoomViewport(before, count, position / 300, 250);
        expect(invert(barScale(after, 300), position)).toBeCloseTo(invert(barScale(before, 300), position));
      }),
    );
  });

  it('cannot be panned off either end', () => {
    expect(clampViewport({ end: 400, count: 100 }, 250).end).toBe(250);
    expect(clampViewport({ end: -5, count: 100 }, 250).end).toBe(100);
  });

  it('keeps a short history at the right, at the usual candle width', () => {
    const viewport = viewportReaching(2, 3);
    const [x, span] = [barScale(viewport, 300), visibleSpan(viewport, 3)];
    expect(span).toEqual({ first: 0, last: 2 });
    expect(project(x, 2)).toBe(297.5);
    expect(barAt(x, span, 10)).toBe(0);
  });
});
