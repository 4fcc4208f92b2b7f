import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

import { addDays, isWeekend, koreaDate, previousTradingDay } from '@/domain/calendar';

const PUBLIC_HOLIDAYS = Object.values(holidaysByYear).flatMap((holidays) => Object.keys(holidays));

/** Longer than any run of closed days. */
const LOOK_BACK_DAYS = 60;

const LOOK_AHEAD_DAYS = 366;
const WARNING_DAYS = 30;

const yearOf = (date: string): number => Number(date.slice(0, 4));

/** Whether the holiday package covers a date's year. Any other year has only the exchange's own closures. */
export function knowsHolidaysOn(date: string): boolean {
  return PUBLIC_HOLIDAYS.some((holiday) => yearOf(holiday) === yearOf(date));
}

/** Labour Day, and the year's last business day. */
function exchangeClosures(year: number): string[] {
  return [`${year}-05-01`, previousTradingDay(`${year + 1}-01-01`, PUBLIC_HOLIDAYS)];
}

/** The weekdays from `from` to `to` on which the market is closed, in order. `added` are the operator's own. */
export function closuresBetween(from: string, to: string, added: readonly string[] = []): string[] {
  const years = Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, step) => yearOf(from) + step);
  return [...new Set([...PUBLIC_HOLIDAYS, ...years.flatMap(exchangeClosures), ...added])]
    .filter((date) => date >= from && date <= to && !isWeekend(date))
    .sort();
}

/** The year of closures that travels with the snapshot of `date`. */
export function closuresAfter(date: string, added: readonly string[] = []): string[] {
  return closuresBetween(addDays(date, 1), addDays(date, LOOK_AHEAD_DAYS), added);
}

/** The last trading day before the date in Korea at the instant `now`: the day that should be published. */
export function expectedDate(now: number, added: readonly string[] = []): string {
  const today = koreaDate(now);
  return previousTradingDay(today, closuresBetween(addDays(today, -LOOK_BACK_DAYS), today, added));
}

/** A message from a month before the holiday package runs out. */
export function calendarWarning(now: number): string | undefined {
  const soon = addDays(koreaDate(now), WARNING_DAYS);
  if (knowsHolidaysOn(soon)) return undefined;
  return `The calendar lacks the public holidays of ${yearOf(soon)}. Update @hyunbinseo/holidays-kr and deploy, or add them as closures.`;
}
