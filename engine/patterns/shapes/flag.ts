import type { Pause } from '@/engine/patterns/bases/pause';
import { amongPauses, POLE_AND_PAUSE } from '@/engine/patterns/bases/pauseShape';
import { balance, mark, type PatternDetector } from '@/engine/patterns/core';
import { exceeds } from '@/engine/series';

const RULE = {
  ...POLE_AND_PAUSE,
  /** Its latest width against its first. */
  maxFlarePct: 140,
  /** How far it may drift the pole's way, against the pole. */
  maxDriftPct: 3,
  /** How fast it may lean the other way, against the pole. A faster fall is a reversal. */
  maxLeanPctADay: 10,
};

function isFlag({ pole, lastBar, upper, lower, mouth, gap, tapers }: Pause): boolean {
  const climbPctADay = (100 * (upper.slope + lower.slope)) / 2 / pole.height;
  return (
    !tapers &&
    !exceeds(100 * gap, RULE.maxFlarePct * mouth) &&
    !exceeds(climbPctADay * (lastBar - pole.topBar), RULE.maxDriftPct) &&
    !exceeds(-climbPctADay, RULE.maxLeanPctADay)
  );
}

/** A steep pole, then a short pause between near-parallel lines that lie level or lean against it. */
export const flag: PatternDetector = {
  upright: 'bull_flag',
  mirrored: 'bear_flag',
  thresholds: RULE,
  find: amongPauses(isFlag, ({ mouth, gap }) => mark(balance(mouth, gap), 0.25, 0.95)),
};
