/** Where a reply from data.go.kr stands among the pages of its request. */
export interface Page {
  number: number;
  rowCount: number;
  totalCount: number;
}

/** Rows of text cells, whatever format held them. */
export interface Table {
  file: string;
  /** Set only when the workbook has several sheets. */
  sheet?: string;
  page?: Page;
  /** Rows are numbered as an editor or a spreadsheet shows them. */
  forEachRow: (visit: (cells: string[], row: number) => void) => void;
}

/** How messages name a table. */
export function sourceOf({ file, sheet }: Table): string {
  return sheet === undefined ? file : `${file} (sheet ${sheet})`;
}
