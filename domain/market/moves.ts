import dayjs from 'dayjs';

import type { ClosePoint } from './series';
import type { Stock } from './stock';

export const PERIOD_MONTHS = [1, 3, 6, 12] as const;
export type PeriodMonths = (typeof PERIOD_MONTHS)[number];

/** A line's latest months, starting on the close that they are measured from. */
export function lastMonths(points: ClosePoint[], months: number): ClosePoint[] {
  if (points.length === 0) return points;
  const start = dayjs(points[points.length - 1].date)
    .subtract(months, 'month')
    .format('YYYY-MM-DD');
  return points.slice(Math.max(0, points.findIndex(({ date }) => date > start) - 1));
}

export interface Move {
  points: number;
  percent: number;
}

export function moveBetween(from: ClosePoint, to: ClosePoint): Move {
  return { points: to.close - from.close, percent: (to.close / from.close - 1) * 100 };
}

/** A line's move on its last day. It is unknown when the line lacks the trading day before. */
export function dayMove(points: ClosePoint[], tradingDates: readonly string[]): Move | undefined {
  if (points.length < 2) return undefined;
  const [before, last] = points.slice(-2);
  const skipsADay = tradingDates.some((date) => date > before.date && date < last.date);
  return skipsADay ? undefined : moveBetween(before, last);
}

export type Breadth = Record<'rising' | 'flat' | 'falling', number>;

/** Counts the stocks that traded on the day. */
export function breadthOf(stocks: readonly Stock[]): Breadth {
  const breadth = { rising: 0, flat: 0, falling: 0 };
  for (const { traded, changePct } of stocks) {
    if (!traded) continue;
    if (changePct === 0) breadth.flat++;
    else breadth[changePct > 0 ? 'rising' : 'falling']++;
  }
  return breadth;
}
