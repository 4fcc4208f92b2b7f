import type { SignalKey } from '@/domain/signals';
import type { Indicators } from '@/engine/indicators';
import type { Series } from '@/engine/series';
import type { Detection, Thresholds } from '@/engine/types';

/** One rule, with the signal types that it gives. */
export interface Condition {
  types: SignalKey[];
  thresholds: Thresholds;
  detect: (series: Series, indicators: Indicators) => Detection[];
}
