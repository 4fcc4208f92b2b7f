import { type Market, STOCK_CODE } from '@/domain/market';
import { type Column, labelOf } from '@/server/files/columns';
import { Refusal } from '@/server/refusal';

const QUOTE_LENGTH = 40;
const MAX_NAME_LENGTH = 100;

/** A cell as a message shows it. */
export function quoted(cell: string): string {
  const text = cell.trim();
  return JSON.stringify(text.length > QUOTE_LENGTH ? `${text.slice(0, QUOTE_LENGTH)}…` : text);
}

/** A stock's or a sector's name. */
export function readName(cell: string, column: Column): string {
  const name = cell
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (name === '') {
    throw new Refusal(`${labelOf(column)} is blank. If the file is cut short, download it again.`);
  }
  if (name.length > MAX_NAME_LENGTH || /\uFFFD|\?\?|\p{Cc}/u.test(name)) {
    throw new Refusal(
      `${labelOf(column)} ${quoted(cell)} is garbled. Use the file as it was downloaded, or save it as UTF-8.`,
    );
  }
  return name;
}

/** A spreadsheet shows 005930 as 5930, and 0001E0, which it takes for a power of ten, as 1.00E+00. */
function restoreCode(text: string): string {
  const [, digits, decimals = '', exponent] = /^(\d+)(?:\.(\d+))?(?:E\+(\d+))?$/.exec(text) ?? [];
  const value = Number(text);
  if (!digits || !Number.isInteger(value) || value === 0) return text;
  if (exponent === undefined) return String(value).padStart(6, '0');
  return Number(exponent) > decimals.length ? text : `${String(value).padStart(4, '0')}E0`;
}

/** A code, also from `A005930`, `="005930"`, or the number that a spreadsheet made of it. */
export function readCode(cell: string): string {
  const text = cell
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Cf}'"=,]/gu, '')
    .replace(/^A(?=.{6}$)/, '');
  const code = STOCK_CODE.test(text) ? text : restoreCode(text);
  if (STOCK_CODE.test(code)) return code;
  throw new Refusal(
    `${labelOf('code')} ${quoted(cell)} is not six digits or capital letters. Correct it, or download the file again.`,
  );
}

const MARKET_NAMES: [RegExp, Market | 'KONEX'][] = [
  [/^(KOSPI|STK|코스피|유가증권(시장)?)$/i, 'KOSPI'],
  [/^(KOSDAQ|KSQ|코스닥(시장)?)$/i, 'KOSDAQ'],
  [/^(KONEX|KNX|코넥스(시장)?)$/i, 'KONEX'],
];

const compact = (cell: string): string => cell.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

/** The market that a cell names, which is also the name of that market's own index. */
export function marketNamed(cell: string): Market | 'KONEX' | undefined {
  const text = compact(cell);
  return MARKET_NAMES.find(([pattern]) => pattern.test(text))?.[1];
}

/** A stock's market. KOSDAQ GLOBAL is a segment of KOSDAQ, though it has an index of its own. */
export function readMarket(cell: string): Market | 'KONEX' {
  const market = marketNamed(compact(cell).replace(/(GLOBAL|글로벌)$/i, ''));
  if (market) return market;
  throw new Refusal(
    `${labelOf('market')} ${quoted(cell)} is not KOSPI, KOSDAQ or KONEX. Correct it, or download the file again.`,
  );
}
