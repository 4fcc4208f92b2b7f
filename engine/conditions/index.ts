import type { SignalKey } from '@/domain/signals';
import { computeIndicators } from '@/engine/indicators';
import type { Series } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

import { averages } from './averages';
import { bollinger } from './bollinger';
import { disparity } from './disparity';
import { DIVERGENCE_THRESHOLDS, findDivergences } from './divergence';
import { macdCross } from './macdCross';
import { rsiZone } from './rsiZone';
import { addZoneSignals } from './signals';
import { volumeSurge } from './volumeSurge';
import { yearExtreme } from './yearExtreme';

const CONDITIONS = [
  rsiZone,
  macdCross,
  bollinger,
  disparity(20),
  disparity(60),
  volumeSurge,
  yearExtreme,
  averages,
];

export const CONDITION_THRESHOLDS: Partial<Record<SignalKey, Thresholds>> = {
  ...DIVERGENCE_THRESHOLDS,
  ...Object.fromEntries(
    CONDITIONS.flatMap(({ types, thresholds }) => types.map((type) => [type, thresholds])),
  ),
};

/** Every indicator and trend signal in a stock's history that is dated `fromBar` or later. */
export function detectConditions(series: Series, fromBar = 0): Detection[] {
  const { upright, mirrored } = series;
  const indicators = computeIndicators(upright.close);
  const found = findDivergences(upright, indicators.rsi, fromBar).concat(
    findDivergences(mirrored, indicators.rsi, fromBar),
  );
  for (const { read } of CONDITIONS) {
    for (const reading of read(series, indicators)) addZoneSignals(reading, upright.close, fromBar, found);
  }
  return found;
}
