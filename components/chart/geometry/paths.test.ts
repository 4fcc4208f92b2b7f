import { describe, expect, it } from 'vitest';

import { outlineOf } from '@/domain/signals';

import { overlayPaths } from './overlay';
import { bandPath, candlePaths, columnPath, linePath } from './paths';
import { extentOf, matrixBetween, project, valueScale, wholeFrame } from './scale';
import { barScale } from './viewport';

const frame = {
  x: barScale({ end: 3, count: 3 }, 30),
  y: valueScale({ low: 0, high: 100 }, 0, 100),
  span: { first: 0, last: 2 },
};

describe('paths', () => {
  it('batches candles by colour, and gives a doji a visible bar in the colour of its move', () => {
    const bars = { open: [20, 60, 30], high: [70, 80, 35], low: [10, 30, 25], close: [60, 40, 30] };
    const paths = candlePaths(bars, frame);
    expect(paths.riseBodies).toBe('M1.4 40h7.2v40h-7.2z');
    expect(paths.riseWicks).toBe('M5 30L5 90M1.4 60L8.6 60');
    expect(paths.fallBodies).toBe('M11.4 40h7.2v20h-7.2zM21.4 70h7.2v0h-7.2z');
    expect(paths.fallWicks).toBe('M15 20L15 70M11.4 50L18.6 50M25 65L25 75M21.4 70L28.6 70');
  });

  it('draws columns both ways from zero', () => {
    expect(columnPath([10, NaN, -5], frame)).toBe('M1.4 100h7.2v-10h-7.2zM21.4 100h7.2v5h-7.2z');
  });

  it('starts lines and bands where their values do', () => {
    expect(linePath([NaN, 10, 20], frame)).toBe('M15 90L25 80');
    expect(bandPath([NaN, 30, 40], [NaN, 10, 20], frame)).toBe('M15 70L25 60L25 80L15 90z');
    expect(linePath([NaN, NaN, NaN], frame)).toBe('');
  });

  it('stretches a drawing of every bar to where the view would have drawn it', () => {
    const whole = wholeFrame([[12, 75, 40]]);
    const [across, , , down, right, lower] = matrixBetween(whole, frame);
    expect(across * project(whole.x, 2) + right).toBeCloseTo(25);
    expect(down * project(whole.y, 40) + lower).toBeCloseTo(60);
  });

  it('centres a flat series', () => {
    for (const value of [0, 500]) {
      const y = valueScale(extentOf([[value, value, value]], frame.span), 0, 100);
      expect(project(y, value)).toBeCloseTo(50);
    }
  });

  it('draws a pattern with its neckline, turning points and breakout', () => {
    const anchors = [
      { bar: 0, price: 10, role: 'trough' },
      { bar: 1, price: 50, role: 'peak' },
      { bar: 1, price: 50, role: 'neckline' },
      { bar: 2, price: 12, role: 'trough' },
      { bar: 3, price: 55, role: 'breakout' },
    ];
    const paths = overlayPaths(outlineOf(anchors, 3), frame);
    expect(paths.outline).toBe('M5 90L15 50L25 88L35 45');
    expect(paths.lines).toBe('M5 50L35 50');
    expect(paths.turningPoints.match(/M/g)).toHaveLength(3);
    expect(paths.breakout).toMatch(/^M29.5 45a/);
  });
});
