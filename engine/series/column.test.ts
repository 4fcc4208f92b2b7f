import { expect, test } from 'vitest';

import { newColumn } from './column';

test('columns of any kind and length start as zeros and share no cell', () => {
  for (const length of [0, 3, 5000, 7, 20_000, 1]) {
    for (const Kind of [Int8Array, Float64Array, Int32Array]) {
      const column = newColumn(Kind, length);
      expect(column).toHaveLength(length);
      expect(column.every((cell) => cell === 0)).toBe(true);
      column.fill(-1);
    }
  }
});
