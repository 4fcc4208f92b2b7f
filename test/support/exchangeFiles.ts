import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished } from 'vitest';

import { sampleMarket } from '@/dev/sample';
import { Refusal } from '@/server/refusal';

/** Sixty stocks from Monday 2026-03-16 to Friday 2026-03-20. */
export const WEEK = sampleMarket({ stocks: 60, days: 400, lastDay: '2026-03-20' }).days.slice(-5);
export const AFTER_THE_WEEK = Date.parse('2026-03-23T05:00+09:00');

const PORTAL_COLUMNS = {
  codes: '종목코드',
  names: '종목명',
  markets: '시장구분',
  close: '종가',
  change: '대비',
  open: '시가',
  high: '고가',
  low: '저가',
  volume: '거래량',
  tradedValue: '거래대금',
  marketCap: '시가총액',
  listedShares: '상장주식수',
};

/** A day as the portal's report, one record for each stock. */
export function recordsOf(day) {
  return day.codes.map((_, at) =>
    Object.fromEntries(Object.entries(PORTAL_COLUMNS).map(([field, name]) => [name, day[field][at]])),
  );
}

/** The day with only the stocks for which `keep(position)` holds. */
export function stocksOf(day, keep) {
  const columns = Object.keys(PORTAL_COLUMNS).map((field) => [field, day[field].filter((_, at) => keep(at))]);
  return { ...day, ...Object.fromEntries(columns) };
}

export const halfOf = (day, market) => stocksOf(day, (at) => day.markets[at] === market);

/** A header and its rows. */
export const gridOf = (records) => [Object.keys(records[0]), ...records.map(Object.values)];

export function csvOf(records, separator = ',') {
  const cellOf = (value) => (String(value).includes(separator) ? `"${value}"` : value);
  return gridOf(records)
    .map((cells) => `${cells.map(cellOf).join(separator)}\n`)
    .join('');
}

function sheetXml(grid) {
  const cellXml = (value, address) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const rows = grid.map((cells, row) => {
    const content = cells.map((value, column) =>
      cellXml(value, String.fromCharCode(65 + column) + (row + 1)),
    );
    return `<row r="${row + 1}">${content.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`;
}

/** An xlsx file with a sheet for each named grid. */
export function workbookOf(gridOfSheet) {
  const sheets = Object.entries(gridOfSheet);
  const listed = (tagOf) => sheets.map(([name], at) => tagOf(name, at + 1)).join('');
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const names = listed((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const targets = listed(
    (_, id) => `<Relationship Id="rId${id}" Type="${type}" Target="worksheets/sheet${id}.xml"/>`,
  );
  const parts = [
    ['xl/workbook.xml', `<workbook><sheets>${names}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${targets}</Relationships>`],
    ...sheets.map(([, grid], at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetXml(grid)]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 });
}

/** A folder with these files in it, removed after the test. */
export function folderOf(contentOfFile = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'neckline-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(contentOfFile)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

/** The message of the `Refusal` with which a promise must be rejected. */
export async function refusalOf(promise) {
  const error = await promise.then(
    () => 'no refusal',
    (reason) => reason,
  );
  expect(error).toBeInstanceOf(Refusal);
  return error.message;
}
