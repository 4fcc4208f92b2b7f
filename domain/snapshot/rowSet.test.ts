import fc from 'fast-check';
import { expect, test } from 'vitest';

import { itemsInEvery, rowSetOf } from './rowSet';

test.each([0, 1, 32, 33, 100])('a table of %i rows is narrowed as plain lists would narrow it', (length) => {
  const rows = Array.from({ length }, (_, row) => row);
  const table = rows.map(String);
  // A stock with two signals in one group is listed twice.
  const list = fc.subarray(rows.flatMap((row) => [row, row]));
  fc.assert(
    fc.property(fc.array(fc.array(list, { maxLength: 3 }), { maxLength: 3 }), (choices) => {
      const sets = choices.map((lists) => lists.map(rowSetOf));
      expect(itemsInEvery(table, sets)).toEqual(
        table.filter((_, row) => choices.every((lists) => lists.flat().includes(row))),
      );
    }),
  );
});
