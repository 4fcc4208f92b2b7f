import type { BarAnchor, SignalKey } from '@/domain/signals';
import type { Series, Side } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { DECLINE, declineEndingIn, followsDecline } from './decline';
import { atLeast, isUnbroken } from './measure';
import { isMostlyShadow } from './pin';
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
/** The smallest fall that any of the answers starts with. */
const MIN_ANSWERED_RANGES = Math.min(...ANSWERS.map(({ thresholds }) => thresholds.minFirstBodyRanges));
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

/** Every candlestick pattern in a stock's history that ends on `fromBar` or later. */
export function detectCandles({ upright, mirrored }: Series, fromBar = 0): Detection[] {
  const detections: Detection[] = [];
  const { open, close, atr, readable } = upright;
  for (let bar = Math.max(0, fromBar - MOST_BARS + 1); bar < readable.length; bar++) {
    if (readable[bar] === 0) continue;
    const rise = close[bar] - open[bar];
    // A candle rises on one side and falls on the other.
    const rising = rise < 0 ? mirrored : upright;
    const falling = rise < 0 ? upright : mirrored;
    if (isMostlyShadow(upright, bar)) {
      if (followsDecline(upright, bar)) addReversals(PINS, upright, bar, detections);
      if (followsDecline(mirrored, bar)) addReversals(PINS, mirrored, bar, detections);
    } else {
      if (longCandle.matches(rising, bar)) detections.push(detectionOf(longCandle, rising, bar));
      if (threeSoldiers.matches(rising, bar)) detections.push(detectionOf(threeSoldiers, rising, bar));
    }
    if (atLeast(Math.abs(rise), MIN_ANSWERED_RANGES * atr[bar - 1]) && followsDecline(falling, bar))
      addReversals(ANSWERS, falling, bar, detections);
  }
  return detections.filter(({ at }) => at >= fromBar);
}
