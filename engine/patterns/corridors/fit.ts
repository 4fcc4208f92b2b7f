import { exceeds, type Turn } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor } from './corridor';
import { Envelope } from './envelope';
import type { Swing } from './swings';

/** The distance between the lines at the last touch, as a share of that at the first. */
const TAIL = { min: 0.15, max: 1.3 };
/** Shares of the corridor's length: between the two extremes that fix a line, and without any touch. */
const MIN_EDGE_SHARE = 0.3;
const MAX_UNTOUCHED_SHARE = 0.55;

/** Fits a tight pair of lines around a growing run of swings. */
export class CorridorFit {
  private readonly floor = new Envelope();
  private readonly roof = new Envelope();
  private readonly lines = [this.floor, this.roof];
  // Buffers, reused from run to run: the search tries millions of fits and keeps few.
  private readonly swings: Swing[] = [];
  private readonly touches: Turn[] = [];
  private size = 0;

  restart(first: Swing): void {
    this.size = 0;
    this.floor.clear();
    this.roof.clear();
    this.add(first);
  }

  add(swing: Swing): void {
    this.lines[swing.line].add(swing);
    this.swings[this.size++] = swing;
  }

  /** The corridor whose first and last touch are the ends of the run, if there is one. */
  corridor(): Corridor | undefined {
    if (this.size < CORRIDOR_RULE.minTouches) return undefined;
    const { roof, floor } = this;
    const first = this.swings[0];
    const last = this.swings[this.size - 1];
    const days = last.bar - first.bar;
    const middle = first.bar + (days >> 1);
    const minEdge = Math.floor(MIN_EDGE_SHARE * days);
    if (
      !this.lines[1 - first.line].chooseEdge(middle, minEdge) ||
      !this.lines[first.line].chooseEdge(middle, minEdge)
    )
      return undefined;

    const mouth = roof.levelAt(first.bar) + floor.levelAt(first.bar);
    const tail = roof.levelAt(last.bar) + floor.levelAt(last.bar);
    // Half of all fits end on a swing that is short of its line, which is cheaper to see here.
    if (exceeds(100 * this.gapOf(last), (CORRIDOR_RULE.touchPct * (mouth + 3 * tail)) / 4)) return undefined;
    if (exceeds(tail, TAIL.max * mouth) || !exceeds(tail, TAIL.min * mouth)) return undefined;

    const count = this.gatherTouches(mouth, days);
    if (count < CORRIDOR_RULE.minTouches + Number(days > CORRIDOR_RULE.maxFourTouchDays)) return undefined;
    return {
      seenAt: last.turn.confirmedAt,
      touches: this.touches.slice(0, count),
      startsOnPeak: first.line === 1,
      upper: roof.ends(),
      lower: floor.ends(),
      upperClimbPct: (100 * roof.slope * days) / mouth,
      lowerClimbPct: (-100 * floor.slope * days) / mouth,
    };
  }

  private gapOf({ line, bar, level }: Swing): number {
    return this.lines[line].levelAt(bar) - level;
  }

  /** Counts alternating touches, none unless both ends are among them. Of several in a row the closest counts. */
  private gatherTouches(mouth: number, days: number): number {
    const { swings, touches } = this;
    const end = this.size - 1;
    const start = swings[0].bar;
    const widening = this.roof.slope + this.floor.slope;
    let count = 0;
    let closest = 0;
    let touchedAt = -1;
    let touchedLine = -1;
    for (let position = 0; position <= end; position++) {
      const swing = swings[position];
      const age = swing.bar - start;
      if (age - touchedAt > MAX_UNTOUCHED_SHARE * days) return 0;
      // Against the width halfway between here and the middle, so that touches near an apex stay possible.
      const gapPct = (100 * this.gapOf(swing)) / (mouth + (widening * (age + days / 2)) / 2);
      if (exceeds(gapPct, CORRIDOR_RULE.touchPct) || age === touchedAt) {
        if (position === 0 || position === end) return 0;
        continue;
      }
      if (swing.line !== touchedLine) count++;
      else if (count === 1 || (position < end && !exceeds(closest, gapPct))) continue;
      touches[count - 1] = swing.turn;
      touchedAt = age;
      touchedLine = swing.line;
      closest = gapPct;
    }
    return count;
  }
}
