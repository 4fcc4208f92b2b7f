import type { MarketHistory } from '@/domain/market';
import { SNAPSHOT_WINDOW_DAYS } from '@/domain/snapshot';
import { detectSignals } from '@/engine';

import { stockHistories } from './stockHistories';
import { SurveyTally, type Survey } from './surveyTally';

/** The survey of a `scanWindow`. It needs no past signal, so it is much quicker than `scanMarket`. */
export function surveyMarket(window: MarketHistory): Survey {
  const tally = new SurveyTally(window);
  for (const stock of stockHistories(window)) {
    tally.add(stock, detectSignals(stock.bars, stock.bars.day.length - SNAPSHOT_WINDOW_DAYS));
  }
  return tally.result();
}
