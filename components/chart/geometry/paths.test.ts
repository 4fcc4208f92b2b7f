import { describe, expect, it } from 'vitest';

import { outlineOf } from '@/domain/signals';

import { overlayPaths } from './overlay';
import { bandPath, candlePaths, columnPath, linePath } from './paths';
import { extentOf, project, valueScale } from './scale';
import { barScale } from './viewport';

const frame = {
  x: barScale({ end: 3, count: 3 }, 30),
  y: valueScale({ low: 0, high: 100 }, 0, 100),
  span: { first: 0, last: 2 },
};
const plain = (path) => path.replace(/\d+e-1/g, (number) => String(Number(number)));

describe('paths', () => {
  it('batches candles by colour, and gives a doji a visible body in the colour of its move', () => {
    const bars = { open: [20, 60, 30], high: [70, 80, 35], low: [10, 30, 25], close: [60, 40, 30] };
    const paths = candlePaths(bars, frame);
    expect(plain(paths.riseBodies)).toBe('M1.4 40h7.2v40h-7.2z');
    expect(plain(paths.riseWicks)).toBe('M5 30V90');
    expect(plain(paths.fallBodies)).toBe('M11.4 40h7.2v20h-7.2zM21.4 69.5h7.2v1h-7.2z');
    expect(plain(paths.fallWicks)).toBe('M15 20V70M25 65V75');
  });

  it('draws columns both ways from zero', () => {
    expect(plain(columnPath([10, NaN, -5], frame))).toBe('M1.4 100h7.2v-10h-7.2zM21.4 100h7.2v5h-7.2z');
  });

  it('starts lines and bands where their values do', () => {
    expect(plain(linePath([NaN, 10, 20], frame))).toBe('M15 90L25 80');
    expect(plain(bandPath([NaN, 30, 40], [NaN, 10, 20], frame))).toBe('M15 70L25 60L25 80L15 90z');
    expect(linePath([NaN, NaN, NaN], frame)).toBe('');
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
    expect(plain(paths.outline)).toBe('M5 90L15 50L25 88L35 45');
    expect(plain(paths.lines)).toBe('M5 50L35 50');
    expect(paths.turningPoints.match(/M/g)).toHaveLength(3);
    expect(plain(paths.breakout)).toMatch(/^M29.5 45a/);
  });
});
