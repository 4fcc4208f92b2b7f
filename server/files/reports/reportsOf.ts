import { type Column, type Header, labelOf } from '@/server/files/columns';
import { sourceOf, type Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { indexReport } from './indexReport';
import { priceReport } from './priceReport';
import type { ReadContext, ReportReader } from './report';
import { sectorReport } from './sectorReport';

const PRICE_COLUMNS: Column[] = [
  'code',
  'name',
  'open',
  'high',
  'low',
  'close',
  'change',
  'volume',
  'tradedValue',
];

export const REPORTS_TO_DOWNLOAD =
  'From the KRX data portal, download 전종목 시세 for prices, 업종분류 현황 for sectors or 개별지수 시세 추이 for an index.';

/** A reader for each kind of report that a header's columns make up. */
export function reportsOf(table: Table, header: Header, context: ReadContext): ReportReader[] {
  const has = (column: Column): boolean => header[column] !== undefined;
  // Market cap and listed shares each follow from the other.
  const size: Column = has('marketCap') ? 'marketCap' : 'listedShares';
  const missing = [...PRICE_COLUMNS, size].filter((column) => !has(column));
  // One stock's history looks like an index's, but for its listed shares.
  const isAboutStocks = has('code') || has('listedShares');

  const readers: ReportReader[] = [];
  if (missing.length === 0) readers.push(priceReport(table, header, context));
  if (has('code') && has('sector')) readers.push(sectorReport(table, header));
  if (has('date') && has('close') && !isAboutStocks) readers.push(indexReport(table, header, context));
  if (readers.length > 0) return readers;
  throw new Refusal(
    `${sourceOf(table)} is not a report of daily prices. Missing columns: ${missing.map(labelOf).join(', ')}. ${REPORTS_TO_DOWNLOAD}`,
  );
}
