import { gzipSync } from 'node:zlib';
import { encode } from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { sampleMarket } from '@/dev/sample';
import { csvOf, folderOf, gridOf, halfOf, recordsOf, WEEK, workbookOf } from '@/test/support/exchangeFiles';

import { readHistory } from './readHistory';

const friday = WEEK[4];
const records = recordsOf(friday);
const csv = csvOf(records);
const [header, ...lines] = csv.trimEnd().split('\n');

const read = (files, options) => readHistory([folderOf(files)], options);
const mapCells = (change) =>
  records.map((record) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value, name)])),
  );
const mapNumbers = (change) => mapCells((value) => (typeof value === 'number' ? change(value) : value));
const mapColumn = (column, change) => mapCells((value, name) => (name === column ? change(value) : value));
const renamed = (names, rows = records) =>
  rows.map((record) =>
    Object.fromEntries(
      names.split(' ').map((name, at) => [name, String(Object.values(record)[at] ?? '20260320')]),
    ),
  );

const withCommas = mapNumbers((value) => value.toLocaleString('en-US'));
const withoutZeros = mapColumn('종목코드', (code) => (/^\d+$/.test(code) ? Number(code) : code));
const items = renamed('srtnCd itmsNm mrktCtg clpr vs mkp hipr lopr trqu trPrc mrktTotAmt lstgStCnt basDt');
const reply = (item, pageNo = 1) =>
  JSON.stringify({ response: { body: { pageNo, totalCount: items.length, items: { item } } } });
const KRX_FIGURES =
  'MKT_NM TDD_CLSPRC CMPPREVDD_PRC TDD_OPNPRC TDD_HGPRC TDD_LWPRC ACC_TRDVOL ACC_TRDVAL MKTCAP LIST_SHRS';
const openApi = (market) =>
  JSON.stringify({
    OutBlock_1: renamed(`ISU_CD ISU_NM ${KRX_FIGURES} BAS_DD`, recordsOf(halfOf(friday, market))),
  });

test.each(
  Object.entries({
    'UTF-8': csv,
    'a byte-order mark': `\uFEFF${csv}`,
    CP949: encode(csv, 'cp949'),
    'CP949 under an English header': encode(csvOf(items), 'cp949'),
    'UTF-16 with tabs': encode(csvOf(records, '\t'), 'utf16le', { addBOM: true }),
    gzip: gzipSync(csv),
    semicolons: `sep=;\n${csvOf(records, ';')}`,
    pipes: csvOf(records, '|'),
    'Windows line ends': csv.replaceAll('\n', '\r\n'),
    'old Mac line ends': csv.replaceAll('\n', '\r'),
    'no last line end': csv.trimEnd(),
    'quotes and spaces around every cell': csvOf(mapCells((value) => ` "${value}" `)),
    titles: `[12001] 전종목 시세\n조회일자,2026-03-20\n\n${csv}`,
    'blank rows': [header, '', ...lines.slice(0, 9), ',,,,,,,,,,,', '  ', ...lines.slice(9), '', ''].join(
      '\n',
    ),
    'a repeated header': [header, ...lines.slice(0, 9), header, ...lines.slice(9)].join('\n'),
    'rows and columns in another order': csvOf(
      records.toReversed().map((record) => Object.fromEntries(Object.entries(record).reverse())),
    ),
    'other letter case': csvOf(items)
      .replace(/KOS[A-Z]+|^\w{6}/gm, (word) => word.toLowerCase())
      .replace(/^.*/, (names) => names.toUpperCase()),
    'KONEX and KOSDAQ GLOBAL rows': `${csv.replace(',KOSDAQ,', ',KOSDAQ GLOBAL,')}999990,작은회사,KONEX,9,0,9,9,9,1,9,90,10\n`,
    'lost leading zeros': csvOf(withoutZeros),
    'codes kept as text by a formula': csvOf(mapColumn('종목코드', (code) => `="${code}"`)),
    'thousands commas': csvOf(withCommas),
    'decimal points': csvOf(mapNumbers((value) => value.toFixed(1))),
    'arrows for signs': csvOf(mapColumn('대비', (change) => (change < 0 ? `▼${-change}` : `▲${change}`))),
    'dashes for zeros on untraded rows': csv.replaceAll(',0,0,0,0,0,0,', ',-,-,-,-,-,-,'),
    'market caps that lost digits': csvOf(mapColumn('시가총액', (cap) => cap.toExponential(2).toUpperCase())),
    'market caps that lost digits and were saved again': csvOf(
      mapColumn('시가총액', (cap) => Number(cap.toPrecision(6))),
    ),
    'listed shares that lost digits': csvOf(mapColumn('상장주식수', (shares) => shares.toExponential(2))),
    'exponents that keep every digit': csvOf(mapNumbers((value) => value.toExponential(15))),
    xlsx: workbookOf({ Sheet1: [['전종목 시세'], [], ...gridOf(withoutZeros)] }),
    "the portal's JSON": JSON.stringify({
      OutBlock_1: renamed(`ISU_SRT_CD ISU_ABBRV ${KRX_FIGURES}`, withCommas).map((record) => ({
        ISU_CD: 'KR7000000000',
        ...record,
      })),
    }),
    "FinanceDataReader's columns": csvOf(
      renamed('Code Name Market Close Changes Open High Low Volume Amount Marcap Stocks'),
    ),
  }),
)('a day reads the same with %s', async (_, content) => {
  expect((await read({ '20260320.csv': content })).days).toEqual([friday]);
});

