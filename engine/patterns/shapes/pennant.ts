import type { Pause } from '@/engine/patterns/bases/pause';
import { amongPauses, POLE_AND_PAUSE } from '@/engine/patterns/bases/pauseShape';
import { mark, priceOn, type PatternDetector } from '@/engine/patterns/core';
import { exceeds, lowestPoint, type Side } from '@/engine/series';

const RULE = {
  ...POLE_AND_PAUSE,
  /** Its first width against the pole. */
  maxMouthPct: 80,
  /** How much of that width price may leave empty in the first third of its days. */
  maxEmptyPct: 22,
};

/** It may lean against the pole, but hardly with it. */
const MAX_TILT = 1.1;

/** 0 when the lines close in equally, 1 when the upper one is level, and -1 when the lower one is. */
function tiltOf({ upper, lower }: Pause): number {
  return (lower.slope + upper.slope) / (lower.slope - upper.slope);
}

/** A slide that then levels off also fits between converging lines, but leaves their mouth empty. */
function fillsMouth(side: Side, { top, lastBar, upperEdge, lowerEdge, lower, mouth }: Pause): boolean {
  const days = lastBar - top.bar;
  const earlyLow = lowestPoint(side, top.bar + 1, top.bar + Math.floor(days / 3));
  return (
    2 * (Math.max(upperEdge[0].bar, lowerEdge[0].bar) - top.bar) <= days &&
    !exceeds(earlyLow.price, priceOn(lower, earlyLow.bar) + (RULE.maxEmptyPct / 100) * mouth)
  );
}

function isPennant(pause: Pause, side: Side): boolean {
  const { pole, mouth, tapers } = pause;
  return (
    tapers &&
    !exceeds(100 * mouth, RULE.maxMouthPct * pole.height) &&
    !exceeds(tiltOf(pause), MAX_TILT) &&
    fillsMouth(side, pause)
  );
}

/** A steep pole, then a short pause that narrows into a small triangle. */
export const pennant: PatternDetector = {
  upright: 'bull_pennant',
  mirrored: 'bear_pennant',
  thresholds: RULE,
  find: amongPauses(isPennant, (pause) => mark(Math.abs(tiltOf(pause)), 2.5, 0)),
};
