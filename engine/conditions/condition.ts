import type { SignalKey } from '@/domain/signals';
import type { Indicators } from '@/engine/indicators';
import type { Series } from '@/engine/series';
import type { Thresholds } from '@/engine/types';

import type { ZoneReading } from './signals';

/** A rule that puts each bar in a zone, with the signal types that it gives. */
export interface Condition {
  types: SignalKey[];
  thresholds: Thresholds;
  read: (series: Series, indicators: Indicators) => ZoneReading[];
}
