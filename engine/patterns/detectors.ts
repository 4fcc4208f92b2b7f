import type { PatternDetector } from './core';
import { ascendingTriangle } from './shapes/ascendingTriangle';
import { cupHandle } from './shapes/cupHandle';
import { doubleBottom } from './shapes/doubleBottom';
import { fallingWedge } from './shapes/fallingWedge';
import { flag } from './shapes/flag';
import { inverseHeadShoulders } from './shapes/inverseHeadShoulders';
import { pennant } from './shapes/pennant';
import { rectangle } from './shapes/rectangle';
import { risingChannel } from './shapes/risingChannel';
import { roundingBottom } from './shapes/roundingBottom';
import { symmetricalTriangle } from './shapes/symmetricalTriangle';
import { tripleBottom } from './shapes/tripleBottom';
import { vcp } from './shapes/vcp';

/**
 * Every chart-pattern detector. Those in one family are rival readings of a stretch of chart, which holds only
 * one of them at a time; when two are first seen on the same bar, the one listed first wins.
 */
export const PATTERN_FAMILIES: readonly (readonly PatternDetector[])[] = [
  // Reversals at a neckline
  [inverseHeadShoulders, tripleBottom, doubleBottom],
  // Swings between two lines
  [rectangle, ascendingTriangle, symmetricalTriangle, fallingWedge, risingChannel],
  // Pauses after a pole
  [pennant, flag],
  // Bases. One stretch can be all three: a cup is a bowl, and its handle a contraction.
  [cupHandle],
  [roundingBottom],
  [vcp],
];
