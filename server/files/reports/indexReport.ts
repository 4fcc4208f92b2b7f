import { parseDates } from '@/server/files/cells/dates';
import { marketNamed } from '@/server/files/cells/labels';
import { readNumber } from '@/server/files/cells/numbers';
import type { Header } from '@/server/files/columns';
import type { FileIndexPoint } from '@/server/files/downloads';
import { sourceOf, type Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { noPrices } from './blanks';
import { indexInName } from './fileNames';
import type { ReadContext, ReportReader } from './report';

/** An index closes on a whole number one day in a hundred. */
const MANY_POINTS = 5;

/** One index's history, or many indices of which only 코스피 and 코스닥 count. */
export function indexReport(table: Table, header: Header, context: ReadContext): ReportReader {
  const file = sourceOf(table);
  const { date = -1, close = -1 } = header;
  const name = header.indexName ?? header.name ?? header.market;
  const marketOfFile = indexInName(table) ?? context.market;
  const isUnnamed = name === undefined && !indexInName(table);
  if (isUnnamed && !marketOfFile) {
    throw new Refusal(
      `${file} looks like an index's history, but does not say whose. Put KOSPI or KOSDAQ in its name, or give --market. Other indices are not used.`,
    );
  }
  const points: FileIndexPoint[] = [];

  return {
    add(cells, row) {
      const market = name === undefined ? marketOfFile : marketNamed(cells[name]);
      if (!market || market === 'KONEX') return;
      points.push({ file, row, market, date: cells[date], close: readNumber(cells[close], 'close') });
    },
    finish() {
      if (points.length === 0) {
        throw new Refusal(
          `${file} has no row for 코스피 or 코스닥. Download the KOSPI or KOSDAQ series of indices.`,
        );
      }
      if (!points.some((point) => point.close > 0)) throw noPrices(file);
      if (
        isUnnamed &&
        points.length >= MANY_POINTS &&
        points.every((point) => Number.isInteger(point.close))
      ) {
        throw new Refusal(
          `${file}: its closes are all whole won, so it is a stock's history and not an index's. Leave it out.`,
        );
      }
      const spellings = points.map((point) => point.date);
      const dates = parseDates(spellings, (at) => `${file}, row ${points[at].row}: `);
      return { indexPoints: points.map((point, at) => ({ ...point, date: dates[at] })) };
    },
  };
}
