import { strFromU8, unzipSync } from 'fflate';

import { LIMITS } from '@/server/files/limits';

import { columnNumber } from './workbookLimits';

// A spreadsheet takes the code 0010E0 for a power of ten. It stores 10, as it does for 000010, and only the
// cell's format tells the two apart. read-excel-file gives no formats.

const BUILT_IN_FORMATS = ['11', '48'];
const WHOLE_NUMBER_CELL = /<(?:\w+:)?c( [^<>]{0,120})><(?:\w+:)?v>(\d{1,15})</g;

const attribute = (tag: string, name: string): string => new RegExp(` ${name}="(.*?)"`).exec(tag)?.[1] ?? '';

const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(\\w+:)?${name} [^<>]*`, 'g')) ?? [];

function partsOf(workbook: Buffer, path: RegExp): string {
  const parts = unzipSync(workbook, {
    filter: ({ name, originalSize }) => path.test(name) && originalSize <= LIMITS.unzippedBytes,
  });
  return Object.values(parts)
    .map((part) => strFromU8(part))
    .join('');
}

/** The numbers by which cells name a style with a scientific format. */
function scientificStyles(workbook: Buffer): Set<number> {
  const [definitions, cellStyles = ''] = partsOf(workbook, /styles\.xml$/).split('cellXfs');
  const formats = new Set(BUILT_IN_FORMATS);
  for (const tag of tagsIn(definitions, 'numFmt')) {
    if (/0E\+0/i.test(attribute(tag, 'formatCode'))) formats.add(attribute(tag, 'numFmtId'));
  }
  return new Set(
    tagsIn(cellStyles, 'xf').flatMap((tag, style) => (formats.has(attribute(tag, 'numFmtId')) ? style : [])),
  );
}

/** Says whether a workbook shows a whole number as a power of ten. Rows and columns count from 1. */
export function scientificCells(workbook: Buffer): (value: number, row: number, column: number) => boolean {
  const styles = scientificStyles(workbook);
  if (styles.size === 0) return () => false;
  const cells = new Set<string>();
  for (const [, tag, value] of partsOf(workbook, /worksheets\//).matchAll(WHOLE_NUMBER_CELL)) {
    if (!styles.has(Number(attribute(tag, 's')))) continue;
    const [letters, row] = attribute(tag, 'r').split(/(\d+)/);
    cells.add([value, row, columnNumber(letters)].join());
  }
  return (...cell) => cells.has(cell.join());
}
