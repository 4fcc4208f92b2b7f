import type { SignalKey } from '@/domain/signals';

/** Time runs from 0 at a pattern's first turning point to 1 at its last; a level of 1 is its height. */
type Corner = readonly [time: number, level: number];

export interface Shape {
  /** The pattern as drawn, and what it is upside down, if that has a name. */
  upright: SignalKey;
  mirrored?: SignalKey;
  /** The fewest and most days from time 0 to time 1. */
  days: readonly [number, number];
  /** The least and greatest height, in deviations of a day's move. */
  height: readonly [number, number];
  /** The lead-in comes first. The last but one is the breakout, and the last is the move after it. */
  corners: Corner[];
}

/** Reads "time level, time level, …". */
const path = (text: string): Corner[] =>
  text.split(', ').map((corner) => corner.split(' ').map(Number) as [number, number]);

/** A parabola from level 1 down to 0 and back, ending at time `width`. */
const bowl = (width: number): string =>
  Array.from({ length: 13 }, (_, step) => `${(width * step) / 12} ${(step / 6 - 1) ** 2}`).join(', ');

export const SHAPES: Shape[] = [
  {
    upright: 'double_bottom',
    mirrored: 'double_top',
    days: [18, 45],
    height: [6, 9],
    corners: path('-0.7 2, 0 0, 0.5 1, 1 0.02, 1.4 1.05, 1.7 1.7'),
  },
  {
    upright: 'triple_bottom',
    mirrored: 'triple_top',
    days: [30, 65],
    height: [6, 9],
    corners: path('-0.5 2, 0 0, 0.25 1, 0.5 0.02, 0.75 0.97, 1 0.01, 1.22 1.05, 1.4 1.7'),
  },
  {
    upright: 'inverse_head_shoulders',
    mirrored: 'head_shoulders',
    days: [26, 60],
    height: [9, 13],
    corners: path('-0.5 1.9, 0 0.42, 0.22 1, 0.5 0, 0.78 1, 1 0.44, 1.2 1.05, 1.45 1.6'),
  },
  {
    upright: 'symmetrical_triangle',
    mirrored: 'symmetrical_triangle',
    days: [28, 65],
    height: [10, 14],
    corners: path('-0.5 -0.6, 0 1, 0.22 0.07, 0.44 0.85, 0.65 0.22, 0.84 0.72, 1 0.33, 1.12 0.68, 1.35 1.3'),
  },
  {
    upright: 'ascending_triangle',
    mirrored: 'descending_triangle',
    days: [28, 65],
    height: [8, 12],
    corners: path('-0.5 -0.7, 0 1, 0.22 0, 0.45 1, 0.65 0.31, 0.85 1, 1 0.56, 1.12 1.05, 1.35 1.7'),
  },
  {
    upright: 'falling_wedge',
    mirrored: 'rising_wedge',
    days: [30, 65],
    height: [9, 12],
    corners: path('-0.3 0.5, 0 1.5, 0.2 0.38, 0.42 0.98, 0.62 0.13, 0.82 0.49, 1 -0.1, 1.09 0.22, 1.35 0.95'),
  },
  {
    upright: 'rectangle',
    mirrored: 'rectangle',
    days: [32, 75],
    height: [6, 8],
    corners: path('-0.4 -1, 0 1, 0.2 0, 0.4 1, 0.6 0, 0.8 1, 1 0, 1.2 1.08, 1.4 1.8'),
  },
  {
    upright: 'rising_channel',
    mirrored: 'falling_channel',
    days: [35, 80],
    height: [6, 8],
    corners: path('-0.25 1.4, 0 0, 0.28 1.34, 0.5 0.6, 0.78 1.9, 1 1.18, 1.22 2.5, 1.35 3.2'),
  },
  {
    upright: 'bull_flag',
    mirrored: 'bear_flag',
    days: [8, 12],
    height: [14, 18],
    corners: path(
      '-1.3 0.1, -0.6 0, 0 1, 0.22 0.81, 0.42 0.92, 0.62 0.73, 0.82 0.84, 1 0.67, 1.15 0.9, 1.8 1.5',
    ),
  },
  {
    upright: 'bull_pennant',
    mirrored: 'bear_pennant',
    days: [8, 12],
    height: [15, 19],
    corners: path(
      '-1.3 0.1, -0.6 0, 0 1, 0.2 0.7, 0.42 0.93, 0.62 0.78, 0.82 0.87, 1 0.84, 1.1 1.02, 1.8 1.5',
    ),
  },
  {
    upright: 'cup_handle',
    mirrored: 'inverted_cup_handle',
    days: [45, 100],
    height: [10, 14],
    corners: path(`-0.35 -0.4, ${bowl(0.88)}, 1 0.68, 1.08 1.03, 1.22 1.5`),
  },
  {
    upright: 'rounding_bottom',
    mirrored: 'rounding_top',
    days: [55, 120],
    height: [11, 15],
    corners: path(`-0.2 0.3, ${bowl(1)}, 1.15 1.5`),
  },
  {
    upright: 'vcp',
    days: [42, 75],
    height: [11, 14],
    corners: path('-1 -1.4, 0 1, 0.22 0, 0.48 0.98, 0.66 0.45, 0.87 0.97, 1 0.73, 1.1 1.02, 1.3 1.5'),
  },
];

/** A shape's level at a time between its first and last corner. */
export function levelAt({ corners }: Shape, time: number): number {
  const next = corners.findIndex(([corner], at) => at > 0 && corner >= time);
  if (next < 0) return corners[corners.length - 1][1];
  const [[fromTime, from], [toTime, to]] = [corners[next - 1], corners[next]];
  return from + ((to - from) * (time - fromTime)) / (toTime - fromTime);
}
