import type { PatternDetector } from './core';
import { cupHandle } from './shapes/cupHandle';
import { doubleBottom } from './shapes/doubleBottom';
import { flag } from './shapes/flag';
import { pennant } from './shapes/pennant';
import { roundingBottom } from './shapes/roundingBottom';
import { vcp } from './shapes/vcp';

/**
 * Every chart-pattern detector. Those in one family are rival readings of a stretch of chart, which holds only
 * one of them at a time; when two are first seen on the same bar, the one listed first wins.
 */
export const PATTERN_FAMILIES: readonly (readonly PatternDetector[])[] = [
  // Reversals at a neckline
  [doubleBottom],
  // Pauses after a pole
  [pennant, flag],
  // Bases. One stretch can be all three: a cup is a bowl, and its handle a contraction.
  [cupHandle],
  [roundingBottom],
  [vcp],
];
