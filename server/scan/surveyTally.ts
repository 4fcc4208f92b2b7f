import type { MarketHistory, Stock } from '@/domain/market';
import type { Signal } from '@/domain/signals';
import { SNAPSHOT_WINDOW_DAYS, type SnapshotContent } from '@/domain/snapshot';
import type { Detection } from '@/engine/types';

import { SectorTally } from './sectors';
import { toSignal } from './signals';
import type { StockHistory } from './stockHistories';
import { toStock } from './stocks';

/** A snapshot less the parts that only the app shows. */
export type Survey = Omit<SnapshotContent, 'changes' | 'trackRecord' | 'thumbnails'>;

/** Gathers the survey of a `scanWindow` from each of its stocks, in code order. It keeps no past detection. */
export class SurveyTally {
  private readonly dates: string[];
  private readonly sectors: SectorTally;
  private readonly stocks: Stock[] = [];
  private readonly signals: Signal[] = [];

  constructor(private readonly window: MarketHistory) {
    this.dates = window.days.map((day) => day.date);
    this.sectors = new SectorTally(window);
  }

  /** Returns the detections that are in the snapshot, or nothing for a delisted stock. */
  add(stock: StockHistory, detections: Detection[]): Detection[] | undefined {
    const { rows, bars } = stock;
    const { dates, stocks } = this;
    const today = dates.length - 1;
    const isListed = rows.day.at(-1) === today;
    const sectorId = this.sectors.add(stock, isListed);
    if (!isListed) return undefined;

    stocks.push(toStock(this.window.days[today], stocks.length, stock, sectorId));
    const current = detections.filter(
      ({ at, pattern }) => today - bars.day[at] < SNAPSHOT_WINDOW_DAYS && pattern?.droppedAt === undefined,
    );
    for (const detection of current) this.signals.push(toSignal(stock, detection, dates));
    return current;
  }

  result(): Survey {
    const { dates: tradingDates, stocks, signals } = this;
    const date = tradingDates[tradingDates.length - 1];
    return {
      date,
      tradingDates,
      stocks,
      signals,
      indices: this.window.indices,
      ...this.sectors.result(),
    };
  }
}
