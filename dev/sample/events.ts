import type { Random } from './random';

/** Days from `from` up to, but without, `to`. */
export interface DaySpan {
  from: number;
  to: number;
}

/** What happens to a stock besides trading. */
export interface Life {
  listed: DaySpan;
  halt?: DaySpan;
  /** New shares for each old one, from the day that the halt ends: above 1 for a split, below for a consolidation. */
  shareRatio?: number;
}

/** What sets a stock apart. Only a `plain` one has patterns planted in it. */
export type Role =
  | 'plain'
  | 'preferred'
  | 'spac'
  | 'listing'
  | 'delisting'
  | 'halt'
  | 'lasting halt'
  | 'split'
  | 'consolidation';

export function drawLife(role: Role, dayCount: number, random: Random): Life {
  const listed = { from: 0, to: dayCount };
  const day = random.integer(1, Math.max(1, dayCount - 1));
  const haltOf = (shortest: number, longest: number): DaySpan => ({
    from: day,
    to: day + random.integer(shortest, longest),
  });
  switch (role) {
    case 'listing':
      return { listed: { from: day, to: dayCount } };
    case 'delisting':
      return { listed: { from: 0, to: day } };
    case 'halt':
      return { listed, halt: haltOf(1, 25) };
    case 'lasting halt':
      return { listed, halt: { from: Math.max(1, dayCount - random.integer(1, 60)), to: dayCount } };
    case 'split':
      return { listed, halt: haltOf(3, 5), shareRatio: random.pick([2, 5, 5, 10]) };
    case 'consolidation':
      return { listed, halt: haltOf(8, 15), shareRatio: 1 / random.pick([2, 5, 10]) };
    default:
      return { listed };
  }
}
