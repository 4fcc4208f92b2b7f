import type { Turn } from '@/engine/series';

import type { Swing } from './swings';

/** The convex hull over a growing run of peaks, or under one of troughs. Each of its edges is a trendline. */
export class Envelope {
  /** The edge last chosen: the position of its second corner, its outward slope, and its level on bar 0. */
  private edge = 0;
  slope = NaN;
  private origin = NaN;

  private readonly corners: Swing[] = [];
  private size = 0;

  clear(): void {
    this.size = 0;
  }

  add(swing: Swing): void {
    const { corners } = this;
    let { size } = this;
    for (; size > 1; size--) {
      const near = corners[size - 1];
      const far = corners[size - 2];
      if ((near.core - far.level) * (swing.bar - far.bar) > (swing.level - far.level) * (near.bar - far.bar))
        break;
    }
    corners[size] = swing;
    this.size = size + 1;
  }

  /** Chooses the edge that spans `bar`, and tells whether there is one at least `minBars` long. */
  chooseEdge(bar: number, minBars: number): boolean {
    const { corners, size } = this;
    if (size < 2 || corners[0].bar > bar || corners[size - 1].bar <= bar) return false;
    let edge = 1;
    while (corners[edge].bar <= bar) edge++;
    const from = corners[edge - 1];
    const to = corners[edge];
    if (to.bar - from.bar < minBars) return false;
    this.edge = edge;
    this.slope = (to.level - from.level) / (to.bar - from.bar);
    this.origin = from.level - this.slope * from.bar;
    return true;
  }

  levelAt(bar: number): number {
    return this.origin + this.slope * bar;
  }

  /** The two turning points that the chosen edge joins. */
  ends(): Turn[] {
    return [this.corners[this.edge - 1].turn, this.corners[this.edge].turn];
  }
}
