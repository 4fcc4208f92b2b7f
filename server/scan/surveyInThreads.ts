import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import type { MarketHistory } from '@/domain/market';

import { stockHistories, type StockHistory } from './stockHistories';
import { surveyMarket, SurveyTally, type Survey } from './survey';

/** Each thread keeps most of a second core busy with V8's compiling and collecting. */
const MAX_THREADS = Math.min(4, Math.floor(availableParallelism() / 2));
/** With fewer daily rows than this, a thread saves less time than it takes to warm up. */
const MIN_ROWS_A_THREAD = 200_000;
/** Enough to keep the threads busy, without holding the whole market's bars. */
const STOCKS_IN_FLIGHT = 256;

/** `surveyMarket`, with detection dealt out among threads that run `script`, the bundle of detectorThread.ts. */
export async function surveyInThreads(window: MarketHistory, script: string): Promise<Survey> {
  const rows = window.days.reduce((sum, day) => sum + day.codes.length, 0);
  const count = Math.min(MAX_THREADS, Math.floor(rows / MIN_ROWS_A_THREAD));
  if (count < 2) return surveyMarket(window);

  const workers = Array.from({ length: count }, () => new Worker(script));
  const replies = workers.map((worker) => on(worker, 'message'));
  const tally = new SurveyTally(window);
  const inFlight: StockHistory[] = [];
  let [sent, received] = [0, 0];
  const receive = async (): Promise<void> => {
    const [detections] = (await replies[received++ % count].next()).value;
    tally.add(inFlight.shift()!, detections);
  };
  try {
    for (const stock of stockHistories(window)) {
      workers[sent++ % count].postMessage(stock.bars);
      if (inFlight.push(stock) === STOCKS_IN_FLIGHT) await receive();
    }
    while (inFlight.length > 0) await receive();
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
  return tally.result();
}
