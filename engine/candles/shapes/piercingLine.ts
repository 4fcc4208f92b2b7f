import { atLeast, atMost, fallOf, isSolid, regainedPct } from '@/engine/candles/measure';
import type { CandleShape } from '@/engine/candles/shape';
import { exceeds } from '@/engine/series';

const RULE = { minFirstBodyRanges: 0.7, minRegainedPct: 50 };

/** After a long falling candle, one that opens lower still and closes past the middle of its body. */
export const piercingLine: CandleShape = {
  upright: 'piercing_line',
  mirrored: 'dark_cloud_cover',
  bars: 2,
  thresholds: RULE,
  matches: (side, bar) =>
    atLeast(fallOf(side, bar - 1), RULE.minFirstBodyRanges * side.atr[bar - 2]) &&
    exceeds(side.close[bar - 1], side.open[bar]) &&
    exceeds(regainedPct(side, bar - 1, bar), RULE.minRegainedPct) &&
    atMost(side.close[bar], side.open[bar - 1]) &&
    isSolid(side, bar - 1) &&
    isSolid(side, bar),
  figures: (side, bar) => ({ regainedPct: regainedPct(side, bar - 1, bar) }),
};
