import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  csvOf,
  folderOf,
  gridOf,
  recordsOf,
  refusalOf,
  WEEK,
  workbookOf,
} from '@/test/support/exchangeFiles';

import { readHistory } from './readHistory';

const records = recordsOf(WEEK[4]);
const csv = csvOf(records);
const [header] = csv.split('\n');
const STOCK = {
  종목코드: '999990',
  종목명: '가나',
  시장구분: 'KOSPI',
  종가: 1010,
  대비: 10,
  시가: 1000,
  고가: 1050,
  저가: 990,
  거래량: 100,
  거래대금: 101_000,
  시가총액: 1_246_912_670,
  상장주식수: 1_234_567,
};

const refusal = (files, options) => refusalOf(readHistory([folderOf(files)], options));
const withLastRow = (cells) => csvOf([...records, { ...STOCK, ...cells }]);
const withEveryRow = (cellsOf) => csvOf(records.map((record) => ({ ...record, ...cellsOf(record) })));
const figuresAs = (cell) => ({
  대비: cell,
  시가: cell,
  고가: cell,
  저가: cell,
  거래량: cell,
  거래대금: cell,
});

test.each([
  [{ 고가: 1005 }, /999990 has an impossible bar: open 1000, high 1005, low 990, close 1010/],
  [{ 저가: 1005 }, /impossible bar/],
  [{ 저가: 0 }, /impossible bar/],
  [{ 종가: 0, ...figuresAs(0) }, /impossible bar/],
  [{ 대비: 1010 }, /impossible bar/],
  [{ 거래량: -5 }, /negative/],
  [{ 거래량: '9'.repeat(30) }, /impossible bar/],
  [{ 종목코드: records[0].종목코드 }, /duplicate code, also in row 2/],
  [{ 종목코드: '12-34' }, /"12-34" is not six digits or capital letters/],
  [{ 종목코드: '1.23E+03' }, /"1.23E\+03" is not six digits/],
  [{ 종목코드: '' }, /code \(종목코드\)/],
  [{ 종목명: '????' }, /garbled/],
  [{ 시장구분: 'NYSE' }, /"NYSE" is not KOSPI, KOSDAQ or KONEX/],
  [{ 종가: '#VALUE!' }, /close \(종가\) "#VALUE!" is not a number/],
  [{ 종가: '-' }, /no usable close/],
  [{ 대비: '' }, /no usable change/],
  [{ 종가: '1.010' }, /"1.010" is ambiguous/],
  [{ 종가: '1010.5' }, /not a whole number/],
  [{ 거래대금: '1.94E+11' }, /"1.94E\+11" has lost digits/],
  [{ 시가총액: '1.25E+09', 상장주식수: '1.23E+06' }, /no usable listed shares/],
])('a row with %o is refused by file and row', async (cells, cause) => {
  const message = await refusal({ '20260320.csv': withLastRow(cells) });
  expect(message).toContain('20260320.csv, row 62: ');
  expect(message).toMatch(cause);
});

test('rows are numbered as an editor shows them', async () => {
  const spaced = `제목\n\n${withLastRow({ 고가: 1 }).replace('\n', '\n\n')}`;
  expect(await refusal({ '20260320.csv': spaced })).toContain('row 65: 999990');
});

