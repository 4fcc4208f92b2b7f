import type { BarSpan, Extent } from './scale';

/** A bar that may carry a date label. `months` is the longest period that it starts: 0.5, 1, 2, 3, 6 or 12. */
export interface DateTick {
  bar: number;
  date: string;
  months: number;
}

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const PERIODS = [0.5, 1, 2, 3, 6, 12];
/** In a month with long holidays. */
const BARS_A_MONTH = 17;
const MID_MONTH = '15';

/** At most `most` round values within the extent, lowest first, each a multiple of `unit`. */
export function niceTicks({ low, high }: Extent, most: number, unit: number): number[] {
  'worklet';
  const rough = Math.max(1, ((high - low) / unit / most) * (1 + Number.EPSILON * 8));
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const steps = ROUND_STEPS.map((round) => round * magnitude);
  const step = steps.filter((size) => size >= rough && Number.isInteger(size))[0] * unit;
  const ticks: number[] = [];
  for (let at = Math.ceil(low / step); at * step <= high && ticks.length < most; at++)
    ticks.push(at * step + 0);
  return ticks;
}

/** The first bar of all, of every month and of every month's second half. */
export function calendarTicks(dates: readonly string[]): DateTick[] {
  return dates.flatMap((date, bar) => {
    if (bar === 0) return [{ bar, date, months: 0.5 }];
    const before = dates[bar - 1];
    if (date.slice(0, 7) === before.slice(0, 7)) {
      return date.slice(8) >= MID_MONTH && before.slice(8) < MID_MONTH ? [{ bar, date, months: 0.5 }] : [];
    }
    const sinceJanuary = Number(date.slice(5, 7)) - 1;
    return [{ bar, date, months: Math.max(...PERIODS.filter((period) => sinceJanuary % period === 0)) }];
  });
}

/** The ticks in view at the finest regular period that keeps them `gap` points apart. */
export function dateTicks(
  ticks: readonly DateTick[],
  span: BarSpan,
  barWidth: number,
  gap: number,
): DateTick[] {
  'worklet';
  const period = PERIODS.find((months) => months * BARS_A_MONTH * barWidth >= gap) ?? 12;
  const kept: DateTick[] = [];
  for (const tick of ticks) {
    if (tick.months % period !== 0) continue;
    // Holidays and halts shorten a period; the tick that starts the longer one stays.
    const before = kept[kept.length - 1];
    if (!before || (tick.bar - before.bar) * barWidth >= gap) kept.push(tick);
    else if (tick.months > before.months) kept[kept.length - 1] = tick;
  }
  return kept.filter((tick) => tick.bar >= span.first && tick.bar <= span.last);
}
