import { disassemble } from 'es-hangul';

import type { Stock } from '@/domain/market';

import type { LookupEntry, Spelling } from './lookupIndex';
import { abbreviates, fold, isTypedBy } from './spelling';

/** How well a stock matches, best first. A loose match needs initial consonants or a half-typed syllable. */
const FIT = { whole: 0, start: 1, looseStart: 2, inside: 3, looseInside: 4, none: 5 };

/** Fewer characters than this occur inside too many codes to mean one. */
const MIN_CODE_PART = 3;

function fitOfName({ text, initials }: Spelling, typed: string, keys: string): number {
  let at = initials.indexOf(keys[0]);
  while (at >= 0 && !isTypedBy(keys, text, at)) at = initials.indexOf(keys[0], at + 1);
  if (at < 0) return FIT.none;
  if (at > 0) return text.includes(typed) ? FIT.inside : FIT.looseInside;
  if (text === typed) return FIT.whole;
  return text.startsWith(typed) || initials === keys ? FIT.start : FIT.looseStart;
}

function fitOfCode(code: string, typed: string): number {
  const at = code.indexOf(typed);
  if (at === 0) return code === typed ? FIT.whole : FIT.start;
  return at > 0 && typed.length >= MIN_CODE_PART ? FIT.looseInside : FIT.none;
}

/** People shorten a listed name (삼전 for 삼성전자) or spell out one that the exchange shortened (현대자동차). */
function byOtherName(index: readonly LookupEntry[], typed: string): Stock[] {
  return index
    .filter(({ written: { text } }) => abbreviates(typed, text) || abbreviates(text, typed))
    .map(({ stock }) => stock);
}

/** The stocks that `query` may mean by name, code or initial consonants: best match first, then largest. */
export function lookUpStocks(index: readonly LookupEntry[], query: string): Stock[] {
  const typed = fold(query).replaceAll('\n', '');
  if (typed === '') return [];
  const keys = disassemble(typed);
  const byFit = Array.from({ length: FIT.none }, (): Stock[] => []);
  for (const { stock, code, written, spoken } of index) {
    const fit = Math.min(
      fitOfCode(code, typed),
      fitOfName(written, typed, keys),
      spoken && keys.length > 1 ? fitOfName(spoken, typed, keys) : FIT.none,
    );
    if (fit < FIT.none) byFit[fit].push(stock);
  }
  const found = byFit.flat();
  return found.length > 0 ? found : byOtherName(index, typed);
}
