import { type Column, labelOf } from '@/server/files/columns';
import { Refusal } from '@/server/refusal';

import { quoted } from './labels';

/** Stands for a market cap or a count of shares that is to be worked out from the other and the close. */
export const TO_RECOMPUTE = Infinity;

const ZERO = 48;
const NINE = 57;
const MINUS = 45;

const BLANK = /^(-*|nan|null|none|#?n\/?a)$/i;
const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_BY_COMMAS = /^[+-]?\d{1,3}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA = /^[+-]?(\d+|\d{1,3}(\.\d{3})+),\d+$/;
const GROUPED_BY_POINTS = /^[+-]?[1-9]\d{0,2}(\.\d{3})+$/;
const SCIENTIFIC = /^[+-]?\d(?:\.(\d*))?e\+?(\d+)$/i;

/** Drops spaces, units and a spreadsheet's text marks, and spells every kind of minus as one. */
function bare(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/[\s'’"=₩원주▲△]|KRW/g, '')
    .replace(/^[−–—▼▽]/, '-')
    .replace(/^\((.+)\)$|^(\d.*)-$/, '-$1$2');
}

/** True of 1.94E+11, whose last nine digits are unknown. */
function hasLostDigits(text: string): boolean {
  const [, decimals = '', exponent = 0] = SCIENTIFIC.exec(text) ?? [];
  return Number(exponent) > decimals.length;
}

/** A cell's number, or NaN if the cell is blank or a dash. */
export function readNumber(cell: string, column: Column): number {
  const text = bare(cell);
  if (BLANK.test(text)) return NaN;
  if (hasLostDigits(text)) {
    throw new Refusal(
      `${labelOf(column)} ${quoted(cell)} has lost digits in a spreadsheet and cannot be recomputed. Use the file as it was downloaded.`,
    );
  }
  if (PLAIN.test(text) || SCIENTIFIC.test(text)) return Number(text);
  if (GROUPED_BY_COMMAS.test(text)) return Number(text.replaceAll(',', ''));
  if (DECIMAL_COMMA.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  throw new Refusal(
    `${labelOf(column)} ${quoted(cell)} is not a number. Correct it, or download the file again.`,
  );
}

function readFormattedFigure(cell: string, column: Column): number {
  const text = bare(cell);
  if ((column === 'marketCap' || column === 'listedShares') && hasLostDigits(text)) return TO_RECOMPUTE;
  if (GROUPED_BY_POINTS.test(text)) {
    throw new Refusal(
      `${labelOf(column)} ${quoted(cell)} is ambiguous: its point could mark decimals or thousands. Save the file with plain numbers.`,
    );
  }
  const value = readNumber(cell, column);
  if (Number.isNaN(value) || Number.isInteger(value)) return value + 0;
  throw new Refusal(
    `${labelOf(column)} ${quoted(cell)} is not a whole number. Download unadjusted figures, in won (원) and shares (주).`,
  );
}

/**
 * Whole won or shares. NaN if the cell is blank; `TO_RECOMPUTE` if its lost digits can be recovered.
 * Plain digits, which nearly every cell holds, are added up without making a string.
 */
export function readFigure(cell: string, column: Column): number {
  const { length } = cell;
  if (length === 0) return NaN;
  let value = 0;
  let isNegative = false;
  for (let at = 0; at < length; at++) {
    const character = cell.charCodeAt(at);
    if (character >= ZERO && character <= NINE) value = value * 10 + (character - ZERO);
    else if (character === MINUS && at === 0 && length > 1) isNegative = true;
    else return readFormattedFigure(cell, column);
  }
  return isNegative ? 0 - value : value;
}
