import { availableParallelism } from 'node:os';

import type { MarketHistory } from '@/domain/market';
import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { detectOtherSignals, detectSignals } from '@/engine';
import type { Bars, Detection } from '@/engine/types';
import { Helper, shareOut, type Delegate } from '@/server/threads';

import { stockHistories, type StockHistory } from './stockHistories';
import { SurveyTally, type Survey } from './surveyTally';

/** Two find the chart patterns as fast as this thread does the rest. */
const MAX_HELPERS = 2;
/** With fewer daily rows than this, a helper saves less time than it takes to start. */
const MIN_ROWS_A_HELPER = 200_000;
/** Enough stocks to keep a helper busy, without holding the whole market's bars. */
const MAX_BACKLOG = 128;

/** The work is split by detector rather than by stock, so that V8 compiles a detector in fewer threads. */
function patternFinder(script: string): Delegate<StockHistory, [StockHistory, Detection[]]> {
  const helper = new Helper<Bars, Detection[]>(script);
  return {
    helper,
    async run(stock) {
      const others = detectOtherSignals(stock.bars, stock.bars.day.length - SNAPSHOT_WINDOW_DAYS);
      const patterns = await helper.ask(stock.bars);
      return [stock, patterns.concat(others)];
    },
  };
}

/** The survey of a `scanWindow`. `script`, the bundle of detectorThread.ts, helps with a large one. */
export async function surveyMarket(window: MarketHistory, script: string): Promise<Survey> {
  const rows = window.days.reduce((sum, day) => sum + day.codes.length, 0);
  const count = Math.min(MAX_HELPERS, availableParallelism() - 1, Math.floor(rows / MIN_ROWS_A_HELPER));
  const stocks = stockHistories(window);
  const tally = new SurveyTally(window);
  if (count === 0) {
    for (const stock of stocks) tally.add(stock, detectSignals(stock.bars));
  } else {
    const delegates = Array.from({ length: count }, () => patternFinder(script));
    for await (const found of shareOut(stocks, { delegates, maxBacklog: MAX_BACKLOG })) tally.add(...found);
  }
  return tally.result();
}
