import type { BarAnchor, SignalKey } from '@/domain/signals';
import type { Series, Side } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { DECLINE, declineEndingIn } from './decline';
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

const SHAPES = [
  hammer,
  invertedHammer,
  engulfing,
  harami,
  piercingLine,
  morningStar,
  threeSoldiers,
  dragonflyDoji,
  longCandle,
];

export const CANDLE_THRESHOLDS: Partial<Record<SignalKey, Thresholds>> = Object.fromEntries(
  SHAPES.flatMap(({ upright, mirrored, reverses, thresholds }) =>
    [upright, mirrored].map((type) => [type, reverses ? { ...DECLINE, ...thresholds } : thresholds]),
  ),
);

/** The detection for candles that have the shape, if they fall on consecutive days and in the right place. */
function inContext(shape: CandleShape, side: Side, last: number): Detection | undefined {
  const first = last - shape.bars + 1;
  if (side.day[last] - side.day[first] !== last - first) return undefined;
  const fallPct = shape.reverses ? declineEndingIn(side, first, last) : 0;
  if (fallPct === undefined) return undefined;

  const isUpright = side.sign > 0;
  const figures = shape.figures(side, last);
  if (shape.reverses) figures[isUpright ? 'priorFallPct' : 'priorRisePct'] = fallPct;
  const anchors: BarAnchor[] = [];
  for (let bar = first; bar <= last; bar++)
    anchors.push({ bar, price: side.sign * side.close[bar], role: 'candle' });
  const type = isUpright ? shape.upright : shape.mirrored;
  return { type, direction: side.direction, since: last, at: last, anchors, figures };
}

/** Every candlestick pattern in a stock's history. */
export function detectCandles({ upright, mirrored }: Series): Detection[] {
  const detections: Detection[] = [];
  for (const side of [upright, mirrored]) {
    const { readable } = side;
    for (const shape of SHAPES) {
      for (let bar = 0; bar < readable.length; bar++) {
        const detection = readable[bar] && shape.matches(side, bar) && inContext(shape, side, bar);
        if (detection) detections.push(detection);
      }
    }
  }
  return detections;
}
