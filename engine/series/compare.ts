const NOISE = 1e-9;

/**
 * `a > b`, with a tie staying a tie. Prices sit on ticks, so measurements often equal their limits exactly, and
 * a plain comparison would then be decided by rounding, differently after each price adjustment.
 */
export function exceeds(a: number, b: number): boolean {
  return a - b >= NOISE * (1 + Math.abs(a));
}

/** How far two prices near this one can differ and still be a tie; for loops too hot to call `exceeds`. */
export function tieMargin(price: number): number {
  return NOISE * Math.abs(price);
}

/** The distance between two prices of either side, in percent of the higher real price. */
export function percentApart(a: number, b: number): number {
  return (100 * Math.abs(a - b)) / Math.max(Math.abs(a), Math.abs(b));
}

/** A move in percent of the real price that it started from; positive when it rises on its side. */
export function percentMove(from: number, to: number): number {
  return (100 * (to - from)) / Math.abs(from);
}

// `Math.max` and `Math.min` of finite prices, up to rounding. They take no branch, which prices would make random.

export function larger(a: number, b: number): number {
  return (a + b + Math.abs(a - b)) / 2;
}

export function smaller(a: number, b: number): number {
  return (a + b - Math.abs(a - b)) / 2;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}
