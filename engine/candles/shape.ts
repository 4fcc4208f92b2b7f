import type { SignalKey } from '@/domain/signals';
import type { Side } from '@/engine/series';
import type { Thresholds } from '@/engine/types';

/** A bullish candlestick pattern, which on mirrored prices is its bearish twin. */
export interface CandleShape {
  upright: SignalKey;
  mirrored: SignalKey;
  /** How many candles it takes. */
  bars: number;
  thresholds: Thresholds;
  /** Whether the candles that end on `bar` have the shape. Sizes are judged by the average range before them. */
  matches(side: Side, bar: number): boolean;
  figures(side: Side, bar: number): Record<string, number>;
}
