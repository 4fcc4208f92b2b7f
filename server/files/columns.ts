/**
 * Each column's names in every source, the preferred first: the KRX portal's reports, data.go.kr, the
 * portal's JSON and the KRX Open API, then FinanceDataReader, pykrx and plain English.
 */
const COLUMN_NAMES = {
  date: ['일자', '기준일자', '기준일', '날짜', 'basDt', 'BAS_DD', 'TRD_DD', 'Date'],
  // ISU_CD is the code in the Open API, but the ISIN wherever another of these names stands beside it.
  code: ['종목코드', '단축코드', 'srtnCd', 'ISU_SRT_CD', 'Code', '티커', 'Ticker', 'Symbol', 'ISU_CD'],
  name: ['종목명', '한글 종목약명', 'itmsNm', 'ISU_ABBRV', 'ISU_NM', 'Name'],
  market: ['시장구분', '시장', 'mrktCtg', 'MKT_NM', 'MKT_TP_NM', 'Market', 'MKT_ID', 'MarketId'],
  open: ['시가', 'mkp', 'TDD_OPNPRC', 'Open'],
  high: ['고가', 'hipr', 'TDD_HGPRC', 'High'],
  low: ['저가', 'lopr', 'TDD_LWPRC', 'Low'],
  close: ['종가', 'clpr', 'TDD_CLSPRC', 'CLSPRC_IDX', 'Close'],
  change: ['대비', '전일대비', 'vs', 'CMPPREVDD_PRC', 'Changes', 'Change'],
  volume: ['거래량', 'trqu', 'ACC_TRDVOL', 'Volume'],
  tradedValue: ['거래대금', 'trPrc', 'ACC_TRDVAL', 'Amount', 'Traded value'],
  listedShares: ['상장주식수', 'lstgStCnt', 'LIST_SHRS', 'Stocks', 'Listed shares'],
  marketCap: ['시가총액', 'mrktTotAmt', 'MKTCAP', 'Marcap', 'Market cap'],
  sector: ['업종명', '업종', 'IDX_IND_NM', 'Sector'],
  indexName: ['지수명', 'idxNm', 'IDX_NM'],
} as const;

export type Column = keyof typeof COLUMN_NAMES;

/** The position of each column that a table has. */
export type Header = Partial<Record<Column, number>>;

/** The header is looked for in this many rows, below any title. */
export const HEADER_SEARCH_ROWS = 30;

/** Letter case, spaces, punctuation and a unit of (원) or (주) make no difference to a name. */
function keyOf(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((원|주|krw)\)|[^\p{L}\p{N}%]/gu, '');
}

const COLUMN_KEYS = Object.entries(COLUMN_NAMES).map(([column, names]) => ({
  column: column as Column,
  keys: names.map(keyOf),
}));

/** The known columns that these cells name. */
export function headerOf(cells: readonly string[]): Header {
  const cellKeys = cells.map(keyOf);
  const header: Header = {};
  for (const { column, keys } of COLUMN_KEYS) {
    const key = keys.find((candidate) => cellKeys.includes(candidate));
    if (key) header[column] = cellKeys.indexOf(key);
  }
  return header;
}

/** One known name could be a title; two make a header. */
export function isHeader(cells: readonly string[]): boolean {
  return Object.keys(headerOf(cells)).length >= 2;
}

/** The name of a column that a header has twice, if any. */
export function repeatedColumn(cells: readonly string[]): string | undefined {
  const keys = cells.map(keyOf);
  const position = Object.values(headerOf(cells)).find((at) => keys.lastIndexOf(keys[at]) !== at);
  return position === undefined ? undefined : cells[position];
}

/** How messages name a column: "traded value (거래대금)". */
export function labelOf(column: Column): string {
  return `${column.replace(/[A-Z]/, (capital) => ` ${capital.toLowerCase()}`)} (${COLUMN_NAMES[column][0]})`;
}
