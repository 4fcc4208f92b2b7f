import { createHash } from 'node:crypto';

import {
  isPreferredShare,
  UNCLASSIFIED_SECTOR,
  type ClosePoint,
  type MarketHistory,
  type Sector,
  type SectorTrend,
} from '@/domain/market';
import { CHART_BARS } from '@/domain/snapshot';
import { basePriceAt } from '@/engine/adjust';
import { compareText } from '@/utils/collections';
import { roundTo } from '@/utils/numbers';

import type { StockHistory } from './stockHistories';
import { changePct } from './stocks';

const TREND_START = 1000;

/** Depends on the name alone, so saved screens and links outlive any snapshot. */
function sectorIdOf(name: string): string {
  return createHash('sha256').update(name).digest('hex').slice(0, 10);
}

interface SectorSums extends Omit<Sector, 'changePct'> {
  /** For each trading day, the worth of the sector's common shares at their base prices and at their closes. */
  atBase: Float64Array;
  atClose: Float64Array;
}

/** Adds stocks up into their sectors, across both markets. */
export class SectorTally {
  private readonly sums = new Map<string, SectorSums>();

  constructor(private readonly history: MarketHistory) {}

  /** Returns the id of the stock's sector. A delisted stock still counts on the days when it was listed. */
  add({ code, rows }: StockHistory, isListed: boolean): string {
    const sector = this.sumsOf(this.history.sectorOf.get(code) ?? UNCLASSIFIED_SECTOR);
    if (isListed) sector.stockCount++;
    if (isPreferredShare(code)) return sector.id;
    for (let row = Math.max(0, rows.day.length - CHART_BARS); row < rows.day.length; row++) {
      sector.atBase[rows.day[row]] += basePriceAt(rows, row) * rows.listedShares[row];
      sector.atClose[rows.day[row]] += rows.close[row] * rows.listedShares[row];
    }
    return sector.id;
  }

  /** The sectors that have a listed stock, by name. */
  result(): { sectors: Sector[]; sectorTrends: SectorTrend[] } {
    const today = this.history.days.length - 1;
    const current = [...this.sums.values()]
      .filter((sector) => sector.stockCount > 0)
      .sort((a, b) => compareText(a.name, b.name));
    return {
      sectors: current.map(({ id, name, stockCount, atBase, atClose }) => ({
        id,
        name,
        changePct: changePct(atBase[today], atClose[today]),
        stockCount,
      })),
      sectorTrends: current.map((sector) => ({ sectorId: sector.id, points: this.trendOf(sector) })),
    };
  }

  private sumsOf(name: string): SectorSums {
    const { length } = this.history.days;
    const sector = this.sums.get(name) ?? {
      id: sectorIdOf(name),
      name,
      stockCount: 0,
      atBase: new Float64Array(length),
      atClose: new Float64Array(length),
    };
    this.sums.set(name, sector);
    return sector;
  }

  private trendOf({ atBase, atClose }: SectorSums): ClosePoint[] {
    const { days } = this.history;
    const points: ClosePoint[] = [];
    let level = TREND_START;
    for (let day = Math.max(0, days.length - CHART_BARS); day < days.length; day++) {
      if (atBase[day] === 0) continue;
      if (points.length > 0) level *= atClose[day] / atBase[day];
      points.push({ date: days[day].date, close: roundTo(level, 2) });
    }
    return points;
  }
}
