import { clamp } from '@/utils/numbers';

import type { Company } from './companies';
import type { Planting } from './planting';
import type { Random } from './random';
import { levelAt } from './shapes';

/** A stock's days before ticks, limits and corporate actions. */
export interface Course {
  /** The logarithm of the adjusted close, from an arbitrary start. */
  level: Float64Array;
  /** How busy each day is, 1 being ordinary. It scales the day's range and volume. */
  activity: Float64Array;
}

/** The volatility of a stock that follows its market and sector one for one. */
const TYPICAL_VOLATILITY = 0.022;
/** A slow pull to the starting level keeps prices in range over decades. */
const PULL = 0.002;
const NEWS_CHANCE = 0.012;
/** A pattern is at most about half as tall as its low price. */
const MAX_HEIGHT = 0.4;

/** Daily moves with calm and rough spells, for a market or a sector. */
export function drawFactor(dayCount: number, volatility: number, random: Random): Float64Array {
  let roughness = 0;
  return Float64Array.from({ length: dayCount }, () => {
    roughness = 0.95 * roughness + 0.09 * random.bell();
    return volatility * Math.exp(roughness) * random.bell();
  });
}

/** Trading dries up as a pattern forms, and bursts at its breakout. */
function plantedActivity({ start, breakout }: Planting, day: number): number {
  if (day <= start) return 1.15;
  if (day < breakout) return 1.05 - (0.4 * (day - start)) / (breakout - start);
  return 1.05 + 0.6 / (1 + day - breakout);
}

/** A random walk on the moves of the stock's market and sector, bent along each planted shape. */
export function drawCourse(
  { volatility }: Company,
  sharedMoves: Float64Array,
  plantings: readonly Planting[],
  random: Random,
): Course {
  const level = new Float64Array(sharedMoves.length);
  const activity = new Float64Array(sharedMoves.length).fill(1);
  const beta = Math.min(1, volatility / TYPICAL_VOLATILITY + 0.05) * random.between(0.8, 1.4);
  let roughness = 0;
  let stray = 0;
  let next = 0;

  for (let day = 1; day < level.length; day++) {
    if (day === plantings[next]?.to) next++;
    const planting = plantings[next];
    if (planting && day > planting.from) {
      const { shape, from, start, end } = planting;
      const height = clamp(planting.height * volatility, -MAX_HEIGHT, MAX_HEIGHT);
      const rise = levelAt(shape, (day - start) / (end - start)) - shape.corners[0][1];
      activity[day] = plantedActivity(planting, day);
      stray = 0.3 * stray + 0.4 * activity[day] * (volatility * random.bell() + beta * sharedMoves[day]);
      level[day] = level[from] + height * rise + stray;
    } else {
      const isNews = random.chance(NEWS_CHANCE);
      roughness = 0.9 * roughness + 0.08 * random.bell() + (isNews ? 0.3 : -0.01);
      activity[day] = Math.exp(roughness) * (isNews ? 1.8 : 1);
      const ownMove = volatility * activity[day] * random.bell() * (isNews ? 1.8 : 1);
      level[day] = level[day - 1] * (1 - PULL) + beta * sharedMoves[day] + ownMove;
    }
  }
  return { level, activity };
}
