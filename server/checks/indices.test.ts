import { expect, test } from 'vitest';

import { refusalOf, workbookOf } from '@/test/support/exchangeFiles';
import { planOf } from '@/test/support/importPlans';

const points = [
  { date: '2026-03-19', close: 1100.5 },
  { date: '2026-03-20', close: 1111.25 },
];
const series = { market: 'KOSDAQ', points };
const csv = 'date,close\n2026-03-19,1100.5\n2026-03-20,1111.25\n';

test.each([
  ['kosdaq.csv', csv],
  ['KQ11_2026.csv', 'Date,Close,Change\n3/19/2026,1100.5000001,0.01\n3/20/2026,"1,111.25",0.01'],
  ['코스닥 지수.csv'.normalize('NFD'), '일자;종가\n2026/03/20;1111,25\n2026/03/19;1.100,5'],
  [
    'indices.xlsx',
    workbookOf({
      메모: [['없음']],
      코스닥: [
        ['일자', '종가'],
        [46100, 1100.5],
        [46101, 1111.25],
      ],
    }),
  ],
  [
    'kospi and others.json',
    JSON.stringify(
      points.flatMap(({ date, close }) =>
        ['코스닥 150', '코스닥', '코스닥 글로벌', '코스닥 (외국주포함)'].map((idxNm) => ({
          basDt: date,
          idxNm,
          clpr: idxNm === '코스닥' ? close : '7',
        })),
      ),
    ),
  ],
])('%s holds the KOSDAQ index', async (name, content) => {
  expect((await planOf({ [name]: content })).indices).toEqual([{ series, added: 2, replaced: 0 }]);
});

test.each(['index.csv', 'kosdaq150.csv'])('%s needs --market', async (name) => {
  expect(await refusalOf(planOf({ [name]: csv }))).toMatch(/does not say whose.*--market/);
  expect((await planOf({ [name]: csv }, { market: 'KOSDAQ' })).indices[0].series).toEqual(series);
});

test.each([
  ['2026-03-21,1111', /row 4: 2026-03-21 is a Saturday/],
  ['2026-03-23,1111', /row 4: 2026-03-23 is today/],
  ['2026-03-18,-', /row 4: KOSDAQ has no close on 2026-03-18/],
  ['2026-03-20,1112', /row 3 and .*row 4 differ/],
  ['2026-03-18,11', /cannot go from 11 on 2026-03-18 to 1100.5/],
])('the row %s is refused', async (row, cause) => {
  expect(await refusalOf(planOf({ 'kosdaq.csv': csv + row }))).toMatch(cause);
});

test("--market does not make an index of one stock's history", async () => {
  const rows = [16, 17, 18, 19, 20].map((day) => `2026-03-${day},${day}00`);
  const plan = planOf({ '가나전자.csv': ['Date,Close', ...rows].join('\n') }, { market: 'KOSPI' });
  expect(await refusalOf(plan)).toMatch(/a stock's history/);
});

test('stored points are kept, and change only with --replace', async () => {
  const files = { 'kosdaq.csv': csv };
  const older = { date: '2026-03-18', close: 1090 };
  const indices = [{ market: 'KOSDAQ', points: [older, { date: '2026-03-19', close: 1099 }] }];

  expect((await planOf(files, { indices: [series] })).indices).toEqual([{ series, added: 0, replaced: 0 }]);
  expect(await refusalOf(planOf(files, { indices }))).toMatch(/row 2: .*already stored as 1099.*--replace/);
  expect((await planOf(files, { indices, replace: true })).indices).toEqual([
    { series: { market: 'KOSDAQ', points: [older, ...points] }, added: 1, replaced: 1 },
  ]);
});
