import { clamp, meanVolume, type Side } from '@/engine/series';

/** Lifts a mark of exactly one half clear of rounding noise. */
const HALF_UP = 1e-6;

/** A whole mark from 0 at `worst` to 100 at `best`, whichever of them is larger. */
export function mark(value: number, worst: number, best: number): number {
  return Math.round(100 * clamp((value - worst) / (best - worst), 0, 1) + HALF_UP);
}

/** The smaller of two positive sizes as a share of the larger. */
export function balance(a: number, b: number): number {
  return Math.min(a, b) / Math.max(a, b);
}

/** Marks how far volume dried up from the first half of the bars `from`..`to` to the second; 50 if unchanged. */
export function fadingVolumeMark(side: Side, from: number, to: number): number {
  const middle = (from + to) >> 1;
  return mark(meanVolume(side, middle + 1, to) / meanVolume(side, from, middle), 1.5, 0.5);
}
