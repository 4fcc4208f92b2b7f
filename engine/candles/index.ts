import type { BarAnchor, SignalKey } from '@/domain/signals';
import type { Series, Side } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { DECLINE, declineEndingIn, followsDecline } from './decline';
import { isUnbroken } from './measure';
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

/** These count only at the end of a decline. */
const REVERSALS = [hammer, invertedHammer, dragonflyDoji, engulfing, harami, piercingLine, morningStar];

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

/** Adds the reversals that start on `first`. */
function addReversals(side: Side, first: number, detections: Detection[]): void {
  const { readable } = side;
  for (const shape of REVERSALS) {
    const last = first + shape.bars - 1;
    if (last >= readable.length || !shape.matches(side, last)) continue;
    const fallPct = declineEndingIn(side, first, last);
    if (fallPct === undefined || readable[last] === 0 || !isUnbroken(side, first, last)) continue;
    const trend: Record<string, number> =
      side.sign > 0 ? { priorFallPct: fallPct } : { priorRisePct: fallPct };
    detections.push(detectionOf(shape, side, last, trend));
  }
}

/** Every candlestick pattern in a stock's history. */
export function detectCandles({ upright, mirrored }: Series): Detection[] {
  const detections: Detection[] = [];
  for (const side of [upright, mirrored]) {
    for (let bar = 0; bar < side.readable.length; bar++) {
      if (side.readable[bar] === 0) continue;
      if (longCandle.matches(side, bar)) detections.push(detectionOf(longCandle, side, bar));
      if (threeSoldiers.matches(side, bar)) detections.push(detectionOf(threeSoldiers, side, bar));
      if (followsDecline(side, bar)) addReversals(side, bar, detections);
    }
  }
  return detections;
}
