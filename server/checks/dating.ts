import { basename } from 'node:path';

import { nextTradingDay } from '@/domain/calendar';
import type { TradingDay } from '@/domain/market';
import type { FileDay } from '@/server/files';
import { Refusal } from '@/server/refusal';

import { describeDay, type SourcedDay } from './plan';

const PORTAL_NAME = /^data_\d{4}_\d{8}/;

/**
 * A file downloaded a day late chains perfectly under the wrong date; only the calendar shows it. The
 * calendar can be wrong too, so it overrules nothing but a name, and only where --date can answer it.
 * Returns the doubts that remain, as warnings.
 */
export function checkAgainstCalendar(
  history: readonly SourcedDay[],
  read: readonly FileDay[],
  closures: readonly string[],
): string[] {
  const namedDates = new Set(read.filter((day) => day.datedByName).map((day) => day.date));
  const warnings: string[] = [];
  history.forEach((entry, at) => {
    const { date } = entry.day;
    if (!namedDates.has(date)) return;
    const expected = at > 0 ? nextTradingDay(history[at - 1].day.date, closures) : date;
    if (expected >= date && !closures.includes(date)) return;

    const evidence =
      expected < date
        ? `its prices directly follow ${history[at - 1].day.date}, after which the calendar expects ${expected}`
        : 'the calendar has the market closed on that day';
    const doubt = `${describeDay(entry)} looks misdated: the date comes from the file's name, but ${evidence}.`;
    if (namedDates.size === 1) throw new Refusal(`${doubt} Give the day that it holds with --date.`);
    warnings.push(`${doubt} If the calendar is right, rename the file.`);
  });
  return warnings;
}

/** A warning when the only evidence of a date is a name that the portal gave after the day of the download. */
export function unconfirmedDates(history: readonly SourcedDay[], read: readonly FileDay[]): string[] {
  if (history.length > 1) return [];
  return read
    .filter(({ file, datedByName }) => datedByName && PORTAL_NAME.test(basename(file)))
    .map(
      ({ file, date }) =>
        `${file} is taken to hold ${date}, the day it was downloaded. If it holds another day, give that day with --date.`,
    );
}

/** The dates of stored days that stand on a closure, and whose prices have been read under another date. */
export function misdatedStoredDays(
  stored: readonly TradingDay[],
  read: readonly TradingDay[],
  closures: readonly string[],
): string[] {
  const sameCloses = (a: TradingDay, b: TradingDay): boolean =>
    a.close.every((close, at) => close === b.close[at]);
  return stored
    .filter(({ date }) => closures.includes(date) && !read.some((day) => day.date === date))
    .filter((misdated) => read.some((day) => sameCloses(day, misdated)))
    .map(({ date }) => date);
}
