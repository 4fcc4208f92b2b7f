import { availableParallelism } from 'node:os';

import type { MarketHistory } from '@/domain/market';
import { detectSignals } from '@/engine';
import type { Bars, Detection } from '@/engine/types';
import { Helper, shareOut } from '@/server/threads';

import { stockHistories, type StockHistory } from './stockHistories';
import { SurveyTally, type Survey } from './surveyTally';

/** Each thread keeps much of a second core busy with V8's compiling and collecting. */
const MAX_HELPERS = Math.min(3, Math.floor(availableParallelism() / 2));
/** With fewer daily rows than this, a thread saves less time than it takes to warm up. */
const MIN_ROWS_A_HELPER = 400_000;
const MAX_BACKLOG = 32;

type Findings = [StockHistory, Detection[]];

/** The survey of a `scanWindow`. `script`, the bundle of detectorThread.ts, helps with a large one. */
export async function surveyMarket(window: MarketHistory, script: string): Promise<Survey> {
  const rows = window.days.reduce((sum, day) => sum + day.codes.length, 0);
  const delegates = Array.from({ length: Math.min(MAX_HELPERS, rows / MIN_ROWS_A_HELPER) }, () => {
    const helper = new Helper<Bars, Detection[]>(script);
    return {
      helper,
      run: async (stock: StockHistory): Promise<Findings> => [stock, await helper.ask(stock.bars)],
    };
  });
  const runHere = async (stock: StockHistory): Promise<Findings> => [stock, detectSignals(stock.bars)];

  const tally = new SurveyTally(window);
  const sharing = { runHere, delegates, maxBacklog: MAX_BACKLOG };
  for await (const findings of shareOut(stockHistories(window), sharing)) tally.add(...findings);
  return tally.result();
}
