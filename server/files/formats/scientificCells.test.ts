import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readHistory } from '@/server/files';
import { folderOf, gridOf, recordsOf, refusalOf, WEEK, workbookOf } from '@/test/support/exchangeFiles';

const STYLES = `<styleSheet>
  <numFmts count="2"><numFmt numFmtId="164" formatCode="0.0E+00"/><numFmt numFmtId="165" formatCode="000000"/></numFmts>
  <cellStyleXfs count="1"><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs count="4"><xf numFmtId="0"/><xf numFmtId="11"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs>
</styleSheet>`;
const STYLES_RELATION =
  '<Relationship Id="styles" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/styles" Target="styles.xml"/>';
const [BUILT_IN, CUSTOM, SIX_DIGITS] = [1, 2, 3];

const records = [20, 20, 126, 263750].map((code, at) => ({
  ...recordsOf(WEEK[4])[at],
  종목코드: code,
  시장구분: 'KOSPI',
}));

async function readStyled(styleOfCell) {
  const parts = unzipSync(workbookOf({ Sheet1: [[], ...gridOf(records)] }));
  const edit = (path, ...change) => (parts[path] = strToU8(strFromU8(parts[path]).replace(...change)));
  edit('xl/_rels/workbook.xml.rels', '<Relationships>', `$&${STYLES_RELATION}`);
  for (const [cell, style] of Object.entries(styleOfCell)) {
    edit('xl/worksheets/sheet1.xml', `r="${cell}"`, `$& s="${style}" t="n"`);
  }
  const folder = folderOf({ '20260320.xlsx': zipSync({ ...parts, 'xl/styles.xml': strToU8(STYLES) }) });
  return (await readHistory([folder], { market: 'KOSPI' })).days[0];
}

test('only its format tells the code 0020E0 from 000020, and a figure in that format keeps its digits', async () => {
  const day = await readStyled({ A3: SIX_DIGITS, A4: BUILT_IN, A5: CUSTOM, J3: BUILT_IN });
  expect(day.codes).toEqual(['000020', '0020E0', '0126E0', '263750']);
  expect(day.names).toEqual(records.map((record) => record.종목명));
  expect([...day.tradedValue]).toEqual(records.map((record) => record.거래대금));
});

test('a column of codes that was given that format throughout is refused', async () => {
  const styles = { A3: BUILT_IN, A4: BUILT_IN, A5: BUILT_IN, A6: BUILT_IN };
  expect(await refusalOf(readStyled(styles))).toMatch(/row 6: code .* "2.63750e\+5" is not six digits/);
});
