import { pausesOf, type Pause } from '@/engine/patterns/bases/pause';
import { pauseShape, POLE_AND_PAUSE } from '@/engine/patterns/bases/pauseShape';
import { balance, mark, type PatternDetector } from '@/engine/patterns/core';
import { exceeds } from '@/engine/series';

const RULE = {
  ...POLE_AND_PAUSE,
  /** Its latest width against its first. */
  maxFlarePct: 170,
  /** How far it may drift the pole's way, against the pole. */
  maxDriftPct: 3,
};

function isFlag({ pole, lastBar, upper, lower, mouth, gap, tapers }: Pause): boolean {
  const drift = ((upper.slope + lower.slope) / 2) * (lastBar - pole.topBar);
  return (
    !tapers &&
    !exceeds(100 * gap, RULE.maxFlarePct * mouth) &&
    !exceeds(100 * drift, RULE.maxDriftPct * pole.height)
  );
}

/** A steep pole, then a short pause between near-parallel lines that lie level or lean against it. */
export const flag: PatternDetector = {
  upright: 'bull_flag',
  mirrored: 'bear_flag',
  thresholds: RULE,
  find: (side) =>
    pausesOf(side)
      .filter(isFlag)
      .map((pause) => pauseShape(side, pause, mark(balance(pause.mouth, pause.gap), 0.25, 0.95))),
};
