import type { MarketHistory, Stock } from '@/domain/market';
import type { Signal } from '@/domain/signals';
import { SNAPSHOT_WINDOW_DAYS, type PatternChange, type SnapshotContent } from '@/domain/snapshot';
import { detectSignals } from '@/engine';
import type { Detection } from '@/engine/types';

import { SectorTally } from './sectors';
import { changeAt, toSignal } from './signals';
import { stockHistories, type StockHistory } from './stockHistories';
import { toStock } from './stocks';

/** A snapshot less the parts that only the app shows. */
export type Survey = Omit<SnapshotContent, 'trackRecord' | 'thumbnails'>;

export interface SurveyedStock extends StockHistory {
  isListed: boolean;
  /** All that was ever detected on the stock. */
  detections: Detection[];
  /** Those that are in the snapshot. */
  current: Detection[];
}

/** The one pass over a `scanWindow`. Past detections are shown to `visit`, a stock at a time, and then let go. */
export function surveyMarket(window: MarketHistory, visit?: (stock: SurveyedStock) => void): Survey {
  const tradingDates = window.days.map((day) => day.date);
  const today = tradingDates.length - 1;
  const sectors = new SectorTally(window);
  const stocks: Stock[] = [];
  const signals: Signal[] = [];
  const changes: PatternChange[] = [];

  for (const stock of stockHistories(window)) {
    const { code, rows, bars } = stock;
    const isListed = rows.day.at(-1) === today;
    const sectorId = sectors.add(stock, isListed);
    if (isListed) stocks.push(toStock(window.days[today], stocks.length, stock, sectorId));
    else if (!visit) continue;

    const detections = detectSignals(bars);
    const current = detections.filter(
      ({ at, pattern }) =>
        isListed && today - bars.day[at] < SNAPSHOT_WINDOW_DAYS && pattern?.droppedAt === undefined,
    );
    for (const detection of current) signals.push(toSignal(stock, detection, tradingDates));
    if (bars.day.at(-1) === today) {
      for (const detection of detections) {
        const kind = changeAt(detection, bars.day.length - 1);
        const { type, direction, since } = detection;
        if (kind) changes.push({ code, type, direction, since: tradingDates[bars.day[since]], kind });
      }
    }
    visit?.({ ...stock, isListed, detections, current });
  }
  const date = tradingDates[today];
  return { date, tradingDates, stocks, signals, changes, indices: window.indices, ...sectors.result() };
}
