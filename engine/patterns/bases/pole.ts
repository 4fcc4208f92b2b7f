import type { BarPoint } from '@/domain/signals';
import { exceeds, highestClose, percentMove, type Side, type Turn } from '@/engine/series';

export const POLE_RULE = {
  maxPoleDays: 12,
  minPolePct: 7,
  minPoleRanges: 3,
  minPoleRangesADay: 0.5,
  /** The largest dip on the way up, against the pole. */
  maxPoleDipPct: 25,
  /** How much of the pole must stand clear of the days before it. A rebound from a plunge is no pole. */
  minClearPct: 33,
};

const DAYS_BEFORE = 8;
/** How long after a pole's top its highest wick may come. Any later, and a pause could be seen before that peak. */
const LATE_WICK_BARS = 2;
/** A run that had this share of its height so many bars before its top had already stalled. */
const STALL = { share: 0.82, bars: 4 };
/** Added to a run's length when runs are compared, so that one tall candle does not hide those that led to it. */
const GRACE_BARS = 3;

/** Measured on closes, so that a long wick makes no pole. */
export interface Pole {
  foot: BarPoint;
  topBar: number;
  height: number;
  /** The average range before the pole. */
  range: number;
}

/** Where the strongest of the tall, steep runs to `crest` starts; `topBar` if there is none. */
function footBarOf({ close, atr }: Side, topBar: number, crest: number): number {
  let footBar = topBar;
  let bestThrust = 0;
  for (let days = 1; days <= POLE_RULE.maxPoleDays; days++) {
    const rise = crest - close[topBar - days];
    const range = atr[topBar - days];
    if (
      !exceeds(rise, POLE_RULE.minPoleRanges * range) ||
      exceeds(POLE_RULE.minPoleRangesADay * days * range, rise)
    )
      continue;
    const thrust = rise / Math.sqrt(days + GRACE_BARS);
    if (!exceeds(thrust, bestThrust)) continue;
    bestThrust = thrust;
    footBar = topBar - days;
  }
  return footBar;
}

function largestDip({ close }: Side, from: number, to: number): number {
  let highest = close[from];
  let dip = 0;
  for (let bar = from + 1; bar <= to; bar++) {
    highest = Math.max(highest, close[bar]);
    dip = Math.max(dip, highest - close[bar]);
  }
  return dip;
}

/** The bar of a peak, unless only its wick tops an earlier close: then the bar after that close. */
function topBarOf({ close }: Side, peakBar: number, crest: number): number {
  let crestBar = peakBar;
  while (exceeds(crest, close[crestBar])) crestBar--;
  return Math.min(peakBar, crestBar + 1);
}

/** The steep, straight run into a peak, if there is one. */
export function poleInto(side: Side, { bar, reach }: Turn): Pole | undefined {
  if (reach <= DAYS_BEFORE || bar < LATE_WICK_BARS + POLE_RULE.maxPoleDays + DAYS_BEFORE) return undefined;
  const crest = highestClose(side, bar - LATE_WICK_BARS - 1, bar);
  const topBar = topBarOf(side, bar, crest);
  const footBar = footBarOf(side, topBar, crest);
  if (footBar === topBar) return undefined;

  const price = side.close[footBar];
  const height = crest - price;
  const range = side.atr[footBar];
  const fallsShort =
    exceeds(POLE_RULE.minPolePct, percentMove(price, crest)) ||
    exceeds(highestClose(side, footBar, topBar), crest) ||
    exceeds(highestClose(side, footBar, topBar - STALL.bars), price + STALL.share * height) ||
    exceeds(100 * largestDip(side, footBar, topBar - 1), POLE_RULE.maxPoleDipPct * height) ||
    exceeds(
      POLE_RULE.minClearPct * height,
      100 * (crest - highestClose(side, footBar - DAYS_BEFORE, footBar)),
    );
  return fallsShort ? undefined : { foot: { bar: footBar, price }, topBar, height, range };
}
