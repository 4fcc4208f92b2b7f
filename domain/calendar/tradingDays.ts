import { addDays, isWeekend } from './koreaTime';

// Past trading days are the days in the data. These only say which day to expect.

export function isTradingDay(date: string, closures: readonly string[]): boolean {
  return !isWeekend(date) && !closures.includes(date);
}

function neighbour(date: string, step: 1 | -1, closures: readonly string[]): string {
  let day = addDays(date, step);
  while (!isTradingDay(day, closures)) day = addDays(day, step);
  return day;
}

export function previousTradingDay(date: string, closures: readonly string[]): string {
  return neighbour(date, -1, closures);
}

export function nextTradingDay(date: string, closures: readonly string[]): string {
  return neighbour(date, 1, closures);
}
