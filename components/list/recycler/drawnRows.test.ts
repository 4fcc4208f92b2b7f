import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { covers, nextSpan, refill } from './drawnRows';

const rowsOf = ({ first, end }) => Array.from({ length: end - first }, (_, at) => first + at);

const outlooks = fc
  .record({
    count: fc.nat(120),
    capacity: fc.integer({ min: 1, max: 30 }),
    from: fc.nat(120),
    size: fc.integer({ min: 1, max: 12 }),
    isGoingUp: fc.boolean(),
  })
  .map(({ from, size, ...outlook }) => {
    const first = Math.max(0, Math.min(from, outlook.count - 1));
    return { ...outlook, needed: { first, end: Math.min(first + size, outlook.count) } };
  });

/** Every step of a list that meets these outlooks in turn, and has time to settle after each. */
function* stepsThrough(series) {
  let drawn = { first: 0, end: 0 };
  let cells = [];
  for (const outlook of series) {
    let steps = 0;
    for (let next = nextSpan(drawn, outlook); next.backlog > 0; next = nextSpan(drawn, outlook)) {
      const after = refill(cells, next);
      expect(steps++).toBeLessThanOrEqual(2 * after.length);
      yield { outlook, next, before: cells, after };
      [drawn, cells] = [next, after];
    }
    expect(covers(drawn, outlook.needed)).toBe(true);
    expect(cells.length).toBeGreaterThanOrEqual(Math.min(outlook.count, outlook.capacity));
  }
}

const forEveryStep = (check) =>
  fc.assert(
    fc.property(fc.array(outlooks, { minLength: 1 }), (series) => {
      for (const step of stepsThrough(series)) check(step);
    }),
  );

describe('drawn rows', () => {
  it('always hold the needed rows, and none outside the list', () => {
    forEveryStep(({ outlook, next }) => {
      expect(covers(next, outlook.needed)).toBe(true);
      expect(covers({ first: 0, end: outlook.count }, next)).toBe(true);
    });
  });

  it('change by one row, unless the step cannot wait', () => {
    forEveryStep(({ next, before, after }) => {
      const changed = after.filter((row, cell) => row !== before[cell]);
      if (next.backlog < Infinity) expect(changed).toHaveLength(1);
    });
  });

  it('each have one cell and keep it, and a cell goes only when the list is too short for it', () => {
    forEveryStep(({ outlook, next, before, after }) => {
      expect(after.toSorted((a, b) => a - b)).toEqual(rowsOf(next));
      expect(after.length).toBeGreaterThanOrEqual(Math.min(before.length, outlook.count));
      before.slice(0, after.length).forEach((row, cell) => {
        if (after.includes(row)) expect(after[cell]).toBe(row);
      });
    });
  });

  it('lie mostly ahead of the scroll', () => {
    const settled = (isGoingUp) =>
      [...stepsThrough([{ count: 500, capacity: 20, needed: { first: 100, end: 110 }, isGoingUp }])].at(-1)
        .next;
    expect(settled(false)).toMatchObject({ first: 97, end: 117 });
    expect(settled(true)).toMatchObject({ first: 93, end: 113 });
  });
});
