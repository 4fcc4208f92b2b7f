import type { Turn } from '@/engine/series';

import type { Swing } from './swings';

/** The convex hull over a growing run of peaks, or under one of troughs. Each of its edges is a trendline. */
export class Envelope {
  /** The edge last chosen: its second corner, its outward slope, and its level on bar 0. */
  private edgeEnd: Swing | undefined = undefined;
  slope = NaN;
  origin = NaN;

  private lastCorner: Swing | undefined = undefined;

  clear(): void {
    this.lastCorner = undefined;
  }

  add(swing: Swing): void {
    let near = this.lastCorner;
    while (near?.previousCorner !== undefined) {
      const far = near.previousCorner;
      if ((near.core - far.level) * (swing.bar - far.bar) > (swing.level - far.level) * (near.bar - far.bar))
        break;
      near = far;
    }
    swing.previousCorner = near;
    this.lastCorner = swing;
  }

  /** Chooses the edge that spans `bar`, and tells whether there is one at least `minBars` long. */
  chooseEdge(bar: number, minBars: number): boolean {
    let to: Swing | undefined;
    let from = this.lastCorner;
    for (; from !== undefined && from.bar > bar; from = from.previousCorner) to = from;
    if (from === undefined || to === undefined || to.bar - from.bar < minBars) return false;
    this.edgeEnd = to;
    this.slope = (to.level - from.level) / (to.bar - from.bar);
    this.origin = from.level - this.slope * from.bar;
    return true;
  }

  levelAt(bar: number): number {
    return this.origin + this.slope * bar;
  }

  /** The two turning points that the chosen edge joins. */
  ends(): Turn[] {
    return [this.edgeEnd!.previousCorner!.turn, this.edgeEnd!.turn];
  }
}
