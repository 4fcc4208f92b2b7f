import type { BarAnchor, SignalKey } from '@/domain/signals';
import type { Series, Side } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { barsAfterDecline, DECLINE, declineEndingIn } from './decline';
import { fallOf, isSolid, isUnbroken } from './measure';
import type { CandleShape } from './shape';
import { dragonflyDoji } from './shapes/dragonflyDoji';
import { engulfing } from './shapes/engulfing';
import { hammer } from './shapes/hammer';
import { harami } from './shapes/harami';
import { invertedHammer } from './shapes/invertedHammer';
import { longCandle } from './shapes/longCandle';
import { morningStar } from './shapes/morningStar';
import { piercingLine } from './shapes/piercingLine';
import { threeSoldiers } from './shapes/threeSoldiers';

/** One candle that is mostly shadow. */
const PINS = [hammer, invertedHammer, dragonflyDoji];
/** A falling candle and the answer to it. */
const ANSWERS = [engulfing, harami, piercingLine, morningStar];
/** These count only at the end of a decline. */
const REVERSALS = [...PINS, ...ANSWERS];
const MOST_BARS = Math.max(...REVERSALS.map(({ bars }) => bars));

export const CANDLE_THRESHOLDS: Partial<Record<SignalKey, Thresholds>> = Object.fromEntries(
  [...REVERSALS, threeSoldiers, longCandle].flatMap((shape) => {
    const thresholds = REVERSALS.includes(shape) ? { ...DECLINE, ...shape.thresholds } : shape.thresholds;
    return [shape.upright, shape.mirrored].map((type) => [type, thresholds]);
  }),
);

function detectionOf(
  shape: CandleShape,
  side: Side,
  last: number,
  context?: Record<string, number>,
): Detection {
  const anchors: BarAnchor[] = [];
  for (let bar = last - shape.bars + 1; bar <= last; bar++) {
    anchors.push({ bar, price: side.sign * side.close[bar], role: 'candle' });
  }
  const type = side.sign > 0 ? shape.upright : shape.mirrored;
  const figures = Object.assign(shape.figures(side, last), context);
  return { type, direction: side.direction, since: last, at: last, anchors, figures };
}

/** Adds those of `shapes` that start on `first`. */
function addReversals(shapes: CandleShape[], side: Side, first: number, detections: Detection[]): void {
  const { readable } = side;
  for (const shape of shapes) {
    const last = first + shape.bars - 1;
    if (last >= readable.length || !shape.matches(side, last)) continue;
    const fallPct = declineEndingIn(side, first, last);
    if (fallPct === undefined || readable[last] === 0 || !isUnbroken(side, first, last)) continue;
    const trend: Record<string, number> =
      side.sign > 0 ? { priorFallPct: fallPct } : { priorRisePct: fallPct };
    detections.push(detectionOf(shape, side, last, trend));
  }
}

function addAfterDeclines(side: Side, fromBar: number, detections: Detection[]): void {
  for (const first of barsAfterDecline(side, fromBar - MOST_BARS + 1)) {
    if (!isSolid(side, first)) addReversals(PINS, side, first, detections);
    if (fallOf(side, first) > 0) addReversals(ANSWERS, side, first, detections);
  }
}

/** Adds the shapes that end on a rising candle, which a bar is on only one of the `sides`. */
function addSurges(sides: Side[], fromBar: number, detections: Detection[]): void {
  const { open, close, readable } = sides[0];
  for (let bar = Math.max(0, fromBar); bar < readable.length; bar++) {
    if (readable[bar] === 0) continue;
    const side = sides[Number(close[bar] < open[bar])];
    if (longCandle.matches(side, bar)) detections.push(detectionOf(longCandle, side, bar));
    if (threeSoldiers.matches(side, bar)) detections.push(detectionOf(threeSoldiers, side, bar));
  }
}

/** Every candlestick pattern in a stock's history that ends on `fromBar` or later. */
export function detectCandles({ upright, mirrored }: Series, fromBar = 0): Detection[] {
  const detections: Detection[] = [];
  const sides = [upright, mirrored];
  addSurges(sides, fromBar, detections);
  for (const side of sides) addAfterDeclines(side, fromBar, detections);
  return detections.filter(({ at }) => at >= fromBar);
}
