import {
  atLeast,
  atMost,
  bodyOf,
  bodyTop,
  fallOf,
  isSolid,
  regainedPct,
  riseOf,
} from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';

const RULE = { minFirstBodyRanges: 0.7, maxStarBodyPct: 30, minBodyRanges: 0.5, minRegainedPct: 50 };

/** Stocks seldom gap on a quiet day, so the star may reach this far into the first body. */
const STAR_OVERLAP = 0.1;

/** A long falling candle, a small body under it, and a rising candle that closes well into the first. */
export const morningStar: CandleShape = {
  upright: 'morning_star',
  mirrored: 'evening_star',
  bars: 3,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(fallOf(side, bar - 2), RULE.minFirstBodyRanges * side.atr[bar - 3]) &&
    atLeast(riseOf(side, bar), RULE.minBodyRanges * side.atr[bar - 3]) &&
    atMost(100 * bodyOf(side, bar - 1), RULE.maxStarBodyPct * fallOf(side, bar - 2)) &&
    atMost(bodyTop(side, bar - 1), side.close[bar - 2] + STAR_OVERLAP * fallOf(side, bar - 2)) &&
    atLeast(regainedPct(side, bar - 2, bar), RULE.minRegainedPct) &&
    isSolid(side, bar - 2) &&
    isSolid(side, bar),
  figures: (side, bar) => ({ regainedPct: regainedPct(side, bar - 2, bar) }),
};
