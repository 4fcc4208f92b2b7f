import { detectPatterns } from '@/engine/patterns';
import { prepareSeries } from '@/engine/series';

import { barsAlong, mirrorBars } from './syntheticBars';

const START = 70;
const BASE = 10_000;

/** Length in bars; height and noise as shares of the price. */
export const SIZES = [
  { days: 24, height: 0.09, noise: 0.008 },
  { days: 50, height: 0.14, noise: 0.008 },
  { days: 140, height: 0.25, noise: 0.011 },
];

/**
 * Plants a zigzag in noise. Prices are in heights above a base: `before` is where the move into it starts,
 * `turns` are its evenly spaced turning points (or `[share of its length, price]` pairs), and `after` is where
 * the last leg ends.
 */
export function plant({ before, turns, after }, { days, height, noise } = SIZES[1], seed = 1) {
  const leg = Math.round(days / (turns.length - 1));
  const placed = turns.map((turn, position) =>
    Array.isArray(turn) ? turn : [position / (turns.length - 1), turn],
  );
  const corners = [
    [0, before],
    [START - Math.min(35, Math.max(10, leg)), before],
    ...placed.map(([share, level]) => [START + Math.round(share * days), level]),
    [START + days + Math.min(40, Math.round(1.3 * leg)), after],
  ];
  const path = corners.map(([bar, level]) => [bar, BASE * (1 + level * height)]);
  return { bars: barsAlong(path, { seed, noise }), startBar: START, endBar: START + days };
}

/** Each shape breaking upward, with the type that it has upside down. */
export const SHAPES = {
  double_bottom: { twin: 'double_top', before: 2, turns: [0, 1, 0], after: 1.4 },
  triple_bottom: { twin: 'triple_top', before: 2, turns: [0, 1, 0, 1, 0], after: 1.4 },
  inverse_head_shoulders: { twin: 'head_shoulders', before: 2, turns: [0.35, 1, -0.1, 1, 0.35], after: 1.4 },
  symmetrical_triangle: {
    twin: 'symmetrical_triangle',
    before: -1,
    turns: [1.1, 0, 0.93, 0.17, 0.76, 0.34],
    after: 1.2,
  },
  ascending_triangle: {
    twin: 'descending_triangle',
    before: -1,
    turns: [1, -0.1, 1, 0.2, 1, 0.5],
    after: 1.4,
  },
  falling_wedge: { twin: 'rising_wedge', before: 0, turns: [1.8, 0.45, 1.25, 0.22, 0.7, 0], after: 1.2 },
  rectangle: { twin: 'rectangle', before: -1, turns: [1, 0, 1, 0, 1, 0], after: 1.5 },
  rising_channel: { twin: 'falling_channel', before: 1, turns: [0, 1.1, 0.55, 1.65, 1.1], after: 2.9 },
};

export const upsideDown = (planted) => ({ ...planted, bars: mirrorBars(planted.bars) });

/** The patterns of a type that cover half of the planted span, and of which it covers half. */
export function matches(type, { bars, startBar, endBar }) {
  return detectPatterns(prepareSeries(bars)).filter(({ type: found, pattern }) => {
    const shared = Math.min(endBar, pattern.endBar) - Math.max(startBar, pattern.startBar);
    return found === type && 2 * shared >= Math.max(endBar - startBar, pattern.endBar - pattern.startBar);
  });
}
