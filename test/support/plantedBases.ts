import { detectPatterns } from '@/engine/patterns';
import { prepareSeries } from '@/engine/series';

import { barsAlong, barsFromRows, seededRandom } from './syntheticBars';

const BASE = 10_000;

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed + 1);
export const POLE_FOOT = 40;
export const BASE_START = 90;

export const patternsOf = (type, bars) =>
  detectPatterns(prepareSeries(bars)).filter((found) => found.type === type);

/** On how many of the seeds the chart that `plant` draws holds a pattern of the type, in the state if one is given. */
export const timesFound = (type, plant, state) =>
  SEEDS.filter((seed) =>
    patternsOf(type, plant(seed)).some(({ pattern }) => !state || pattern.state === state),
  ).length;

/**
 * A quiet stretch, a pole that gains `rise` of the price, and a pause between two lines, then a bar for each
 * of the closes in `after`. The lines are `[first, last]` levels; levels are in poles above the pole's foot.
 */
export function plantPause({ upper, lower, after = [1.2] }, { rise, poleDays, pauseDays }, seed) {
  const random = seededRandom(seed);
  const priceAt = (level) => BASE * (1 + rise * level);
  const lead = barsAlong(
    [
      [0, BASE],
      [POLE_FOOT, BASE],
      [POLE_FOOT + poleDays, priceAt(1)],
    ],
    { seed, noise: 0.008 },
  );
  const rows = Array.from(lead.close, (close, bar) => [lead.open[bar], lead.high[bar], lead.low[bar], close]);
  for (let day = 1; day <= pauseDays; day++) {
    const [top, bottom] = [upper, lower].map(([first, last]) =>
      priceAt(first + ((last - first) * day) / pauseDays),
    );
    const within = (least, most) => bottom + (top - bottom) * (least + (most - least) * random());
    rows.push([within(0.25, 0.65), within(0.88, 1), within(0, 0.12), within(0.25, 0.65)]);
  }
  for (const close of after.map(priceAt)) {
    const open = rows.at(-1)[3];
    rows.push([open, 1.002 * Math.max(open, close), 0.998 * Math.min(open, close), close]);
  }
  return barsFromRows(rows);
}

/**
 * A rise to a high, a base of `days` bars, and then the `[bars later, level]` legs of `after`. Levels run from 1 at
 * that high to 0 at `depth` of the price under it; `corners` are `[share of the base, level]`. Volume dries up.
 */
export function plantBase({ before = 0, corners, after }, { days, depth }, seed) {
  const path = [
    [0, before],
    [BASE_START - 30, before],
    [BASE_START, 1],
  ];
  for (const [share, level] of corners) path.push([BASE_START + share * days, level]);
  for (const [bars, level] of after) path.push([path.at(-1)[0] + bars, level]);
  const priced = path.map(([bar, level]) => [bar, BASE * (1 - depth * (1 - level))]);
  const bars = barsAlong(priced, { seed, noise: 0.008 });
  return {
    ...bars,
    volume: bars.volume.map((shares, bar) => shares / (1 + (3 * Math.max(0, bar - BASE_START)) / days)),
  };
}

/** The corners of a bowl: a `power` of 1 is a V, 2 a parabola, and more has a flatter floor. */
export const bowlCorners = (power) =>
  Array.from({ length: 40 }, (_, step) => [(step + 1) / 40, Math.abs((step + 1) / 20 - 1) ** power]);
