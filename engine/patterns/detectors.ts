import type { PatternDetector } from './core';
import { doubleBottom } from './shapes/doubleBottom';

/**
 * Every chart-pattern detector. Those in one family are rival readings of a stretch of chart, which holds only
 * one of them at a time; when two are first seen on the same bar, the one listed first wins.
 */
export const PATTERN_FAMILIES: readonly (readonly PatternDetector[])[] = [
  // Reversals at a neckline
  [doubleBottom],
];
