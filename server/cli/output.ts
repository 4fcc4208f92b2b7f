import { once } from 'node:events';
import stringWidth from 'string-width';

import { formatNumber } from '@/utils/format';

const LOG_EVERY_MS = 3000;

/** Writes a line of the result, and waits while a slow reader catches up. */
export async function print(line: string): Promise<void> {
  if (!process.stdout.write(`${line}\n`)) await once(process.stdout, 'drain');
}

export function warn(message: string): void {
  console.error(`Warning: ${message}`);
}

/** Counts on one line of a terminal. A log gets a line every few seconds, so short work leaves none. */
export function progress(stage: string): (done: number, total: number) => void {
  let loggedAt = Date.now();
  return (done, total) => {
    const line = `${stage}: ${formatNumber(done)} of ${formatNumber(total)}`;
    if (process.stderr.isTTY) {
      process.stderr.clearLine(0);
      if (done < total) process.stderr.write(`${line}\r`);
    } else if (Date.now() - loggedAt >= LOG_EVERY_MS) {
      loggedAt = Date.now();
      console.error(line);
    }
  };
}

export interface Column<Row> {
  title: string;
  align?: 'left' | 'right';
  cell: (row: Row) => string;
}

/** Aligned by terminal width, where a Hangul syllable takes two cells. */
export function formatTable<Row>(columns: Column<Row>[], rows: readonly Row[]): string {
  const padded = columns.map(({ title, align, cell }) => {
    const cells = [title, ...rows.map((row) => cell(row))].map((text) => ({
      text,
      width: stringWidth(text),
    }));
    const widest = cells.reduce((most, { width }) => Math.max(most, width), 0);
    return cells.map(({ text, width }) => {
      const padding = ' '.repeat(widest - width);
      return align === 'right' ? padding + text : text + padding;
    });
  });
  const lineAt = (line: number): string => padded.map((cells) => cells[line]).join('  ');
  return padded[0].map((_, line) => lineAt(line).trimEnd()).join('\n');
}
