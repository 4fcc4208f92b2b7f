import { exceeds, type Side, type Turn } from '@/engine/series';

import { CORRIDOR_RULE } from './corridor';

/** A line may cut this many average ranges off a wick between its two ends. */
const MAX_CUT_RANGES = 0.65;

/** The convex hull over a growing run of peaks, or under one of troughs. Each of its edges is a trendline. */
export class Envelope {
  /** The two turning points and the slope of the edge last chosen. */
  from!: Turn;
  to!: Turn;
  slope = NaN;

  private readonly corners: Turn[] = [];
  private size = 0;

  /** `outward` is 1 for peaks and -1 for troughs. */
  constructor(
    private readonly side: Side,
    private readonly outward: 1 | -1,
  ) {}

  clear(): void {
    this.size = 0;
  }

  add(turn: Turn): void {
    const { corners, outward } = this;
    while (this.size > 1) {
      const near = corners[this.size - 1];
      const far = corners[this.size - 2];
      const chord = far.price + ((turn.price - far.price) * (near.bar - far.bar)) / (turn.bar - far.bar);
      if (exceeds(outward * near.price, outward * chord) && !this.onlyClips(near, chord)) break;
      this.size--;
    }
    corners[this.size++] = turn;
  }

  /** Chooses the edge that spans `bar`, and tells whether there is one at least `minBars` long. */
  chooseEdge(bar: number, minBars: number): boolean {
    const { corners, size } = this;
    if (size < 2 || corners[0].bar > bar || corners[size - 1].bar <= bar) return false;
    let position = 1;
    while (corners[position].bar <= bar) position++;
    this.from = corners[position - 1];
    this.to = corners[position];
    this.slope = (this.to.price - this.from.price) / (this.to.bar - this.from.bar);
    return this.to.bar - this.from.bar >= minBars;
  }

  priceAt(bar: number): number {
    return this.from.price + this.slope * (bar - this.from.bar);
  }

  private onlyClips({ bar, price }: Turn, line: number): boolean {
    const { outward } = this;
    const { close, atr } = this.side;
    const outermostClose = Math.max(outward * close[bar - 1], outward * close[bar], outward * close[bar + 1]);
    return exceeds(
      outward * line,
      Math.max(
        outermostClose - CORRIDOR_RULE.maxPokeRanges * atr[bar],
        outward * price - MAX_CUT_RANGES * atr[bar],
      ),
    );
  }
}
