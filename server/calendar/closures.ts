import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

import { isWeekend, previousTradingDay } from '@/domain/calendar';

const PUBLIC_HOLIDAYS = Object.values(holidaysByYear).flatMap((holidays) => Object.keys(holidays));

const yearOf = (date: string): number => Number(date.slice(0, 4));

/** Whether the holiday package covers a date's year. In any other year, public holidays are missing. */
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
