import { getChoseong } from 'es-hangul';

import type { Stock } from '@/domain/market';
import { sortStocks } from '@/domain/search';
import { memoize } from '@/utils/memoize';

import { fold, readAloud } from './spelling';

/** A folded name, and the same with each syllable cut to its initial consonant. */
export interface Spelling {
  text: string;
  initials: string;
}

export interface LookupEntry {
  stock: Stock;
  code: string;
  written: Spelling;
  /** Only for a name with Latin letters. */
  spoken?: Spelling;
}

function spellingsOf(lines: string): Spelling[] {
  const initials = getChoseong(lines, { keepNonHangul: true }).split('\n');
  return lines.split('\n').map((text, line) => ({ text, initials: initials[line] }));
}

/** A snapshot's stocks, largest first, spelled once. The names go through each step as one text, a line each. */
export const lookupIndexOf = memoize((stocks: readonly Stock[]): LookupEntry[] => {
  const largestFirst = sortStocks(stocks, 'cap_desc');
  const names = fold(largestFirst.map(({ name }) => name.replaceAll('\n', '')).join('\n'));
  const [written, spoken] = [names, readAloud(names)].map(spellingsOf);
  return largestFirst.map((stock, line) => ({
    stock,
    code: stock.code.toLowerCase(),
    written: written[line],
    spoken: spoken[line].text === written[line].text ? undefined : spoken[line],
  }));
});
