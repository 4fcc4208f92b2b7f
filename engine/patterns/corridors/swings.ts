import { exceeds, tieMargin, type Side, type Turn } from '@/engine/series';

import { CORRIDOR_RULE } from './corridor';

/** A line may cut this many average ranges off a wick between its two ends. */
const MAX_CUT_RANGES = 0.65;

/** A peak or a trough. Its levels count outward (a trough's are negated prices), so one rule serves both. */
export class Swing {
  // Its neighbours in the run being fitted. The search tries millions of fits, and links are quicker than lists.
  next: Swing | undefined = undefined;
  previousCorner: Swing | undefined = undefined;

  constructor(
    readonly turn: Turn,
    readonly bar: number,
    readonly reach: number,
    /** 1 for a peak and 0 for a trough: the search compares numbers sooner than booleans. */
    readonly line: number,
    readonly level: number,
    /** A trendline that passes beyond this level clips only its wick. */
    readonly core: number,
  ) {}
}

function swingOf({ close, atr }: Side, turn: Turn, line: number): Swing {
  const { bar, price, reach } = turn;
  const outward = 2 * line - 1;
  const level = outward * price;
  const outermostClose = Math.max(outward * close[bar - 1], outward * close[bar], outward * close[bar + 1]);
  const core = Math.max(
    outermostClose - CORRIDOR_RULE.maxPokeRanges * atr[bar],
    level - MAX_CUT_RANGES * atr[bar],
  );
  return new Swing(turn, bar, reach, line, level, core - tieMargin(price));
}

/** One wide bar can be both a peak and a trough. They come as they became known, or else as its body runs. */
function comesFirst({ open, close }: Side, peak: Turn, trough: Turn): boolean {
  const order = peak.bar - trough.bar || peak.confirmedAt - trough.confirmedAt;
  return order ? order < 0 : exceeds(open[peak.bar], close[peak.bar]);
}

/** Peaks and troughs together, in bar order. */
export function swingsOf(side: Side): Swing[] {
  const { peaks, troughs } = side;
  const swings: Swing[] = [];
  let peak = 0;
  let trough = 0;
  while (peak < peaks.length || trough < troughs.length) {
    const isPeak =
      trough === troughs.length || (peak < peaks.length && comesFirst(side, peaks[peak], troughs[trough]));
    swings.push(swingOf(side, isPeak ? peaks[peak++] : troughs[trough++], Number(isPeak)));
  }
  return swings;
}
