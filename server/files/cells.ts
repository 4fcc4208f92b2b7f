import { type Market, STOCK_CODE } from '@/domain/market';
import { Refusal } from '@/server/refusal';

import { type Column, labelOf } from './columns';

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
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (name === '')
    throw new Refusal(`${labelOf(column)} is blank. If the file is cut short, download it again.`);
  if (name.length > MAX_NAME_LENGTH || /\uFFFD|\?\?|\p{Cc}/u.test(name)) {
    throw new Refusal(
      `${labelOf(column)} ${quoted(cell)} is garbled. Use the file as it was downloaded, or save it as UTF-8.`,
    );
  }
  return name;
}

/**
 * A spreadsheet reads 0001E0 as the number 1, just as it reads 000001. It shows the first as 1.00E+00.
 * Where only the number is left, the name tells: no code but a preferred share's ends in 1 to 9.
 */
function restoreCode(text: string, name: string): string {
  const value = Number(text);
  if (!Number.isInteger(value) || value === 0) return text;
  const isScientific = text.includes('E');
  const isCommonShare = name.trim() !== '' && !name.normalize('NFC').includes('우');
  if (value < 10_000 && (isScientific || (isCommonShare && value % 10 !== 0))) {
    return `${String(value).padStart(4, '0')}E0`;
  }
  return isScientific ? text : String(value).padStart(6, '0');
}

/** A code, also from `A005930`, `="005930"`, or the number that a spreadsheet made of it. */
export function readCode(cell: string, name: string): string {
  const text = cell
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Cf}'"=,]/gu, '')
    .replace(/^A(?=.{6}$)/, '');
  if (STOCK_CODE.test(text)) return text;
  const code = /^\d+(\.\d+)?(E\+\d+)?$/.test(text) ? restoreCode(text, name) : text;
  if (STOCK_CODE.test(code)) return code;
  throw new Refusal(
    `${labelOf('code')} ${quoted(cell)} is not six digits or capital letters. Correct it, or download the file again.`,
  );
}

const MARKET_NAMES: [RegExp, Market | 'KONEX'][] = [
  [/^(KOSPI|STK|코스피|유가증권(시장)?)$/i, 'KOSPI'],
  [/^(KOSDAQ(GLOBAL)?|KSQ|코스닥(글로벌|시장)?)$/i, 'KOSDAQ'],
  [/^(KONEX|KNX|코넥스(시장)?)$/i, 'KONEX'],
];

/** The market that a cell names, which is also the name of that market's own index. */
export function marketNamed(cell: string): Market | 'KONEX' | undefined {
  const text = cell.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
  return MARKET_NAMES.find(([pattern]) => pattern.test(text))?.[1];
}

export function readMarket(cell: string): Market | 'KONEX' {
  const market = marketNamed(cell);
  if (market) return market;
  throw new Refusal(
    `${labelOf('market')} ${quoted(cell)} is not KOSPI, KOSDAQ or KONEX. Correct it, or download the file again.`,
  );
}
