import { inferSchema, initParser } from 'udsv';

import { Refusal } from '@/server/refusal';

import { HEADER_SEARCH_ROWS, isHeader } from './columns';
import type { Table } from './table';

const SEPARATORS = [',', '\t', ';', '|'];

/** The separator is the one that makes a header out of one of the first lines. */
function layoutOf(opening: string): { separator: string; width: number } | undefined {
  for (const line of opening.split(/\r*\n|\r/, HEADER_SEARCH_ROWS)) {
    const separator = SEPARATORS.find((candidate) => isHeader(line.split(candidate)));
    if (separator) return { separator, width: line.split(separator).length };
  }
  return undefined;
}

export function csvTable(file: string, opening: string, rest: Iterable<string>): Table {
  const forEachRow: Table['forEachRow'] = (visit) => {
    const layout = layoutOf(opening);
    if (!layout) return;
    const { separator, width } = layout;

    // udsv needs rows of equal width, and titles, notes and blank lines are shorter. So every line is
    // padded, and one more column takes what is left over.
    const lineEnd = opening.includes('\n') ? /\r?\n/g : /\r/g;
    const paddedEnd = `${separator.repeat(width)}\n`;
    const trim = opening.includes(`${separator} "`);
    const parser = initParser(inferSchema(paddedEnd, { col: separator, row: '\n', trim, header: () => [] }));

    let row = 0;
    const onRow = (cells: string[]): void => {
      row++;
      if (cells[width][0] !== separator && cells[width].replaceAll(separator, '').trim() !== '') {
        throw new Refusal(
          `${file}, row ${row}: it has more cells than the header. Remove the extra cells, or put quotes around a value that contains "${separator}".`,
        );
      }
      cells[width] = '';
      visit(cells, row);
    };
    const parse = (text: string): void => parser.chunk<string[]>(text, parser.stringArrs, onRow);

    parse(opening.replace(lineEnd, paddedEnd));
    for (const piece of rest) parse(piece.replace(lineEnd, paddedEnd));
    const rowsEnded = row;
    parse(paddedEnd);
    if (row === rowsEnded) {
      throw new Refusal(
        `${file}, row ${row + 1}: a quote is never closed, so the file is cut short or damaged. Download it again.`,
      );
    }
  };
  return { file, forEachRow };
}
