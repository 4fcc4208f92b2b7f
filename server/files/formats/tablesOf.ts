import type { Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

import { hasSignature, loadBytes } from './bytes';
import { csvTable } from './csv';
import { jsonTable } from './json';
import { textPieces } from './text';

/** A bracket alone is not enough: the portal's titles begin with a screen number, as in "[12001]". */
const JSON_OPENING = /^\s*(\{|\[\s*[{[\]])/;
const MARKUP_OPENING = /^\s*<[!?a-z]/i;

/** The tables in a file. Its content tells the format, since extensions are often wrong. */
export async function tablesOf(file: string): Promise<Table[]> {
  const bytes = loadBytes(file);
  // Every thread would otherwise load the workbook's libraries, which few runs need.
  if (hasSignature(bytes, 'zip')) return (await import('./xlsx')).workbookTables(file, bytes);
  if (hasSignature(bytes, 'xls')) {
    throw new Refusal(`${file} is an old or password-protected workbook. Save it as plain xlsx or CSV.`);
  }
  const pieces = textPieces(bytes);
  const opening: string = pieces.next().value ?? '';
  if (JSON_OPENING.test(opening)) return [jsonTable(file, [opening, ...pieces].join(''))];
  if (MARKUP_OPENING.test(opening)) {
    throw new Refusal(
      `${file} is a web page or XML, perhaps a sign-in or error page. Download the report again as CSV, xlsx or JSON.`,
    );
  }
  return [csvTable(file, opening, pieces)];
}
