import type { readings as source } from '@/locales/ko/readings';
import type { Translation } from '@/locales/types';

export const readings = {
  'reading.rsi_oversold':
    'The price has fallen far and fast. It is read as room for a rebound, though it can last in a strong decline.',
  'reading.rsi_overbought':
    'The price has risen far and fast. It is read as overheating, though it can last in a strong rise.',
  'reading.rsi_bull_divergence':
    'The price sinks further, but RSI does not follow. It is read as a decline losing force.',
  'reading.rsi_bear_divergence':
    'The price climbs further, but RSI does not follow. It is read as a rise losing force.',
  'reading.macd_golden_cross': 'MACD rises through its signal line. It is read as momentum turning up.',
  'reading.macd_dead_cross': 'MACD falls through its signal line. It is read as momentum turning down.',
  'reading.macd_zero_cross':
    'The fast and slow averages change places. It is read as confirming a change of trend.',
  'reading.bollinger_upper_break':
    'The price has left its usual range at the top. It is read as a strong move up.',
  'reading.bollinger_lower_break':
    'The price has left its usual range at the bottom. It is read as a strong move down.',
  'reading.bollinger_lower_reentry':
    'The price is back from below its usual range. It is read as a sharp fall calming down.',
  'reading.bollinger_upper_reentry':
    'The price is back from above its usual range. It is read as a sharp rise cooling off.',
  'reading.disparity20_under':
    'The price is well below its average of the past month. It is read as room to return to it.',
  'reading.disparity20_over':
    'The price is well above its average of the past month. It is read as short-term overheating.',
  'reading.disparity60_under':
    'The price is well below its average of the past quarter. It is read as room to return to it.',
  'reading.disparity60_over':
    'The price is well above its average of the past quarter. It is read as medium-term overheating.',

  'reading.volume_surge':
    'Several times the usual number of shares changed hands: the stock has drawn sudden attention.',
  'reading.high_52w': 'The stock traded at its highest price in a year. It is read as a strong rising trend.',
  'reading.low_52w': 'The stock traded at its lowest price in a year. It is read as a strong falling trend.',
  'reading.ma_aligned_up':
    'The shorter the average, the higher it lies. It is read as an established rising trend.',
  'reading.ma_aligned_down':
    'The shorter the average, the lower it lies. It is read as an established falling trend.',
  'reading.ma_golden_cross':
    'The shorter average rises through the longer one. It is read as the start of a rising trend.',
  'reading.ma_dead_cross':
    'The shorter average falls through the longer one. It is read as the start of a falling trend.',
} satisfies Translation<typeof source>;
