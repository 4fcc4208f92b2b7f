import type { SignalKey } from '@/domain/signals';
import { computeIndicators } from '@/engine/indicators';
import type { Series } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { averages } from './averages';
import { bollinger } from './bollinger';
import { disparity } from './disparity';
import { divergence } from './divergence';
import { macdCross } from './macdCross';
import { rsiZone } from './rsiZone';
import { volumeSurge } from './volumeSurge';
import { yearExtreme } from './yearExtreme';

const CONDITIONS = [
  rsiZone,
  divergence,
  macdCross,
  bollinger,
  disparity(20),
  disparity(60),
  volumeSurge,
  yearExtreme,
  averages,
];

export const CONDITION_THRESHOLDS: Partial<Record<SignalKey, Thresholds>> = Object.fromEntries(
  CONDITIONS.flatMap(({ types, thresholds }) => types.map((type) => [type, thresholds])),
);

/** Every indicator and trend signal in a stock's history. */
export function detectConditions(series: Series): Detection[] {
  const indicators = computeIndicators(series.upright.close);
  return ([] as Detection[]).concat(...CONDITIONS.map((condition) => condition.detect(series, indicators)));
}