test.each([
  ['nothing in it', '', /holds no prices/],
  ['only a header', header, /holds no prices/],
  ['dashes for a closed day', withEveryRow(() => ({ 종가: '-', ...figuresAs('-') })), /holds no prices/],
  ['zeros for a closed day', withEveryRow(() => ({ 종가: 0, ...figuresAs(0) })), /holds no prices/],
  ['closes but no trades', withEveryRow(() => figuresAs(0)), /holds no prices/],
  ['only KONEX', withEveryRow(() => ({ 시장구분: 'KONEX' })), /no KOSPI or KOSDAQ stocks/],
  [
    'market caps in millions',
    withEveryRow((row) => ({ 시가총액: Math.round(row.시가총액 / 1e6) })),
    /other units/,
  ],
  ['its end in the last cell', withLastRow({}).slice(0, -3), /row 62: 999990 is cut short/],
  ['its end in the middle of a row', withLastRow({}).slice(0, -14), /row 62: .*cut short/],
  ['its end inside quotes', `${csv}"9999`, /row 62: .*never closed/],
  [
    'an unquoted comma',
    withLastRow({}).replace(',1010,10,', ',1,010,10,'),
    /row 62: it has more cells than the header/,
  ],
  ['two columns of one name', csv.replace('\n', ',종가\n'), /two columns are named "종가"/],
  ['half a gzip', gzipSync(csv).subarray(0, 500), /cut short/],
  ['half a workbook', workbookOf({ Sheet1: gridOf(records) }).subarray(0, 2000), /cut short/],
  ['half a reply', JSON.stringify(records).slice(0, 500), /cut short/],
  [
    'one page of two',
    JSON.stringify({ pageNo: 1, totalCount: 61, items: records }),
    /a page is missing.* 60 .* 61/,
  ],
  [
    "a service's error",
    JSON.stringify({ header: { resultMsg: 'SERVICE KEY ERROR' } }),
    /answered "SERVICE KEY ERROR"/,
  ],
  ['a sign-in page', '<!DOCTYPE html><title>로그인</title>', /is a web page/],
  ['an xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Save it as plain xlsx or CSV/],
  [
    'the list of stocks',
    '단축코드,한글 종목약명,상장주식수\n000010,가나,5\n',
    /Missing columns: open \(시가\).*close \(종가\).*전종목 시세/,
  ],
  [
    "one stock's history",
    csv.replace('종목코드,종목명', '일자,메모'),
    /Missing columns: code \(종목코드\), name \(종목명\)\..*전종목 시세/,
  ],
])('a file with %s is refused by name', async (_, content, cause) => {
  const message = await refusal({ '20260320.csv': content });
  expect(message).toContain('20260320.csv');
  expect(message).toMatch(cause);
});

test('wherever a file ends within a row, it is refused', async () => {
  const { 상장주식수, 시가총액, ...prices } = STOCK;
  for (const last of [STOCK, { ...prices, 상장주식수, 시가총액 }]) {
    const whole = csvOf([...records.map((record) => ({ ...last, ...record })), last]).trimEnd();
    for (let end = whole.lastIndexOf('\n') + 2; end < whole.length; end++) {
      expect(await refusal({ '20260320.csv': whole.slice(0, end) })).toContain('row 62');
    }
  }
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const originals = [csv, JSON.stringify(records), gzipSync(csv), workbookOf({ Sheet1: gridOf(records) })];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",\n\r-.E09 ')));
  const damage = fc.array(fc.tuple(fc.nat(), byte), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...originals.keys()), damage, async (format, changes) => {
      const bytes = Buffer.from(originals[format]);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      await readHistory([folderOf({ '20260320.csv': bytes })]).catch((error) =>
        expect(error).toHaveProperty('name', 'Refusal'),
      );
    }),
    { numRuns: 200 },
  );
});

test('the same page twice is not two pages', async () => {
  const page = JSON.stringify({ pageNo: 1, totalCount: 120, items: records });
  expect(await refusal({ '20260320.json': page, '20260320 (1).json': page })).toMatch(/a page is missing/);
});

test.each([
  ['prices.csv', /no date column and no date in its name.*--date/],
  ['03-04-2026.csv', /ambiguous: it could be 2026-03-04 or 2026-04-03.*--date/],
  ['20260319_20260320.csv', /ambiguous/],
])('%s needs --date', async (name, cause) => {
  expect(await refusal({ [name]: csv })).toMatch(cause);
  expect((await readHistory([folderOf({ [name]: csv })], { date: '2026-03-20' })).days).toEqual([WEEK[4]]);
});

test('--date cannot overrule a date column', async () => {
  const files = { 'prices.csv': withEveryRow(() => ({ 일자: '2026/03/20' })) };
  expect(await refusal(files, { date: '2026-03-19' })).toMatch(
    /column says 2026-03-20, but --date says 2026-03-19/,
  );
});
