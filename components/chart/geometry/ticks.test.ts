import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, isWeekend } from '@/domain/calendar';

import { calendarTicks, dateTicks, niceTicks } from './ticks';

describe('niceTicks', () => {
  it('picks round values', () => {
    expect(niceTicks({ low: 51_200, high: 73_900 }, 5, 1)).toEqual([55_000, 60_000, 65_000, 70_000]);
    expect(niceTicks({ low: -1.2, high: 1.1 }, 5, 0.1)).toEqual([-1, -0.5, 0, 0.5, 1]);
  });

  it('gives whole won within the extent, and no more than asked', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3e6 }), fc.integer({ min: 2, max: 3e6 }), (low, height) => {
        const ticks = niceTicks({ low, high: low + height }, 6, 1);
        expect(ticks.length).toBeGreaterThan(1);
        expect(ticks.length).toBeLessThanOrEqual(6);
        expect(ticks.every((tick) => Number.isInteger(tick) && tick >= low && tick <= low + height)).toBe(
          true,
        );
      }),
    );
  });
});

describe('dateTicks', () => {
  const year = Array.from({ length: 350 }, (_, day) => addDays('2025-06-10', day)).filter(
    (d) => !isWeekend(d),
  );
  const datesAt = (dates, barWidth, first = 0) =>
    dateTicks(calendarTicks(dates), { first, last: dates.length - 1 }, barWidth, 40).map((tick) => tick.date);

  it('thins out from half months to quarters, keeping January', () => {
    expect(datesAt(year, 6, 205)).toEqual(['2026-04-01', '2026-04-15', '2026-05-01', '2026-05-15']);
    expect(datesAt(year, 0.8)).toEqual(['2025-07-01', '2025-10-01', '2026-01-01', '2026-04-01']);
  });

  it('keeps labels apart across a halt', () => {
    const halted = year.filter((date) => date <= '2025-12-02' || date >= '2026-01-01');
    expect(datesAt(halted, 3)).toContain('2026-01-01');
    expect(datesAt(halted, 3)).not.toContain('2025-12-01');
  });
});
