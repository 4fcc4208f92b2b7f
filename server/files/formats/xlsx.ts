import readWorkbook from 'read-excel-file/node';

import type { Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { scientificCells } from './scientificCells';
import { checkWorkbookLimits } from './workbookLimits';

/** Gives a cell's text. A power of ten stays one, as it would in a CSV, but with all its digits. */
function cellReader(workbook: Buffer): (value: unknown, row: number, column: number) => string {
  const isScientific = scientificCells(workbook);
  return (value, row, column) => {
    if (value instanceof Date) return value.toISOString().slice(0, 10);
    const text = String(value ?? '');
    return typeof value === 'number' && isScientific(value, row, column)
      ? value.toExponential(text.length - 1)
      : text;
  };
}

/** A table for each sheet that holds anything. */
export async function workbookTables(file: string, bytes: Buffer): Promise<Table[]> {
  try {
    checkWorkbookLimits(file, bytes);
    const sheets = (await readWorkbook(bytes)).filter(({ data }) => data.length > 0);
    const cellOf = cellReader(bytes);
    return sheets.map(({ sheet, data }) => ({
      file,
      sheet: sheets.length > 1 ? sheet : undefined,
      forEachRow: (visit) =>
        data.forEach((cells, at) =>
          visit(
            cells.map((value, column) => cellOf(value, at + 1, column + 1)),
            at + 1,
          ),
        ),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      `${file} is cut short, damaged or not an xlsx workbook. Download it again or, if it is a zip archive, unpack it.`,
    );
  }
}
