import { type Market, type MarketHistory, MARKETS, type TradingDay } from '@/domain/market';
import type { Downloads } from '@/server/files';
import { Refusal } from '@/server/refusal';
import { compareText, groupBy } from '@/utils/collections';

import { checkBars } from './bars';
import { checkChain } from './chain';
import { dateFault } from './clock';
import { checkAgainstCalendar, misdatedStoredDays, unconfirmedDates } from './dating';
import { planIndices } from './indices';
import { inferMarkets, knownMarkets } from './markets';
import { joinParts, layOverStored } from './mergeDays';
import { describeDay, type ImportPlan, type PlannedDay, type PlanOptions, type SourcedDay } from './plan';
import { planSectors } from './sectors';

/** The second neighbour takes the place of a first that proves misdated. */
const NEIGHBOURS = 2;

const byDate = (a: SourcedDay, b: SourcedDay): number => compareText(a.day.date, b.day.date);

/** The stored days that `planImport` needs: those with the files' dates, and their neighbours. */
export function datesToCompare(downloads: Downloads, storedDates: readonly string[]): string[] {
  const read = new Set(downloads.days.map(({ date }) => date));
  const stored = new Set(storedDates);
  const dates = [...new Set([...stored, ...read])].sort();
  const around = (at: number): string[] => dates.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1);
  return dates.filter((date, at) => stored.has(date) && around(at).some((near) => read.has(near)));
}

function planDays(downloads: Downloads, stored: readonly TradingDay[], options: PlanOptions): PlannedDay[] {
  const parts = downloads.days.map((day) => {
    const fault = dateFault(day.date, options.now);
    if (fault) {
      const otherwise = day.datedByName
        ? ' If the file holds another day than its name says, give that day with --date.'
        : '';
      throw new Refusal(`${day.file}: ${fault}. Download a trading day, after its close.${otherwise}`);
    }
    checkBars(day);
    const markets =
      day.markets ?? inferMarkets(day, knownMarkets(day.date, downloads, stored), options.market);
    return { ...day, markets };
  });
  const storedOn = new Map(stored.map((day) => [day.date, day]));
  return [...groupBy(parts, ({ date }) => date)]
    .map(([date, sameDay]) => layOverStored(joinParts(sameDay), storedOn.get(date), options.replace))
    .sort(byDate);
}

function checkBothMarkets(planned: PlannedDay, meantAlone?: Market): void {
  const [only] = planned.day.markets;
  const missing = MARKETS.find((market) => !planned.day.markets.includes(market));
  if (!missing || only === meantAlone) return;
  throw new Refusal(
    `${describeDay(planned)} is half a day: the ${missing} market is missing. Give that day's ${missing} file along with it or, to take this half by itself, add --market ${only}.`,
  );
}

/**
 * Runs every check on what was read and says what importing it would change, or throws a `Refusal`.
 * `stored` holds at least the days that `datesToCompare` names.
 */
export function planImport(downloads: Downloads, stored: MarketHistory, options: PlanOptions): ImportPlan {
  const { closures, replace } = options;
  const days = planDays(downloads, stored.days, options);
  const changed = days.filter(({ outcome }) => outcome !== 'unchanged');
  for (const day of changed) checkBothMarkets(day, options.market);

  const changedDays = changed.map(({ day }) => day);
  const changedDates = new Set(changedDays.map(({ date }) => date));
  const removedDates = replace && closures ? misdatedStoredDays(stored.days, changedDays, closures) : [];
  const untouched = stored.days.filter(({ date }) => !changedDates.has(date) && !removedDates.includes(date));
  const history = [...changed, ...untouched.map((day) => ({ day, files: [] }))].sort(byDate);
  history.slice(1).forEach((later, at) => {
    const earlier = history[at];
    if (earlier.files.length > 0 || later.files.length > 0) checkChain(earlier, later, closures);
  });

  const changedParts = downloads.days.filter(({ date }) => changedDates.has(date));
  const doubts = closures ? checkAgainstCalendar(history, changedParts, closures) : [];
  return {
    days,
    removedDates,
    warnings: [...doubts, ...unconfirmedDates(history, changedParts)],
    sectors: planSectors(downloads.sectors, stored.sectorOf),
    indices: planIndices(downloads.indexPoints, stored.indices, options),
  };
}
