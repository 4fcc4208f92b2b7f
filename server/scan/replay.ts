import type { MarketHistory } from '@/domain/market';
import type { Signal } from '@/domain/signals';
import { detectSignals } from '@/engine';
import type { PatternState } from '@/engine/types';

import { toSignal } from './signals';
import { stockHistories } from './stockHistories';

/** A chart pattern as it was last shown, and how it ended. */
export interface ReplayedPattern extends Signal {
  /** `failed` is a completed pattern that later closed beyond its invalidation level. */
  outcome: PatternState | 'failed';
  /** The day that invalidated or expired a pattern which never completed. */
  droppedOn?: string;
}

/** Every chart pattern seen on any day of the history, stock by stock. */
export function* replayPatterns(history: MarketHistory): Generator<ReplayedPattern> {
  const dates = history.days.map((day) => day.date);
  for (const stock of stockHistories(history)) {
    for (const detection of detectSignals(stock.bars)) {
      if (!detection.pattern) continue;
      const { state, failedAt, droppedAt } = detection.pattern;
      yield {
        ...toSignal(stock, detection, dates),
        outcome: failedAt === undefined ? state : 'failed',
        ...(droppedAt !== undefined && { droppedOn: dates[stock.bars.day[droppedAt]] }),
      };
    }
  }
}
