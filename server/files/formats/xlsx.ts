import readWorkbook from 'read-excel-file/node';

import type { Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { checkWorkbookLimits } from './workbookLimits';

function cellOf(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** A table for each sheet that holds anything. */
export async function workbookTables(file: string, bytes: Buffer): Promise<Table[]> {
  try {
    checkWorkbookLimits(file, bytes);
    const sheets = (await readWorkbook(bytes)).filter(({ data }) => data.length > 0);
    return sheets.map(({ sheet, data }) => ({
      file,
      sheet: sheets.length > 1 ? sheet : undefined,
      forEachRow: (visit) => data.forEach((cells, at) => visit(cells.map(cellOf), at + 1)),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      `${file} is cut short, damaged or not an xlsx workbook. Download it again or, if it is a zip archive, unpack it.`,
    );
  }
}
