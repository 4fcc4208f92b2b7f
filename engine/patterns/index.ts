import type { SignalKey } from '@/domain/signals';
import type { Series } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { detectFamily } from './core';
import { PATTERN_FAMILIES } from './detectors';

export const PATTERN_THRESHOLDS: Partial<Record<SignalKey, Thresholds>> = Object.fromEntries(
  PATTERN_FAMILIES.flat().flatMap(({ upright, mirrored = upright, thresholds }) => [
    [upright, thresholds],
    [mirrored, thresholds],
  ]),
);

/** Every chart pattern that was forming or broke out on `fromBar` or later, each in its last state. */
export function detectPatterns(series: Series, fromBar = 0): Detection[] {
  const detections: Detection[] = [];
  if (!series.upright.readable.includes(1)) return detections;
  for (const family of PATTERN_FAMILIES) detections.push(...detectFamily(family, series, fromBar));
  return detections;
}
