import type { BarPoint } from '@/domain/signals';
import { lineThrough, oncePer, priceOn, type Line } from '@/engine/patterns/core';
import { exceeds, type Side } from '@/engine/series';

import { edgeAround, type Edge } from './edge';
import { poleInto, type Pole } from './pole';
import { tipOf } from './tips';

export const PAUSE_RULE = {
  minPauseDays: 4,
  maxPauseDays: 15,
  /** How much of the pole a close may give back. */
  maxRetracePct: 50,
  /** The distance between its lines, halfway along, against the pole. */
  maxWidthPct: 50,
  /** How much of the room between the lines the candles must take up. */
  minFillPct: 50,
  /** It tapers when its latest width is at most this share of its first. */
  maxTaperPct: 55,
};

/** How many points past a limit a pause may go once it is known, so that its reading does not flicker. */
const SLACK = { width: 5, fill: 6, taper: 10 };

/** How long the lines stand if they cannot be redrawn around a newer bar. */
export const LINGER_BARS = 2;
/** Once the lower line falls at this share of the upper one's rate, the eye sees a flag, however it narrows. */
const WEDGE_SLOPE_SHARE = 0.2;
/** A chartist draws through a stray wick: one longer than this share of the pole. */
const WICK_SHARE = 0.15;
/** A level pause may close this share of the pole above its top. Any more, and the pole is still growing. */
const OVERRUN_SHARE = 0.04;

/** The days after a pole, up to `lastBar`, between two lines. */
export interface Pause {
  pole: Pole;
  top: BarPoint;
  lastBar: number;
  lowest: number;
  upperEdge: Edge;
  lowerEdge: Edge;
  upper: Line;
  lower: Line;
  /** The distance between the lines at the pole's top, and on the last bar. */
  mouth: number;
  gap: number;
  fillPct: number;
  tapers: boolean;
}

/** The pause whose bars reach to `highs`, from the pole's top on, and to `lows`, from the bar after it. */
function enclose(pole: Pole, highs: number[], lows: number[], before: Pause | undefined): Pause | undefined {
  const { topBar, height } = pole;
  const lastBar = topBar + lows.length;
  const upperEdge = edgeAround(highs, topBar, 1);
  const lowerEdge = edgeAround(lows, topBar + 1, -1);
  const upper = lineThrough(upperEdge[0], upperEdge[1]);
  const lower = lineThrough(lowerEdge[0], lowerEdge[1]);
  const mouth = priceOn(upper, topBar) - priceOn(lower, topBar);
  const gap = priceOn(upper, lastBar) - priceOn(lower, lastBar);
  const width = (mouth + gap + upper.slope - lower.slope) / 2;
  const hasRoom = exceeds(priceOn(upper, lastBar + 1), priceOn(lower, lastBar + 1));
  const maxWidthPct = PAUSE_RULE.maxWidthPct + (before ? SLACK.width : 0);
  if (!hasRoom || exceeds(100 * width, maxWidthPct * height)) return undefined;

  let filled = 0;
  let lowest = Infinity;
  for (let day = 0; day < lows.length; day++) {
    filled += highs[day + 1] - lows[day];
    lowest = Math.min(lowest, lows[day]);
  }
  const fillPct = (100 * filled) / (width * lows.length);
  if (exceeds(PAUSE_RULE.minFillPct - (before ? SLACK.fill : 0), fillPct)) return undefined;
  const top = { bar: topBar, price: highs[0] };
  const leeway = before ? SLACK.taper * (before.tapers ? 1 : -1) : 0;
  const bothFall = exceeds((WEDGE_SLOPE_SHARE * upper.slope) / height, lower.slope / height);
  const tapers = !bothFall && !exceeds(100 * gap, (PAUSE_RULE.maxTaperPct + leeway) * mouth);
  return { pole, top, lastBar, lowest, upperEdge, lowerEdge, upper, lower, mouth, gap, fillPct, tapers };
}

export function deepestAllowed({ foot, height }: Pole): number {
  return foot.price + height * (1 - PAUSE_RULE.maxRetracePct / 100);
}

export function lastBreakoutBar(top: BarPoint): number {
  return top.bar + PAUSE_RULE.maxPauseDays + 1;
}

function breaksOut({ close }: Side, { upper, lastBar }: Pause, bar: number): boolean {
  return (
    bar - lastBar <= LINGER_BARS &&
    exceeds(close[bar], priceOn(upper, bar)) &&
    exceeds(close[bar], close[bar - 1])
  );
}

/** The pause as it stands on each day, until price breaks out of it or gives back too much. */
function followPause(side: Side, pole: Pole): Pause[] {
  const { topBar, height } = pole;
  const wick = WICK_SHARE * height;
  const highs = [tipOf(side, topBar, 1, wick)];
  const lows: number[] = [];
  const pauses: Pause[] = [];
  const finalBar = Math.min(topBar + PAUSE_RULE.maxPauseDays, side.close.length - 1);
  for (let bar = topBar + 1; bar <= finalBar; bar++) {
    const close = side.close[bar];
    if (exceeds(deepestAllowed(pole), close) || exceeds(close, highs[0] + OVERRUN_SHARE * height)) break;
    if (pauses.some((pause) => breaksOut(side, pause, bar))) break;
    highs.push(tipOf(side, bar, 1, wick));
    lows.push(tipOf(side, bar, -1, wick));
    const pause = lows.length >= PAUSE_RULE.minPauseDays && enclose(pole, highs, lows, pauses.at(-1));
    if (pause) pauses.push(pause);
  }
  return pauses;
}

function readingsOf(side: Side, fromBar: number): Pause[] {
  const readings: Pause[] = [];
  for (const top of side.peaks) {
    const pole = lastBreakoutBar(top) >= fromBar && poleInto(side, top);
    if (pole) readings.push(...followPause(side, pole));
  }
  return readings;
}

/** Every pause on every day. Of two poles that share days, only the one whose pause is seen first counts. */
export const pausesOf = oncePer((side: Side, fromBar: number): Pause[] => {
  const pauses: Pause[] = [];
  // Whether a recent pause counts depends on the ones before it.
  if (fromBar > 0 && readingsOf(side, fromBar).length === 0) return pauses;
  for (const pause of readingsOf(side, 0).sort((a, b) => a.lastBar - b.lastBar)) {
    const latest = pauses.at(-1);
    if (!latest || latest.pole === pause.pole || latest.top.bar <= pause.pole.foot.bar) pauses.push(pause);
  }
  return pauses;
});
