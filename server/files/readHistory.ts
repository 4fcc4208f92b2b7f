import { type MarketHistory, MARKETS } from '@/domain/market';
import { closuresBetween, knowsHolidaysOn } from '@/server/calendar';
import { marketsOf, planImport } from '@/server/checks';
import { Refusal } from '@/server/refusal';

import type { ReadOptions } from './downloads';
import { readFiles } from './readFiles';

export interface HistoryOptions extends ReadOptions {
  /** Epoch milliseconds. */
  now?: number;
}

/** The market in a set of files and folders, after the checks of an import into an empty store. */
export async function readHistory(
  paths: readonly string[],
  options: HistoryOptions = {},
): Promise<MarketHistory> {
  const { market, now = Date.now(), onWarning } = options;
  const downloads = await readFiles(paths, options);
  if (downloads.days.length === 0) {
    throw new Refusal(
      `${paths.join(', ')}: no daily prices. Add at least one day of the report 전종목 시세.`,
    );
  }
  const dates = downloads.days.map(({ date }) => date).sort();
  const span = [dates[0], dates[dates.length - 1]] as const;
  const closures = span.every(knowsHolidaysOn) ? closuresBetween(...span) : undefined;
  const nothingStored: MarketHistory = { days: [], sectorOf: new Map(), indices: [] };
  const plan = planImport(downloads, nothingStored, { market, now, closures });
  for (const warning of plan.warnings) onWarning?.(warning);
  const days = plan.days.map(({ day }) => day);
  const half = days.find((day) => marketsOf(day).length < MARKETS.length);
  if (half) onWarning?.(`${half.date} is half a day: from it on, only ${market} is covered.`);
  return {
    days,
    sectorOf: plan.sectors.sectorOf,
    indices: plan.indices.map(({ series }) => series),
  };
}
