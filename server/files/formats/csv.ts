import { inferSchema, initParser } from 'udsv';

import { HEADER_SEARCH_ROWS, isHeader } from '@/server/files/columns';
import { LIMITS, pastLimit } from '@/server/files/limits';
import type { Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

const SEPARATORS = [',', '\t', ';', '|'];

/** The separator is the one that makes a header out of one of the first lines. */
function layoutOf(opening: string): { separator: string; width: number } | undefined {
  for (const line of opening.split(/\r?\n|\r/, HEADER_SEARCH_ROWS)) {
    const separator = SEPARATORS.find((candidate) => isHeader(line.split(candidate)));
    if (separator) return { separator, width: line.split(separator).length };
  }
  return undefined;
}

/** Delimited text, given in pieces that each hold many rows. */
export function csvTable(file: string, opening: string, rest: Iterable<string>): Table {
  const forEachRow: Table['forEachRow'] = (visit) => {
    const layout = layoutOf(opening);
    if (!layout) return;
    const { separator, width } = layout;
    if (width > LIMITS.columns) throw pastLimit(file, 'columns');

    // udsv needs rows of equal width, and titles, notes and blank lines are shorter. So every line is
    // padded, and one more column takes what is left over.
    const paddedEnd = `${separator.repeat(width)}\n`;
    const trim = opening.includes('"');
    const parser = initParser(inferSchema(paddedEnd, { col: separator, row: '\n', trim, header: () => [] }));

    let row = 0;
    let hasQuotes = false;
    const onRow = (padded: string[]): void => {
      row++;
      // A line break inside quotes was padded too.
      const cells = hasQuotes
        ? padded.slice(0, width + 1).map((cell) => cell.replaceAll(paddedEnd, '\n'))
        : padded;
      if (cells[width][0] !== separator && cells[width].replaceAll(separator, '').trim() !== '') {
        throw new Refusal(
          `${file}, row ${row}: it has more cells than the header. Remove the extra cells, or put quotes around a value that contains "${separator}".`,
        );
      }
      cells[width] = '';
      visit(cells, row);
    };

    /** Says whether the text brought any row to its end. */
    const parse = (text: string): boolean => {
      const before = row;
      hasQuotes ||= text.includes('"');
      const lineEnd = text.includes('\r') ? /\r?\n|\r/ : '\n';
      parser.chunk<string[]>(text.split(lineEnd).join(paddedEnd), parser.stringArrs, onRow);
      return row > before;
    };
    const endless = (): Refusal =>
      new Refusal(
        `${file}, row ${row + 1}: the row never ends, or a quote in it is never closed. The file is cut short or damaged; download it again.`,
      );

    let advanced = parse(opening);
    for (const piece of rest) {
      if (!advanced) throw endless();
      advanced = parse(piece);
    }
    if (!parse('\n')) throw endless();
  };
  return { file, forEachRow };
}
