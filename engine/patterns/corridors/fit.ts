import { exceeds, type Side, type Turn } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor } from './corridor';
import { Envelope } from './envelope';

/** The distance between the lines at the last touch, as a share of that at the first. */
const TAIL = { min: 0.18, max: 1.3 };
/** The two extremes that fix a line lie at least this share of the corridor's length apart. */
const MIN_EDGE_SHARE = 0.3;

function isEvenlyTouched(touches: readonly Turn[], count: number): boolean {
  const days = touches[count - 1].bar - touches[0].bar;
  if (count < CORRIDOR_RULE.minTouches + Number(days > CORRIDOR_RULE.maxFourTouchDays)) return false;
  for (let leg = 1; leg < count; leg++) {
    if (100 * (touches[leg].bar - touches[leg - 1].bar) > CORRIDOR_RULE.maxLegPct * days) return false;
  }
  const odd = count % 2;
  const lineSpan = Math.min(
    touches[count - 2].bar - touches[odd].bar,
    touches[count - 1].bar - touches[1 - odd].bar,
  );
  return 100 * lineSpan >= CORRIDOR_RULE.minLineSpanPct * days;
}

/** Fits a tight pair of lines around a growing run of turning points that starts on a peak. */
export class CorridorFit {
  private readonly roof: Envelope;
  private readonly floor: Envelope;
  // Buffers, reused from run to run: the search tries millions of fits and keeps few.
  private readonly turns: Turn[] = [];
  private readonly onRoof: boolean[] = [];
  private readonly touches: Turn[] = [];
  private size = 0;

  constructor(side: Side) {
    this.roof = new Envelope(side, 1);
    this.floor = new Envelope(side, -1);
  }

  restart(peak: Turn): void {
    this.size = 0;
    this.roof.clear();
    this.floor.clear();
    this.add(peak, true);
  }

  add(turn: Turn, isPeak: boolean): void {
    (isPeak ? this.roof : this.floor).add(turn);
    this.turns[this.size] = turn;
    this.onRoof[this.size++] = isPeak;
  }

  /** The corridor whose first and last touch are the ends of the run, if there is one. */
  corridor(): Corridor | undefined {
    const { roof, floor } = this;
    const first = this.turns[0];
    const last = this.turns[this.size - 1];
    const days = last.bar - first.bar;
    const middle = first.bar + (days >> 1);
    const minEdge = Math.floor(MIN_EDGE_SHARE * days);
    if (!floor.chooseEdge(middle, minEdge) || !roof.chooseEdge(middle, minEdge)) return undefined;

    const mouth = this.widthAt(first.bar);
    const tail = this.widthAt(last.bar);
    if (exceeds(tail, TAIL.max * mouth) || !exceeds(tail, TAIL.min * mouth)) return undefined;
    // Half of all fits end on a turning point that is short of its line, which is cheaper to see here.
    const lastGap = Math.abs((this.onRoof[this.size - 1] ? roof : floor).priceAt(last.bar) - last.price);
    if (exceeds(100 * lastGap, (CORRIDOR_RULE.touchPct * (mouth + 3 * tail)) / 4)) return undefined;

    const count = this.gatherTouches();
    if (count === 0 || !isEvenlyTouched(this.touches, count)) return undefined;
    return {
      seenAt: last.confirmedAt,
      touches: this.touches.slice(0, count),
      startsOnPeak: true,
      upper: [roof.from, roof.to],
      lower: [floor.from, floor.to],
      upperClimbPct: (100 * roof.slope * days) / mouth,
      lowerClimbPct: (100 * floor.slope * days) / mouth,
    };
  }

  private widthAt(bar: number): number {
    return this.roof.priceAt(bar) - this.floor.priceAt(bar);
  }

  /** Counts alternating touches, none unless both ends are among them. Of several in a row the closest counts. */
  private gatherTouches(): number {
    const { roof, floor, turns, onRoof, touches } = this;
    const end = this.size - 1;
    const start = turns[0].bar;
    const days = turns[end].bar - start;
    const top = roof.priceAt(start);
    const bottom = floor.priceAt(start);
    const widening = roof.slope - floor.slope;
    const maxLeg = (CORRIDOR_RULE.maxLegPct * days) / 100;
    let count = 0;
    let closest = 0;
    let touchedAt = -1;
    for (let position = 0; position <= end; position++) {
      const turn = turns[position];
      const age = turn.bar - start;
      const gap = onRoof[position]
        ? top + roof.slope * age - turn.price
        : turn.price - bottom - floor.slope * age;
      // Against the width halfway between here and the middle, so that touches near an apex stay possible.
      const gapPct = (100 * gap) / (top - bottom + (widening * (age + days / 2)) / 2);
      if (exceeds(gapPct, CORRIDOR_RULE.touchPct) || age === touchedAt) {
        if (position === 0 || position === end || age - touchedAt > maxLeg) return 0;
        continue;
      }
      if (onRoof[position] === (count % 2 === 0)) count++;
      else if (count === 1 || (position < end && !exceeds(closest, gapPct))) continue;
      touches[count - 1] = turn;
      touchedAt = age;
      closest = gapPct;
    }
    return count;
  }
}
