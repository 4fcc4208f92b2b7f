import { Unzip, UnzipInflate } from 'fflate';

import { LIMITS, pastLimit } from '@/server/files/limits';

const STEP_BYTES = 16 * 1024;
/** The address of a cell that holds something. One that is only formatted closes itself. */
const FILLED_CELL = /<(?:\w+:)?c [^<>]{0,60}?r="([A-Z]+)(\d+)"[^<>/]{0,60}>/g;
/** A tag that two steps share is seen whole in the second. */
const OVERLAP = 160;

export const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/**
 * Measures a workbook before it is parsed, a little at a time and keeping nothing. The sizes that an archive
 * declares may be false, and the parser fills in every cell up to the farthest one.
 */
export function checkWorkbookLimits(file: string, bytes: Buffer): void {
  let size = 0;
  let text = '';
  const archive = new Unzip((entry) => {
    entry.ondata = (error, data) => {
      if (error) throw error;
      size += data.length;
      if (size > LIMITS.unzippedBytes) throw pastLimit(file, 'unzippedBytes');
      if (!entry.name.includes('worksheets/')) return;
      text = text.slice(-OVERLAP) + Buffer.from(data).toString('latin1');
      for (const [, letters, row] of text.matchAll(FILLED_CELL)) {
        if (Number(row) > LIMITS.rows) throw pastLimit(file, 'rows');
        if (columnNumber(letters) > LIMITS.columns) throw pastLimit(file, 'columns');
      }
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
  }
}
