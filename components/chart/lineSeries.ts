import type { ClosePoint } from '@/domain/market';

export interface LineSeries {
  label: string;
  /** Oldest first. */
  points: ClosePoint[];
  color: string;
}

export interface AlignedSeries {
  dates: string[];
  /** For each series, a value for each date; `NaN` where it has none. */
  columns: number[][];
}

export function alignSeries(series: readonly Pick<LineSeries, 'points'>[]): AlignedSeries {
  const dates = [...new Set(series.flatMap(({ points }) => points.map((point) => point.date)))].sort();
  const columns = series.map(({ points }) => {
    const closeOn = new Map(points.map((point) => [point.date, point.close]));
    return dates.map((date) => closeOn.get(date) ?? NaN);
  });
  return { dates, columns };
}
