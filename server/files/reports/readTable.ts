import { quoted } from '@/server/files/cells/labels';
import { HEADER_SEARCH_ROWS, headerOf, isHeader, repeatedColumn } from '@/server/files/columns';
import type { Downloads } from '@/server/files/downloads';
import { LIMITS, pastLimit } from '@/server/files/limits';
import { sourceOf, type Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { noPrices } from './blanks';
import type { ReadContext, ReportReader } from './report';
import { reportsOf } from './reportsOf';

const TOTAL = /^(합\s*계|총\s*계|소\s*계|평\s*균|((grand |sub)?totals?|sum|average)\b)/i;
const UNIT = /^([([]\D+[)\]]|원|주|%|KRW)$/;

function startsWithDigit(cell: string): boolean {
  const character = cell.charCodeAt(0);
  return character >= 48 && character <= 57;
}

/** A note, a row of units or a row of totals. */
function isRemark(filled: readonly string[]): boolean {
  if (filled.every((cell) => UNIT.test(cell))) return true;
  return TOTAL.test(filled[0]) || (filled.length === 1 && !/^\d\w*$/.test(filled[0]));
}

/** What a table holds, or nothing if it has no header. Titles, blank rows and repeated headers are passed over. */
export function readTable(table: Table, context: ReadContext): Partial<Downloads>[] {
  const source = sourceOf(table);
  let readers: ReportReader[] = [];
  let names: string[] = [];
  /** The code's cell, or else the date's: it starts with a digit in nearly every row of data. */
  let key = -1;
  let hasData = false;

  function takeHeader(cells: string[], row: number): void {
    const repeated = repeatedColumn(cells);
    if (repeated) {
      throw new Refusal(
        `${source}, row ${row}: two columns are named ${quoted(repeated)}. Remove the wrong one.`,
      );
    }
    const header = headerOf(cells);
    readers = reportsOf(table, header, context);
    names = cells;
    key = header.code ?? header.date ?? 0;
  }

  function isData(cells: string[], row: number): boolean {
    const filled = cells.map((cell) => cell.trim()).filter(Boolean);
    if (filled.length === 0 || names.every((name, at) => name.trim() === (cells[at] ?? '').trim())) {
      return false;
    }
    if (!isRemark(filled)) return true;
    context.warn(`${source}, row ${row}: passed over ${quoted(filled[0])}, which is not a row of data.`);
    return false;
  }

  table.forEachRow((cells, row) => {
    if (row > LIMITS.rows) throw pastLimit(source, 'rows');
    if (key < 0) {
      if (row <= HEADER_SEARCH_ROWS && isHeader(cells)) takeHeader(cells, row);
    } else if (startsWithDigit(cells[key]) || isData(cells, row)) {
      hasData = true;
      try {
        for (const reader of readers) reader.add(cells, row);
      } catch (error) {
        throw error instanceof Refusal ? new Refusal(`${source}, row ${row}: ${error.message}`) : error;
      }
    }
  });
  if (key >= 0 && !hasData) throw noPrices(source);
  return readers.map((reader) => reader.finish());
}
