import dayjs from 'dayjs';

import { isWeekend, koreaDate, koreaTime } from '@/domain/calendar';

const MARKET_CLOSE = '15:30';
/** Index histories reach back to the years when the exchange opened on Saturdays. */
const FIVE_DAY_WEEK_SINCE = '1999-01-01';

/** Why no closing prices can exist for a date at the instant `now`, or nothing if they can. */
export function dateFault(date: string, now: number): string | undefined {
  const today = koreaDate(now);
  if (date >= FIVE_DAY_WEEK_SINCE && isWeekend(date)) {
    return `${date} is a ${dayjs(date).format('dddd')}, and the market is closed at weekends`;
  }
  if (date > today) return `${date} is in the future; it is ${today} in Korea`;
  if (date === today && koreaTime(now) < MARKET_CLOSE) {
    return `${date} is today, and the market does not close until ${MARKET_CLOSE} in Korea`;
  }
  return undefined;
}