test.each(
  Object.entries({
    "data.go.kr's reply": { 'reply.json': reply(items) },
    'two pages of a reply': { '1.json': reply(items.slice(0, 40)), '2.json': reply(items.slice(40), 2) },
    "the Open API's two halves": { 'stk.json': openApi('KOSPI'), 'ksq.json': openApi('KOSDAQ') },
    'two copies in different formats': { '20260320.csv': csv, 'copy/reply.json': reply(items) },
    'a sheet for each market': {
      '20260320.xlsx': workbookOf({
        코스피: gridOf(recordsOf(halfOf(friday, 'KOSPI'))),
        코스닥: gridOf(recordsOf(halfOf(friday, 'KOSDAQ'))),
      }),
    },
    'a date column, whatever the name says': { '20260323.csv': csvOf(items) },
  }),
)('a day reads the same from %s', async (_, files) => {
  expect((await read(files)).days).toEqual([friday]);
});

test('one file may hold several days, however it is cut into pieces', async () => {
  const rows = WEEK.flatMap((day) =>
    recordsOf(day).map((record) => ({
      메모: `"${'긴 메모\n'.repeat(50)}"`,
      ...record,
      일자: `"${day.date}"`,
    })),
  );
  const text = csvOf(rows).replaceAll('\n', '\r\n');
  for (const encoding of ['utf8', 'cp949', 'utf16']) {
    expect((await read({ 'week.csv': encode(text, encoding) })).days).toEqual(WEEK);
  }
});

test('a file with more rows than a whole day keeps all their figures', async () => {
  const { days } = sampleMarket({ stocks: 60, days: 100, lastDay: '2026-03-20' });
  const rows = days.flatMap((day) => recordsOf(day).map((record) => ({ 일자: day.date, ...record })));
  expect((await read({ 'months.csv': csvOf(rows) })).days).toEqual(days);
});

test('notes and totals are passed over with a warning', async () => {
  const warnings = [];
  const { days } = await read(
    { '20260320.csv': `${csv}합계,,,,,,,,99,99,99,99\n\n출처: 한국거래소\n` },
    { onWarning: (text) => warnings.push(text) },
  );
  expect(days).toEqual([friday]);
  expect(warnings).toEqual([
    expect.stringContaining('row 62: passed over "합계"'),
    expect.stringContaining('row 64'),
  ]);
});

describe('a code with a letter', () => {
  test.each([
    ['0126Z0', '0126Z0'],
    ['00088k', '00088K'],
    ['0001E0', '0001E0'],
    ['1.00E+00', '0001E0'],
    ['1.26E+02', '0126E0'],
  ])('%s is %s', async (cell, code) => {
    const { days } = await read({
      '20260320.csv': csvOf([...records, { ...records[0], 종목코드: cell, 종목명: '새내기' }]),
    });
    expect(days[0].names[days[0].codes.indexOf(code)]).toBe('새내기');
    expect(days[0].codes).toEqual([...friday.codes, code].sort());
  });
});

test('a name stays text, with its commas and quotes', async () => {
  const { days } = await read({ '20260320.csv': csv.replace(friday.names[0], '"=1, ""둘""\n셋"') });
  expect(days[0].names[0]).toBe('=1, "둘" 셋');
});

test.each([
  '2026-03-20',
  '2026.3.20 시세',
  'data_0737_20260320 (1)',
  'MDCSTAT01501_20260320_153012',
  '2026-03-20_at-0120',
  '시세_260320',
  '20-03-2026',
  'Mar 20, 2026',
  '전종목 2026년 3월 20일'.normalize('NFD'),
])('the name %s dates a file', async (name) => {
  expect((await read({ [`${name}.csv`]: csv })).days[0].date).toBe('2026-03-20');
});
