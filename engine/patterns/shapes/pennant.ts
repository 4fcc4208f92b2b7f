import { pausesOf, type Pause } from '@/engine/patterns/bases/pause';
import { pauseShape, POLE_AND_PAUSE } from '@/engine/patterns/bases/pauseShape';
import { mark, type PatternDetector } from '@/engine/patterns/core';
import { exceeds } from '@/engine/series';

const RULE = {
  ...POLE_AND_PAUSE,
  /** Its first width against the pole. */
  maxMouthPct: 65,
};

/** It may lean against the pole, but hardly with it. */
const TILT = { min: -1.6, max: 1.1 };

/** 0 when the lines close in equally, 1 when the upper one is level, and -1 when the lower one is. */
function tiltOf({ upper, lower }: Pause): number {
  return (lower.slope + upper.slope) / (lower.slope - upper.slope);
}

/** Price must touch both lines early on. Otherwise it slid and then levelled off, and the mouth is empty. */
function fillsMouth({ top, lastBar, upperEdge, lowerEdge }: Pause): boolean {
  return 2 * (Math.max(upperEdge[0].bar, lowerEdge[0].bar) - top.bar) <= lastBar - top.bar;
}

function isPennant(pause: Pause): boolean {
  const { pole, mouth, tapers } = pause;
  return (
    tapers &&
    !exceeds(100 * mouth, RULE.maxMouthPct * pole.height) &&
    !exceeds(TILT.min, tiltOf(pause)) &&
    !exceeds(tiltOf(pause), TILT.max) &&
    fillsMouth(pause)
  );
}

/** A steep pole, then a short pause that narrows into a small triangle. */
export const pennant: PatternDetector = {
  upright: 'bull_pennant',
  mirrored: 'bear_pennant',
  thresholds: RULE,
  find: (side) =>
    pausesOf(side)
      .filter(isPennant)
      .map((pause) => pauseShape(side, pause, mark(Math.abs(tiltOf(pause)), 2.5, 0))),
};
