import { exceeds, type Side, type Turn } from '@/engine/series';

/**
 * The first bar on which a trough is confirmed and price has closed above `level`, which is when the eye takes
 * it for the last low of a shape. There is none if the trough is undercut first, or `lastBar` passes.
 */
export function reboundBar(side: Side, trough: Turn, level: number, lastBar: number): number | undefined {
  const end = Math.min(lastBar, side.close.length - 1);
  for (let bar = trough.confirmedAt; bar <= end && !exceeds(trough.price, side.low[bar]); bar++) {
    if (exceeds(side.close[bar], level)) return bar;
  }
  return undefined;
}
