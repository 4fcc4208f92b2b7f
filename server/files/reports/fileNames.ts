import { basename } from 'node:path';

import { type Market, MARKETS } from '@/domain/market';
import { possibleDates } from '@/server/files/cells/dates';
import type { Table } from '@/server/files/table';

/** The surest spelling first, so that a time or a serial number is not taken for a second date. */
const DATE_SPELLINGS = [
  /(?<!\d)(19|20)\d{6}(?=(\d{4}|\d{6})?(?!\d))/g,
  /(?<!\d)\d{4}[-_.년 ]+\d{1,2}[-_.월 ]+\d{1,2}(?!\d)/g,
  /(?<!\d)\d{1,2}[-_. ]+(\d{1,2}|[a-z]{3,9})[-_. ]+\d{4}(?!\d)/gi,
  /[a-z]{3,9}[-_. ]+\d{1,2}[-_., ]+\d{4}(?!\d)/gi,
  /(?<!\d)\d\d([-_.]?)\d\d\1\d\d(?!\d)/g,
];

/** KOSPI 200 and KOSDAQ 150 are other indices. */
const INDEX_NAMES: Record<Market, RegExp> = {
  KOSPI: /(kospi|코스피)(?![-_ ]?(50|100|200)(?!\d))|ks11/i,
  KOSDAQ: /(kosdaq|코스닥)(?![-_ ]?150(?!\d))|kq11/i,
};

/** A sheet's name speaks before its file's. macOS stores Korean names decomposed. */
function namesOf({ file, sheet = '' }: Table): string[] {
  return [sheet, basename(file)].map((name) => name.normalize('NFKC'));
}

/** The dates that a table's name could mean: none, one, or several if it is ambiguous. */
export function datesInName(table: Table): string[] {
  for (const name of namesOf(table)) {
    for (const pattern of DATE_SPELLINGS) {
      const dates = (name.match(pattern) ?? []).flatMap((spelling) => possibleDates(spelling));
      if (dates.length > 0) return [...new Set(dates)];
    }
  }
  return [];
}

export function indexInName(table: Table): Market | undefined {
  return namesOf(table)
    .map((name) => MARKETS.filter((market) => INDEX_NAMES[market].test(name)))
    .find((markets) => markets.length === 1)?.[0];
}
