export const SIGNAL_CATEGORIES = [
  'pattern',
  'candle',
  'rsi',
  'macd',
  'bollinger',
  'disparity',
  'trend',
] as const;
export type SignalCategory = (typeof SIGNAL_CATEGORIES)[number];

export const DIRECTIONS = ['bull', 'bear'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface CatalogueEntry {
  category: SignalCategory;
  /** With `either`, each detection takes its own direction. */
  lean: Direction | 'either';
}

const ENTRIES = {
  double_bottom: { category: 'pattern', lean: 'bull' },
  double_top: { category: 'pattern', lean: 'bear' },
  triple_bottom: { category: 'pattern', lean: 'bull' },
  triple_top: { category: 'pattern', lean: 'bear' },
  inverse_head_shoulders: { category: 'pattern', lean: 'bull' },
  head_shoulders: { category: 'pattern', lean: 'bear' },
  symmetrical_triangle: { category: 'pattern', lean: 'either' },
  ascending_triangle: { category: 'pattern', lean: 'bull' },
  descending_triangle: { category: 'pattern', lean: 'bear' },
  bull_flag: { category: 'pattern', lean: 'bull' },
  bear_flag: { category: 'pattern', lean: 'bear' },
  bull_pennant: { category: 'pattern', lean: 'bull' },
  bear_pennant: { category: 'pattern', lean: 'bear' },
  cup_handle: { category: 'pattern', lean: 'bull' },
  inverted_cup_handle: { category: 'pattern', lean: 'bear' },
  falling_wedge: { category: 'pattern', lean: 'bull' },
  rising_wedge: { category: 'pattern', lean: 'bear' },
  rounding_bottom: { category: 'pattern', lean: 'bull' },
  rounding_top: { category: 'pattern', lean: 'bear' },
  rectangle: { category: 'pattern', lean: 'either' },
  rising_channel: { category: 'pattern', lean: 'either' },
  falling_channel: { category: 'pattern', lean: 'either' },
  vcp: { category: 'pattern', lean: 'bull' },

  hammer: { category: 'candle', lean: 'bull' },
  hanging_man: { category: 'candle', lean: 'bear' },
  inverted_hammer: { category: 'candle', lean: 'bull' },
  shooting_star: { category: 'candle', lean: 'bear' },
  bullish_engulfing: { category: 'candle', lean: 'bull' },
  bearish_engulfing: { category: 'candle', lean: 'bear' },
  bullish_harami: { category: 'candle', lean: 'bull' },
  bearish_harami: { category: 'candle', lean: 'bear' },
  piercing_line: { category: 'candle', lean: 'bull' },
  dark_cloud_cover: { category: 'candle', lean: 'bear' },
  morning_star: { category: 'candle', lean: 'bull' },
  evening_star: { category: 'candle', lean: 'bear' },
  three_white_soldiers: { category: 'candle', lean: 'bull' },
  three_black_crows: { category: 'candle', lean: 'bear' },
  dragonfly_doji: { category: 'candle', lean: 'bull' },
  gravestone_doji: { category: 'candle', lean: 'bear' },
  long_bull_candle: { category: 'candle', lean: 'bull' },
  long_bear_candle: { category: 'candle', lean: 'bear' },

  rsi_oversold: { category: 'rsi', lean: 'bull' },
  rsi_overbought: { category: 'rsi', lean: 'bear' },
  rsi_bull_divergence: { category: 'rsi', lean: 'bull' },
  rsi_bear_divergence: { category: 'rsi', lean: 'bear' },

  macd_golden_cross: { category: 'macd', lean: 'bull' },
  macd_dead_cross: { category: 'macd', lean: 'bear' },
  macd_zero_cross: { category: 'macd', lean: 'either' },

  bollinger_upper_break: { category: 'bollinger', lean: 'bull' },
  bollinger_lower_break: { category: 'bollinger', lean: 'bear' },
  bollinger_lower_reentry: { category: 'bollinger', lean: 'bull' },
  bollinger_upper_reentry: { category: 'bollinger', lean: 'bear' },

  disparity20_under: { category: 'disparity', lean: 'bull' },
  disparity20_over: { category: 'disparity', lean: 'bear' },
  disparity60_under: { category: 'disparity', lean: 'bull' },
  disparity60_over: { category: 'disparity', lean: 'bear' },

  volume_surge: { category: 'trend', lean: 'either' },
  high_52w: { category: 'trend', lean: 'bull' },
  low_52w: { category: 'trend', lean: 'bear' },
  ma_aligned_up: { category: 'trend', lean: 'bull' },
  ma_aligned_down: { category: 'trend', lean: 'bear' },
  ma_golden_cross: { category: 'trend', lean: 'bull' },
  ma_dead_cross: { category: 'trend', lean: 'bear' },
} satisfies Record<string, CatalogueEntry>;

export type SignalKey = keyof typeof ENTRIES;

/** Every signal type, in the order that the app lists them. */
export const SIGNAL_CATALOGUE: Record<SignalKey, CatalogueEntry> = ENTRIES;
export const SIGNAL_KEYS = Object.keys(ENTRIES) as SignalKey[];

export function isSignalKey(text: string): text is SignalKey {
  return Object.hasOwn(ENTRIES, text);
}

export function keysOfCategory(category: SignalCategory): SignalKey[] {
  return SIGNAL_KEYS.filter((key) => SIGNAL_CATALOGUE[key].category === category);
}

/** Only chart patterns can be forming; every other signal is always completed. */
export function hasStatus(key: SignalKey): boolean {
  return SIGNAL_CATALOGUE[key].category === 'pattern';
}

/** The directions that a signal of this type can have. */
export function directionsOf(key: SignalKey): readonly Direction[] {
  const { lean } = SIGNAL_CATALOGUE[key];
  return lean === 'either' ? DIRECTIONS : [lean];
}
