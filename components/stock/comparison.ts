import { lastMonths, moveBetween, type ClosePoint } from '@/domain/market';

/**
 * The stock and then each other line, as percentage changes over the stock's own trading days. All start on
 * the first of those days that they share; a line with fewer than two of the days comes back empty.
 */
export function compareOver(months: number, stock: ClosePoint[], others: ClosePoint[][]): ClosePoint[][] {
  const period = lastMonths(stock, months);
  const days = new Set(period.map((point) => point.date));
  const lines = [period, ...others]
    .map((line) => line.filter((point) => days.has(point.date)))
    .map((line) => (line.length > 1 ? line : []));
  const start = period.find(({ date }) =>
    lines.every((line) => line.length === 0 || line.some((point) => point.date === date)),
  );

  return lines.map((line) => {
    const shown = start ? line.filter((point) => point.date >= start.date) : [];
    return shown.map((point) => ({ date: point.date, close: moveBetween(shown[0], point).percent }));
  });
}
