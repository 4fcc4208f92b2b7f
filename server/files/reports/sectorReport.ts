import type { Market } from '@/domain/market';
import { readCode, readMarket, readName } from '@/server/files/cells/labels';
import type { Header } from '@/server/files/columns';
import { sourceOf, type Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { datesInName } from './fileNames';
import type { ReportReader } from './report';

const UNCLASSIFIED = /^[\s-]*$/;

/** Each stock's 업종. */
export function sectorReport(table: Table, header: Header): ReportReader {
  const { code = -1, market = -1, sector = -1 } = header;
  const sectorOf = new Map<string, string>();
  const marketOf = new Map<string, Market>();

  return {
    add(cells) {
      const stock = readCode(cells[code]);
      const stockMarket = market < 0 ? undefined : readMarket(cells[market]);
      if (stockMarket === 'KONEX') return;
      if (stockMarket) marketOf.set(stock, stockMarket);
      if (UNCLASSIFIED.test(cells[sector])) return;

      const stockSector = readName(cells[sector], 'sector');
      const earlier = sectorOf.get(stock) ?? stockSector;
      if (earlier !== stockSector) {
        throw new Refusal(
          `duplicate code ${stock}, in both ${earlier} and ${stockSector}. Remove the wrong row.`,
        );
      }
      sectorOf.set(stock, stockSector);
    },
    finish() {
      const dates = datesInName(table);
      const date = dates.length === 1 ? dates[0] : undefined;
      return { sectors: [{ file: sourceOf(table), date, sectorOf, marketOf }] };
    },
  };
}
