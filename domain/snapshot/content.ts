import type { Candle, IndexSeries, Sector, SectorTrend, Stock } from '@/domain/market';
import type { Direction, Signal, SignalKey } from '@/domain/signals';

import type { Thumbnail } from './thumbnail';

/** A snapshot holds the signals of this many trading days. */
export const SNAPSHOT_WINDOW_DAYS = 10;

/** The most candles on a chart, and the most points of an index or sector line. */
export const CHART_BARS = 250;

/** Earlier closes carried with a chart; after this many, RSI and MACD have forgotten their start. */
export const WARM_UP_BARS = 250;

export const CHANGE_KINDS = ['completed', 'began', 'failed', 'expired'] as const;

/** What happened to a chart pattern on the snapshot's day. `failed` covers forming and completed ones. */
export interface PatternChange {
  code: string;
  type: SignalKey;
  direction: Direction;
  since: string;
  kind: (typeof CHANGE_KINDS)[number];
}

export const TRACK_HORIZONS = [5, 20] as const;

/** With fewer cases than this, no figure is published. */
export const MIN_TRACK_CASES = 30;

export interface MoveStats {
  /** The share that moved the signal's way, 0–100. */
  itsWayPct: number;
  /** The median price change; a rise is positive whatever the signal's direction. */
  medianPct: number;
}

export interface HorizonRecord {
  days: number;
  cases: number;
  signal: MoveStats;
  /** The same figures for all stocks over the same days. */
  market: MoveStats;
}

export interface SignalRecord {
  type: SignalKey;
  direction: Direction;
  /** Only the horizons with enough cases. */
  horizons: HorizonRecord[];
  /** Of patterns that were seen forming and have since been decided, how many completed this way. */
  completion?: { cases: number; completedPct: number };
}

export interface TrackRecord {
  from: string;
  to: string;
  records: SignalRecord[];
}

/** Everything that one stock's chart needs. */
export interface ChartData {
  code: string;
  /** The day that the data is as of. */
  date: string;
  /** Adjusted, oldest first, at most `CHART_BARS`. */
  candles: Candle[];
  /** Adjusted closes before the first candle, oldest first, at most `WARM_UP_BARS`. */
  warmUp: number[];
  signals: Signal[];
}

/** What a scan finds, before it is packed. */
export interface SnapshotContent {
  date: string;
  /** The market's trading days up to `date`, oldest first, reaching back to every signal's `since`. */
  tradingDates: string[];
  /** Ordered by code. */
  stocks: Stock[];
  signals: Signal[];
  sectors: Sector[];
  sectorTrends: SectorTrend[];
  indices: IndexSeries[];
  changes: PatternChange[];
  trackRecord: TrackRecord;
  /** Under each stock's code, its recent closes; under each chart pattern's signal id, that pattern. */
  thumbnails: Record<string, Thumbnail>;
}
