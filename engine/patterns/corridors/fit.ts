import { exceeds, type Turn } from '@/engine/series';

import { CORRIDOR_RULE, type Corridor } from './corridor';
import { Envelope } from './envelope';

/** The distance between the lines at the last touch, as a share of that at the first. */
const TAIL = { min: 0.18, max: 1.3 };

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

/** Fits the tightest pair of lines around a growing run of turning points that starts on a peak. */
export class CorridorFit {
  private readonly roof = new Envelope(1);
  private readonly floor = new Envelope(-1);
  // Buffers, reused from run to run: the search tries millions of fits and keeps few.
  private readonly turns: Turn[] = [];
  private readonly envelopes: Envelope[] = [];
  private readonly touches: Turn[] = [];
  private size = 0;

  restart(peak: Turn): void {
    this.size = 0;
    this.roof.clear();
    this.floor.clear();
    this.add(peak, true);
  }

  add(turn: Turn, isPeak: boolean): void {
    const envelope = isPeak ? this.roof : this.floor;
    envelope.add(turn);
    this.turns[this.size] = turn;
    this.envelopes[this.size++] = envelope;
  }

  /** The corridor whose first and last touch are the ends of the run, if there is one. */
  corridor(): Corridor | undefined {
    const { roof, floor } = this;
    const first = this.turns[0];
    const last = this.turns[this.size - 1];
    const days = last.bar - first.bar;
    const middle = first.bar + (days >> 1);
    if (!floor.chooseEdge(middle, days >> 2) || !roof.chooseEdge(middle, days >> 2)) return undefined;

    const mouth = this.widthAt(first.bar);
    const tail = this.widthAt(last.bar);
    if (exceeds(tail, TAIL.max * mouth) || !exceeds(tail, TAIL.min * mouth)) return undefined;
    const count = this.gatherTouches((mouth + tail) / 2);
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

  /** How far a turning point stops short of its line, in percent of the width there and on average. */
  private shortfallPct(position: number, meanWidth: number): number {
    const { bar, price } = this.turns[position];
    return (200 * Math.abs(this.envelopes[position].priceAt(bar) - price)) / (this.widthAt(bar) + meanWidth);
  }

  /** Counts alternating touches, none unless both ends are among them. Of several in a row the closest counts. */
  private gatherTouches(meanWidth: number): number {
    const end = this.size - 1;
    if (exceeds(this.shortfallPct(end, meanWidth), CORRIDOR_RULE.touchPct)) return 0;
    let count = 0;
    let closest = 0;
    for (let position = 0; position <= end; position++) {
      const shortfall = this.shortfallPct(position, meanWidth);
      const turn = this.turns[position];
      if (
        exceeds(shortfall, CORRIDOR_RULE.touchPct) ||
        (count > 0 && this.touches[count - 1].bar === turn.bar)
      ) {
        if (position === 0 || position === end) return 0;
        continue;
      }
      const crosses = (this.envelopes[position] === this.roof) === (count % 2 === 0);
      if (crosses) count++;
      else if (count === 1 || (position < end && !exceeds(closest, shortfall))) continue;
      this.touches[count - 1] = turn;
      closest = shortfall;
    }
    return count;
  }
}
