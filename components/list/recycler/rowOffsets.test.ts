import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { RowOffsets } from './rowOffsets';

const [COUNT, USUAL] = [40, 100];

describe('RowOffsets', () => {
  it('stacks the rows by their latest heights, in whatever order they are measured', () => {
    const measurements = fc.array(fc.tuple(fc.nat(COUNT - 1), fc.integer({ min: 1, max: 300 })));
    fc.assert(
      fc.property(measurements, (measured) => {
        const offsets = new RowOffsets(USUAL);
        const heights = Array(COUNT).fill(USUAL);
        for (const [row, height] of measured) {
          expect(offsets.setHeight(row, height)).toBe(height - heights[row]);
          heights[row] = height;
        }
        let top = 0;
        heights.forEach((height, row) => {
          expect([
            offsets.topOf(row),
            offsets.rowAt(top, COUNT),
            offsets.rowAt(top + height - 1, COUNT),
          ]).toEqual([top, row, row]);
          top += height;
        });
        expect(offsets.topOf(COUNT)).toBe(top);
      }),
    );
  });

  it('gives the first row for the header, and the last for anything below the list', () => {
    const offsets = new RowOffsets(USUAL);
    expect([offsets.rowAt(-80, COUNT), offsets.rowAt(1e6, COUNT)]).toEqual([0, COUNT - 1]);
  });
});
