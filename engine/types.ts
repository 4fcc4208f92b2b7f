import type { BarAnchor, Direction, PatternLevels, QualityParts, SignalKey } from '@/domain/signals';

/** One stock's adjusted bars, oldest first. Untraded days are absent. */
export interface Bars {
  /** Each bar's position among the market's trading days; a step above 1 is a halt. */
  day: Int32Array;
  open: Float64Array;
  high: Float64Array;
  low: Float64Array;
  close: Float64Array;
  volume: Float64Array;
}

/**
 * Where a chart pattern stands after the last bar. `invalidated` and `expired` end a pattern that never
 * completed; a completed one stays `completed`, and gains `failedAt` if its breakout fails.
 */
export type PatternState = 'forming' | 'completed' | 'invalidated' | 'expired';

export interface PatternLife {
  state: PatternState;
  /** The first and last turning point. */
  startBar: number;
  endBar: number;
  /** The bar that invalidated or expired it. */
  droppedAt?: number;
  /** The bar that closed beyond the invalidation level after completion. */
  failedAt?: number;
  qualityParts: QualityParts;
  levels: PatternLevels;
}

/** A signal in bar positions. A stock has at most one of a type with a given `since`. */
export interface Detection {
  type: SignalKey;
  direction: Direction;
  /** The bar at whose close it could first be known. */
  since: number;
  /** The bar of `occurredOn`; for a dropped pattern, the last bar on which it was forming. */
  at: number;
  anchors: BarAnchor[];
  /** Measurements under the rule, free of the price scale and unrounded. */
  figures?: Record<string, number>;
  pattern?: PatternLife;
}

/** A detector's named thresholds, in the units in which its `rule.<key>` message quotes them. */
export type Thresholds = Readonly<Record<string, number>>;
