/** A measurement goes unnoticed up to `fine`, and at `fatal` spoils a shape by itself. Either may be the larger. */
export interface Tolerance {
  fine: number;
  fatal: number;
}

/** 0 when fine and 1 when fatal. It grows as a square, so several slight flaws weigh less than one grave one. */
export function flawOf(value: number, { fine, fatal }: Tolerance): number {
  const share = Math.max(0, (value - fine) / (fatal - fine));
  return share * share;
}
