import { Resvg } from '@resvg/resvg-js';

import { CELL_HEIGHT, drawCell } from './drawCell';
import type { Cell } from './sample';

const SHEET_WIDTH = 2000;
const FONT = { loadSystemFonts: false, fontFiles: ['assets/fonts/Pretendard-Medium.otf'] };

/** A PNG of the cells, numbered row by row. */
export function drawSheet(cells: Cell[], dates: string[], columns: number): Buffer {
  const width = SHEET_WIDTH / columns;
  const height = Math.ceil(cells.length / columns) * CELL_HEIGHT;
  const charts = cells.map((cell, position) => {
    const [x, y] = [(position % columns) * width, Math.floor(position / columns) * CELL_HEIGHT];
    const chart = drawCell(cell, position + 1, dates, width);
    return `<svg x="${x}" y="${y}" width="${width}" height="${CELL_HEIGHT}">${chart}</svg>`;
  });
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_WIDTH}" height="${height}">${charts.join('')}</svg>`;
  return new Resvg(sheet, { background: 'white', font: FONT }).render().asPng();
}
