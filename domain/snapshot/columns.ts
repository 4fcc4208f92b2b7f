import * as z from 'zod';

/** A long array checked in one tight loop; `z.array` is ten times slower without a JIT, as on phones. */
function column<Item>(kind: 'number' | 'string'): z.ZodType<Item[]> {
  return z.custom<Item[]>((value) => {
    if (!Array.isArray(value)) return false;
    for (let row = 0; row < value.length; row++) if (typeof value[row] !== kind) return false;
    return true;
  }, `Expected an array of ${kind}s`);
}

export const numberColumn = column<number>('number');
export const textColumn = column<string>('string');

export function haveOneLength(columns: Record<string, unknown[]>): boolean {
  return new Set(Object.values(columns).map((values) => values.length)).size === 1;
}

/** Whether every value is a position in `table`. */
export function pointInto(positions: number[], table: readonly unknown[]): boolean {
  for (let row = 0; row < positions.length; row++) if (table[positions[row]] === undefined) return false;
  return true;
}
