import type { TradingDay } from '@/domain/market';
import type { FileDay } from '@/server/files';
import { Refusal } from '@/server/refusal';

import { describeDay, type PlannedDay, type SourcedDay } from './plan';
import { dayOfRows, differenceBetween, marketsOf, type Row, rowsOf } from './rows';

export type DayPart = FileDay & TradingDay;

/** One date's files as one day. They may be halves, pages or copies, but must agree where they overlap. */
export function joinParts(parts: readonly DayPart[]): SourcedDay {
  const files = [...new Set(parts.map(({ file }) => file))];
  const { file, rows, datedByName, ...day } = parts[0];
  if (parts.length === 1) return { day, files };

  const rowOf = new Map<string, Row<DayPart>>();
  const place = (row: Row<DayPart>): string => `${row.day.file}, row ${row.day.rows[row.at]}`;
  for (const row of parts.flatMap(rowsOf)) {
    const earlier = rowOf.get(row.code);
    const difference = earlier && differenceBetween(earlier, row);
    if (difference) {
      throw new Refusal(
        `${place(earlier)} and ${place(row)} both hold ${row.code} on ${day.date}, but differ: ${difference}. Keep only the final file for that day.`,
      );
    }
    rowOf.set(row.code, row);
  }
  return { day: dayOfRows(day.date, [...rowOf.values()]), files };
}

function firstDifference(rows: readonly Row[], storedRows: readonly Row[]): string | undefined {
  if (rows.length !== storedRows.length) return `${rows.length} stocks against ${storedRows.length}`;
  for (const [at, row] of rows.entries()) {
    const difference = differenceBetween(row, storedRows[at]);
    if (difference) return `${row.code} has ${difference}`;
  }
  return undefined;
}

/** Lays a day over what is stored for its date. A market that the files lack stays as it is stored. */
export function layOverStored(read: SourcedDay, stored: TradingDay | undefined, replace = false): PlannedDay {
  if (!stored) return { ...read, outcome: 'added' };
  const [markets, storedMarkets] = [marketsOf(read.day), marketsOf(stored)];
  const [rows, storedRows] = [rowsOf(read.day), rowsOf(stored)];

  const difference = firstDifference(
    rows.filter(({ market }) => storedMarkets.includes(market)),
    storedRows.filter(({ market }) => markets.includes(market)),
  );
  if (difference && !replace) {
    throw new Refusal(
      `${describeDay(read)} is already stored with different content: ${difference} stored. If the file is the right one, import it with --replace.`,
    );
  }
  if (!difference && markets.every((market) => storedMarkets.includes(market))) {
    return { ...read, day: stored, outcome: 'unchanged' };
  }
  const codes = new Set(read.day.codes);
  const kept = storedRows.filter(({ code, market }) => !markets.includes(market) && !codes.has(code));
  return {
    ...read,
    day: dayOfRows(stored.date, [...rows, ...kept]),
    outcome: difference ? 'replaced' : 'completed',
  };
}
