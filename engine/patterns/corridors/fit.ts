import { exceeds, tieMargin, type Turn } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor } from './corridor';
import { Envelope } from './envelope';
import type { Swing } from './swings';

/** The distance between the lines at the last touch, as a share of that at the first. */
const TAIL = { min: 0.15, max: 1.3 };
/** Shares of the corridor's length: between the two extremes that fix a line, and without any touch. */
const MIN_EDGE_SHARE = 0.3;
const MAX_UNTOUCHED_SHARE = 0.55;
/**
 * A touch's distance from its line, as a share of the width halfway between it and the corridor's middle, so that
 * touches near an apex stay possible.
 */
const MAX_GAP = (CORRIDOR_RULE.touchPct + tieMargin(CORRIDOR_RULE.touchPct)) / 100;

/** Fits a tight pair of lines around a growing run of swings. */
export class CorridorFit {
  private readonly floor = new Envelope();
  private readonly roof = new Envelope();
  /** Reused from fit to fit, since few are kept. */
  private readonly touches: Turn[];
  private first: Swing;
  private last: Swing;

  constructor(first: Swing) {
    this.first = this.last = first;
    this.touches = [first.turn];
  }

  restart(first: Swing): void {
    this.floor.clear();
    this.roof.clear();
    this.first = first;
    this.touches[0] = first.turn;
    this.add(first);
  }

  add(swing: Swing): void {
    this.lineOf(swing).add(swing);
    this.last = this.last.next = swing;
  }

  /** The corridor whose first and last touch are the ends of the run, if there is one. */
  corridor(): Corridor | undefined {
    const { roof, floor, first, last } = this;
    const days = last.bar - first.bar;
    const middle = first.bar + (days >> 1);
    const minEdge = Math.floor(MIN_EDGE_SHARE * days);
    if (!roof.chooseEdge(middle, minEdge) || !floor.chooseEdge(middle, minEdge)) return undefined;

    const mouth = roof.levelAt(first.bar) + floor.levelAt(first.bar);
    const tail = roof.levelAt(last.bar) + floor.levelAt(last.bar);
    if (exceeds(tail, TAIL.max * mouth) || !exceeds(tail, TAIL.min * mouth)) return undefined;
    // Many fits end on a swing that is short of its line, which is cheaper to see here.
    if (this.gapOf(last) > (MAX_GAP * (mouth + 3 * tail)) / 4) return undefined;
    if (this.gapOf(first) > (MAX_GAP * (3 * mouth + tail)) / 4) return undefined;

    const count = this.gatherTouches();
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

  private lineOf(swing: Swing): Envelope {
    return swing.line === 1 ? this.roof : this.floor;
  }

  private gapOf(swing: Swing): number {
    return this.lineOf(swing).levelAt(swing.bar) - swing.level;
  }

  /** Counts the alternating touches from the first swing to the last. Of several in a row the closest counts. */
  private gatherTouches(): number {
    const { first, last, touches } = this;
    const { origin: roofOrigin, slope: roofSlope } = this.roof;
    const { origin: floorOrigin, slope: floorSlope } = this.floor;
    const widening = (roofSlope + floorSlope) / 2;
    const width = roofOrigin + floorOrigin + (widening * (first.bar + last.bar)) / 2;
    const maxUntouched = Math.floor(MAX_UNTOUCHED_SHARE * (last.bar - first.bar));
    let count = 1;
    let closest = 0;
    let touchedAt = first.bar;
    let touchedLine = first.line;
    for (let swing = first; swing !== last;) {
      swing = swing.next!;
      const { bar, line } = swing;
      if (bar - touchedAt > maxUntouched) return 0;
      const onLine = line === 1 ? roofOrigin + roofSlope * bar : floorOrigin + floorSlope * bar;
      const gap = (onLine - swing.level) / (width + widening * bar);
      if (gap > MAX_GAP || bar === touchedAt) {
        if (swing === last) return 0;
        continue;
      }
      if (line !== touchedLine) count++;
      else if (count === 1 || (swing !== last && !exceeds(closest, gap))) continue;
      touches[count - 1] = swing.turn;
      touchedAt = bar;
      touchedLine = line;
      closest = gap;
    }
    return count;
  }
}
