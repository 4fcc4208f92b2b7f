import { flipped } from '@/components/diagrams/flip';
import type { SignalKey } from '@/domain/signals';

import * as bands from './bands';
import * as bases from './bases';
import * as candles from './candles';
import * as corridors from './corridors';
import * as oscillators from './oscillators';
import type { Drawing } from './patternStages';
import * as trends from './trends';

export { PATTERN_STAGES } from './patternStages';

function twins<Key extends SignalKey>(
  upright: Key,
  mirrored: Key,
  drawing: Drawing,
): Record<NoInfer<Key>, Drawing> {
  const upsideDown: Drawing = (stage) => flipped(drawing(stage));
  return { [upright]: drawing, [mirrored]: upsideDown } as Record<Key, Drawing>;
}

export const DRAWINGS: Record<SignalKey, Drawing> = {
  ...twins('double_bottom', 'double_top', bases.doubleBottom),
  ...twins('triple_bottom', 'triple_top', bases.tripleBottom),
  ...twins('inverse_head_shoulders', 'head_shoulders', bases.inverseHeadShoulders),
  ...twins('cup_handle', 'inverted_cup_handle', bases.cupHandle),
  ...twins('rounding_bottom', 'rounding_top', bases.roundingBottom),
  vcp: bases.volatilityContraction,
  ...twins('ascending_triangle', 'descending_triangle', corridors.ascendingTriangle),
  ...twins('bull_flag', 'bear_flag', corridors.flag),
  ...twins('bull_pennant', 'bear_pennant', corridors.pennant),
  ...twins('falling_wedge', 'rising_wedge', corridors.fallingWedge),
  ...twins('rising_channel', 'falling_channel', corridors.risingChannel),
  symmetrical_triangle: corridors.symmetricalTriangle,
  rectangle: corridors.rectangle,

  ...twins('hammer', 'shooting_star', candles.hammer),
  ...twins('inverted_hammer', 'hanging_man', candles.invertedHammer),
  ...twins('bullish_engulfing', 'bearish_engulfing', candles.engulfing),
  ...twins('bullish_harami', 'bearish_harami', candles.harami),
  ...twins('piercing_line', 'dark_cloud_cover', candles.piercingLine),
  ...twins('morning_star', 'evening_star', candles.morningStar),
  ...twins('three_white_soldiers', 'three_black_crows', candles.threeSoldiers),
  ...twins('dragonfly_doji', 'gravestone_doji', candles.dragonflyDoji),
  ...twins('long_bull_candle', 'long_bear_candle', candles.longCandle),

  ...twins('rsi_oversold', 'rsi_overbought', oscillators.rsiOversold),
  ...twins('rsi_bull_divergence', 'rsi_bear_divergence', oscillators.rsiDivergence),
  ...twins('macd_golden_cross', 'macd_dead_cross', oscillators.macdCross),
  macd_zero_cross: oscillators.macdZeroCross,

  ...twins('bollinger_upper_break', 'bollinger_lower_break', bands.bandBreak),
  ...twins('bollinger_lower_reentry', 'bollinger_upper_reentry', bands.bandReentry),
  ...twins('disparity20_under', 'disparity20_over', bands.monthDisparity),
  ...twins('disparity60_under', 'disparity60_over', bands.quarterDisparity),

  volume_surge: trends.volumeSurge,
  ...twins('high_52w', 'low_52w', trends.yearHigh),
  ...twins('ma_aligned_up', 'ma_aligned_down', trends.averagesAligned),
  ...twins('ma_golden_cross', 'ma_dead_cross', trends.averagesCross),
};
