import { DAY_FIGURES } from '@/domain/market';
import { parseDates } from '@/server/files/cells/dates';
import type { Header } from '@/server/files/columns';
import type { FileDay } from '@/server/files/downloads';
import { sourceOf, type Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { fillBlanks, noPrices } from './blanks';
import { DayRows } from './dayRows';
import { datesInName } from './fileNames';
import type { ReadContext, ReportReader } from './report';

function dateFromName(table: Table): string {
  const dates = datesInName(table);
  if (dates.length === 1) return dates[0];
  const fault =
    dates.length === 0
      ? 'it has no date column and no date in its name'
      : `the date in its name is ambiguous: it could be ${dates.join(' or ')}`;
  throw new Refusal(`${sourceOf(table)}: ${fault}. Give its day with --date, or name the file YYYY-MM-DD.`);
}

/** Every stock's prices, on one day or, with a date column, on several. */
export function priceReport(table: Table, header: Header, context: ReadContext): ReportReader {
  const file = sourceOf(table);
  const { readListing, figures } = context;
  figures.clear();
  const { date = -1, code = -1, name = -1, market = -1 } = header;
  const positions = Int32Array.from(DAY_FIGURES, (figure) => header[figure] ?? -1);
  const rowsByDateCell = new Map<string, DayRows>();
  let current: { dateCell: string; rows: DayRows } | undefined;

  function add(cells: string[], row: number): void {
    const listing = readListing(cells[code], cells[name], market < 0 ? undefined : cells[market]);
    if (listing.market === 'KONEX') return;
    const dateCell = date < 0 ? '' : cells[date];
    if (!current || current.dateCell !== dateCell) {
      current = { dateCell, rows: rowsByDateCell.get(dateCell) ?? new DayRows() };
      rowsByDateCell.set(dateCell, current.rows);
    }
    current.rows.add(listing, figures.add(cells, positions), row);
  }

  function dayOf(rows: DayRows, statedDate = context.date): FileDay {
    const columns = rows.toColumns(figures);
    if (!columns.open.some((open, at) => open > 0 && columns.volume[at] !== 0)) {
      throw noPrices(file, statedDate);
    }
    const day = { ...columns, file, date: statedDate ?? dateFromName(table), datedByName: !statedDate };
    fillBlanks(day);
    return day;
  }

  return {
    add,
    finish() {
      const groups = [...rowsByDateCell.values()];
      if (groups.length === 0) {
        throw new Refusal(
          `${file} holds no KOSPI or KOSDAQ stocks. Download the report for all markets (전체).`,
        );
      }
      const placeOf = (at: number): string => `${file}, row ${groups[at].firstRow}: `;
      const dates = date < 0 ? [] : parseDates([...rowsByDateCell.keys()], placeOf);
      return { days: groups.map((rows, at) => dayOf(rows, dates[at])) };
    },
  };
}
