import type { AnchorRole, BarAnchor, BarPoint, QualityParts, SignalKey } from '@/domain/signals';
import type { Series, Side } from '@/engine/series';
import type { Thresholds } from '@/engine/types';

import type { Line } from './line';

/** The size limits that every pattern shares. Spread them into its thresholds; the life cycle enforces them. */
export const SIZE_LIMITS = { minDays: 15, maxDays: 200, minHeightPct: 4 };

/** One sighting of a bullish shape, in the prices of the side on which it was found. */
export interface Shape {
  /** The bar at whose close it can be known. Nothing in the shape may depend on a later one. */
  seenAt: number;
  /** The first and last turning point. */
  startBar: number;
  endBar: number;
  /** In any order, without the breakout. */
  anchors: BarAnchor[];
  /** A close above this completes it. */
  trigger: Line;
  /** A close below this drops it, or completes an either-way pattern in the other direction. */
  invalidation: Line;
  /** The measured move, as a distance from the trigger. */
  height: number;
  /** The last bar on which it may still be forming or complete. */
  staleAfter: number;
  qualityParts: QualityParts;
  figures: Record<string, number>;
  /** Orders rival drawings of one type that are seen on the same bar; the least flawed is kept. */
  flaws?: number;
  /** A close below this shows that it is getting nowhere, and it expires. */
  staleBelow?: Line;
}

export interface PatternDetector {
  /** The type of a shape found on real prices, and on mirrored ones if it has a twin. */
  upright: SignalKey;
  mirrored?: SignalKey;
  thresholds: Thresholds & typeof SIZE_LIMITS;
  /**
   * Every sighting over the stock's history, though those that are stale before `fromBar` may be left out. A later
   * sighting of a forming pattern refits it.
   */
  find(side: Side, fromBar: number, series: Series): Shape[];
}

/** A shape with the side that it was found on and the type that it has there. */
export interface Sighting {
  type: SignalKey;
  side: Side;
  shape: Shape;
}

export function anchorAt({ bar, price }: BarPoint, role: AnchorRole): BarAnchor {
  return { bar, price, role };
}
