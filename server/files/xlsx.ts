import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { Refusal } from '@/server/refusal';

import { LIMITS, pastLimit } from './limits';
import type { Table } from './table';

const STEP_BYTES = 16 * 1024;

/** Unzips a little at a time and keeps nothing, since the sizes that an archive declares may be false. */
function checkUnzippedSize(file: string, bytes: Buffer): void {
  let size = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, data) => {
      if (error) throw error;
      size += data.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (size > LIMITS.unzippedBytes) throw pastLimit(file, 'unzippedBytes');
  }
}

function cellOf(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** A table for each sheet that holds anything. */
export async function workbookTables(file: string, bytes: Buffer): Promise<Table[]> {
  try {
    checkUnzippedSize(file, bytes);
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
