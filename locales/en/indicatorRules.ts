import type { indicatorRules as source } from '@/locales/ko/indicatorRules';
import type { Translation } from '@/locales/types';

const RSI =
  'RSI weighs the last {rsiDays} days’ gains against their losses on a scale of 0 to 100, with Wilder’s smoothing.';
const MACD = 'MACD is the {fastDays}-day exponential average of the close minus the {slowDays}-day one.';
const SIGNAL_LINE = 'Its signal line is the {signalDays}-day exponential average of MACD.';
const BANDS =
  'Bollinger Bands lie {deviations} standard deviations above and below the {bandDays}-day average.';
const DISPARITY = 'Disparity is the close divided by its {averageDays}-day average, times 100.';
const ONE_RUN = 'Several such days in a row count as one signal.';
const FULL_YEAR =
  'The stock must have been listed for all that time, and traded on at least {minTradedDays} of those days.';
const AVERAGE = 'A moving average is the mean close over a set number of days.';

export const indicatorRules = {
  'rule.rsi_oversold': `${RSI}\nA reading below {oversold} is oversold.\n${ONE_RUN}`,
  'rule.rsi_overbought': `${RSI}\nA reading above {overbought} is overbought.\n${ONE_RUN}`,
  'rule.rsi_bull_divergence':
    'The price makes a lower low while RSI makes a low that is higher by more than {minRsiGap}.\nThe lows are {minDays} to {maxDays} trading days apart, with a rebound between them.\nThe signal comes a day or two after the second low, once that low is confirmed.',
  'rule.rsi_bear_divergence':
    'The price makes a higher high while RSI makes a high that is lower by more than {minRsiGap}.\nThe highs are {minDays} to {maxDays} trading days apart, with a pullback between them.\nThe signal comes a day or two after the second high, once that high is confirmed.',

  'rule.macd_golden_cross': `${MACD}\n${SIGNAL_LINE}\nThe signal comes on the day MACD crosses above that line.`,
  'rule.macd_dead_cross': `${MACD}\n${SIGNAL_LINE}\nThe signal comes on the day MACD crosses below that line.`,
  'rule.macd_zero_cross': `${MACD}\nThe signal is bullish on the day MACD turns positive, and bearish on the day it turns negative.`,

  'rule.bollinger_upper_break': `${BANDS}\nThe close is at or above the upper band.\n${ONE_RUN}`,
  'rule.bollinger_lower_break': `${BANDS}\nThe close is at or below the lower band.\n${ONE_RUN}`,
  'rule.bollinger_lower_reentry': `${BANDS}\nThe signal is the first close back inside them after a close at or below the lower band.`,
  'rule.bollinger_upper_reentry': `${BANDS}\nThe signal is the first close back inside them after a close at or above the upper band.`,

  'rule.disparity20_under': `${DISPARITY}\nA reading of {under} or less is low.\n${ONE_RUN}`,
  'rule.disparity20_over': `${DISPARITY}\nA reading of {over} or more is high.\n${ONE_RUN}`,
  'rule.disparity60_under': `${DISPARITY}\nA reading of {under} or less is low.\n${ONE_RUN}`,
  'rule.disparity60_over': `${DISPARITY}\nA reading of {over} or more is high.\n${ONE_RUN}`,

  'rule.volume_surge':
    'Volume is at least {multiple} times the average of the previous {averageDays} trading days.\nIt is bullish on an up day and bearish on a down day; an unchanged close is compared with the open.\nVolume is adjusted for splits, and the first {reopeningDays} days after a halt are left out.',
  'rule.high_52w': `The day’s high is above every high of the previous 52 weeks ({yearDays} trading days).\n${FULL_YEAR}\n${ONE_RUN}`,
  'rule.low_52w': `The day’s low is below every low of the previous 52 weeks ({yearDays} trading days).\n${FULL_YEAR}\n${ONE_RUN}`,
  'rule.ma_aligned_up': `${AVERAGE}\nFrom the top down, the averages lie in the order {weekDays}, {monthDays}, {quarterDays} and {halfYearDays} days.\n${ONE_RUN}`,
  'rule.ma_aligned_down': `${AVERAGE}\nFrom the top down, the averages lie in the order {halfYearDays}, {quarterDays}, {monthDays} and {weekDays} days.\n${ONE_RUN}`,
  'rule.ma_golden_cross': `${AVERAGE}\nThe signal comes on the day the {monthDays}-day average crosses above the {quarterDays}-day one.`,
  'rule.ma_dead_cross': `${AVERAGE}\nThe signal comes on the day the {monthDays}-day average crosses below the {quarterDays}-day one.`,

  'figure.rsi': 'RSI {value}',
  'figure.firstRsi': 'RSI {value} at the first point',
  'figure.secondRsi': 'RSI {value} at the second',
  'figure.divergenceDays': '{value} trading days apart',
  'figure.divergencePct': 'Price change {value}%',
  'figure.macdPct': 'MACD at {value}% of the close',
  'figure.bandWidthPct': 'Bands {value}% wide',
  'figure.disparity': 'Disparity {value}',
  'figure.surgeMultiple': '{value} times average volume',
  'figure.dayChangePct': 'Day’s change {value}%',
  'figure.yearChangePct': '52-week change {value}%',
  'figure.averagesApartPct': '5-day average {value}% from the 120-day',
  'figure.fromAveragePct': 'Close {value}% from the 20-day average',
} satisfies Translation<typeof source>;
