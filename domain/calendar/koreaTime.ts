import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Korea keeps no summer time. */
const KOREA_OFFSET_HOURS = 9;
const ISO_DATE = 'YYYY-MM-DD';

const koreaClock = (instant: number | string): Dayjs => dayjs.utc(instant).add(KOREA_OFFSET_HOURS, 'hour');

/** The date in Korea at an instant (epoch milliseconds or ISO text), wherever this code runs. */
export function koreaDate(instant: number | string): string {
  return koreaClock(instant).format(ISO_DATE);
}

/** The time of day in Korea, as `HH:mm`. */
export function koreaTime(instant: number | string): string {
  return koreaClock(instant).format('HH:mm');
}

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, 'day').format(ISO_DATE);
}

export function isWeekend(date: string): boolean {
  return [0, 6].includes(dayjs.utc(date).day());
}
