import type { MarketHistory } from '@/domain/market';
import { CHART_BARS } from '@/domain/snapshot';
import { Refusal } from '@/server/refusal';

/** A scan reads at most this many trading days. */
export const SCAN_DAYS = 750;

export interface ScanOptions {
  /** Later days are ignored. A day on which the market was closed means the trading day before it. */
  asOf?: string;
}

/** The part of the history that a scan may see. */
export function scanWindow(
  { days, sectorOf, indices }: MarketHistory,
  { asOf }: ScanOptions = {},
): MarketHistory {
  if (days.length === 0) throw new Refusal('There is no trading day to scan.');
  const [first, last] = [days[0].date, days[days.length - 1].date];
  const wanted = asOf ?? last;
  if (wanted < first || wanted > last) {
    throw new Refusal(`Cannot scan as of ${wanted}: the prices run from ${first} to ${last}.`);
  }
  const kept = days.filter((day) => day.date <= wanted).slice(-SCAN_DAYS);
  const { date } = kept[kept.length - 1];
  return {
    days: kept,
    sectorOf,
    indices: indices
      .map(({ market, points }) => ({
        market,
        points: points.filter((point) => point.date <= date).slice(-CHART_BARS),
      }))
      .filter(({ points }) => points.length > 0),
  };
}
