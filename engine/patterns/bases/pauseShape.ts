import {
  anchorAt,
  levelLine,
  mark,
  priceOn,
  SIZE_LIMITS,
  type PatternDetector,
  type Shape,
} from '@/engine/patterns/core';
import { lowestClose, meanVolume, percentMove, type Side } from '@/engine/series';

import { deepestAllowed, lastBreakoutBar, LINGER_BARS, PAUSE_RULE, pausesOf, type Pause } from './pause';
import { POLE_RULE } from './pole';

/** What flags and pennants share. The pause's length limits them, not the span of their turning points. */
export const POLE_AND_PAUSE = {
  ...SIZE_LIMITS,
  minDays: 1,
  ...POLE_RULE,
  ...PAUSE_RULE,
  /** A close this far under the pause, against the pole, ends it. A smaller slip only redraws the lines. */
  maxSlipPct: 10,
};

/** A flag or pennant as it stands on one day. */
function pauseShape(side: Side, pause: Pause, symmetry: number): Shape {
  const { pole, top, lastBar, lowest, upperEdge, lowerEdge, upper, lower, fillPct } = pause;
  const { foot, height, range } = pole;
  const trough = lowerEdge[1];
  const slipped = Math.min(lowest, priceOn(lower, lastBar + 1)) - (POLE_AND_PAUSE.maxSlipPct / 100) * height;
  const volumeShare = meanVolume(side, top.bar + 1, lastBar) / meanVolume(side, foot.bar + 1, top.bar);
  const givenBack = foot.price + height - lowestClose(side, top.bar + 1, lastBar).price;
  return {
    seenAt: lastBar,
    startBar: top.bar,
    endBar: trough.bar,
    anchors: [
      anchorAt(foot, 'pole'),
      anchorAt(top, 'peak'),
      anchorAt(trough, 'trough'),
      anchorAt(upperEdge[0], 'upper'),
      anchorAt(upperEdge[1], 'upper'),
      anchorAt(lowerEdge[0], 'lower'),
      anchorAt(lowerEdge[1], 'lower'),
    ],
    trigger: upper,
    invalidation: levelLine({ bar: lastBar, price: Math.max(slipped, deepestAllowed(pole)) }),
    height,
    staleAfter: Math.min(lastBar + LINGER_BARS, lastBreakoutBar(top)),
    qualityParts: {
      fit: mark(fillPct, 30, 85),
      symmetry,
      trend: mark(height / range, 1.5, 8),
      volume: mark(volumeShare, 1.3, 0.2),
    },
    figures: {
      polePct: percentMove(foot.price, foot.price + height),
      poleDays: top.bar - foot.bar,
      pauseDays: lastBar - top.bar,
      retracePct: (100 * Math.max(0, givenBack)) / height,
    },
  };
}

/** A finder for one kind of pause. */
export function amongPauses(
  isOfKind: (pause: Pause, side: Side) => boolean,
  symmetryOf: (pause: Pause) => number,
): PatternDetector['find'] {
  return (side, fromBar) => {
    const shapes: Shape[] = [];
    for (const pause of pausesOf(side, fromBar)) {
      if (isOfKind(pause, side)) shapes.push(pauseShape(side, pause, symmetryOf(pause)));
    }
    return shapes;
  };
}
