import { expect, test } from 'vitest';

import { newColumn, withScratchColumns } from './column';

function dirtyColumns() {
  for (const length of [0, 3, 5000, 7, 40_000, 1]) {
    for (const Kind of [Int8Array, Float64Array, Int32Array]) {
      const column = newColumn(Kind, length);
      expect(column).toHaveLength(length);
      expect(column.every((cell) => cell === 0)).toBe(true);
      column.fill(-1);
    }
  }
}

test('scratch columns of any kind and length start as zeros, also after work that failed', () => {
  withScratchColumns(dirtyColumns);
  expect(() =>
    withScratchColumns(() => {
      dirtyColumns();
      throw new Error('failed');
    }),
  ).toThrow('failed');
  withScratchColumns(dirtyColumns);
});

test('any other column keeps its values', () => {
  withScratchColumns(dirtyColumns);
  const kept = newColumn(Int32Array, 2).fill(7);
  withScratchColumns(dirtyColumns);
  expect([...kept]).toEqual([7, 7]);
});
