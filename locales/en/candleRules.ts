import type { candleRules as source } from '@/locales/ko/candleRules';
import type { Translation } from '@/locales/types';

const AFTER_FALL =
  'It comes near the low of a fall of at least {minTrendPct}%, and {minTrendRanges} times the average daily range, within {trendDays} trading days.';
const AFTER_RISE =
  'It comes near the high of a rise of at least {minTrendPct}%, and {minTrendRanges} times the average daily range, within {trendDays} trading days.';
const LONG_LOWER =
  'The lower shadow is at least {minShadowMultiple} times the body, and the upper one at most {maxOtherShadowPct}% of the candle.';
const LONG_UPPER =
  'The upper shadow is at least {minShadowMultiple} times the body, and the lower one at most {maxOtherShadowPct}% of the candle.';
const LENGTH = 'The candle is at least {minLengthRanges} times the average daily range.';
const ENGULFS =
  'The second body is at least {minBodyMultiple} times the first, and {minBodyRanges} times the average daily range.';
const INSIDE =
  'The first body is at least {minFirstBodyRanges} times the average daily range, and the second at most {maxInnerBodyPct}% of the first.';
const PIERCES =
  'The first body is at least {minFirstBodyRanges} times the average daily range, and the second close undoes more than {minRegainedPct}% of it.';
const STAR =
  'The first body is at least {minFirstBodyRanges} times the average daily range, and the middle one at most {maxStarBodyPct}% of the first.\nThe third close undoes at least {minRegainedPct}% of the first body.';
const THREE =
  'Each body is at least {minBodyRanges} times the average daily range, and the whole move is at least {minMovePct}%.';
const LONG_BODY =
  'The body is at least {minMovePct}% of the opening price, {minBodyRanges} times the average daily range, and {minBodyPct}% of the candle.';

export const candleRules = {
  'rule.hammer': `A small body with a long lower shadow after a fall, usually read as a sign of a bottom.\n${LONG_LOWER}\n${LENGTH}\n${AFTER_FALL}`,
  'rule.hanging_man': `A small body with a long lower shadow after a rise, usually read as the rise weakening.\n${LONG_LOWER}\n${LENGTH}\n${AFTER_RISE}`,
  'rule.inverted_hammer': `A small body with a long upper shadow after a fall, usually read as a first try at a rebound.\n${LONG_UPPER}\n${LENGTH}\n${AFTER_FALL}`,
  'rule.shooting_star': `A small body with a long upper shadow after a rise, usually read as a sign of a top.\n${LONG_UPPER}\n${LENGTH}\n${AFTER_RISE}`,
  'rule.bullish_engulfing': `An up candle’s body covers the whole body of the down candle before it, usually read as a turn upward.\n${ENGULFS}\n${AFTER_FALL}`,
  'rule.bearish_engulfing': `A down candle’s body covers the whole body of the up candle before it, usually read as a turn downward.\n${ENGULFS}\n${AFTER_RISE}`,
  'rule.bullish_harami': `A small up body lies inside the long down body before it, usually read as the fall slowing.\n${INSIDE}\n${AFTER_FALL}`,
  'rule.bearish_harami': `A small down body lies inside the long up body before it, usually read as the rise slowing.\n${INSIDE}\n${AFTER_RISE}`,
  'rule.piercing_line': `After a long down candle, price opens below its close and then closes well into its body, usually read as a turn upward.\n${PIERCES}\n${AFTER_FALL}`,
  'rule.dark_cloud_cover': `After a long up candle, price opens above its close and then closes well into its body, usually read as a turn downward.\n${PIERCES}\n${AFTER_RISE}`,
  'rule.morning_star': `A long down candle, a small one below it and then an up candle, usually read as a sign of a bottom.\n${STAR}\n${AFTER_FALL}`,
  'rule.evening_star': `A long up candle, a small one above it and then a down candle, usually read as a sign of a top.\n${STAR}\n${AFTER_RISE}`,
  'rule.three_white_soldiers': `Three up candles climb like stairs, each closing near its high, usually read as the start of a rise.\nThe second and third open inside the body before, or just above it.\n${THREE}\nThey start from below the average close of the previous {trendDays} trading days.`,
  'rule.three_black_crows': `Three down candles descend like stairs, each closing near its low, usually read as the start of a fall.\nThe second and third open inside the body before, or just below it.\n${THREE}\nThey start from above the average close of the previous {trendDays} trading days.`,
  'rule.dragonfly_doji': `Price sinks during the day but closes back near its open, drawing a T, usually read as a sign of a bottom.\nThe body is at most {maxBodyPct}% of the candle, and the upper shadow at most {maxOtherShadowPct}%.\n${LENGTH}\n${AFTER_FALL}`,
  'rule.gravestone_doji': `Price climbs during the day but closes back near its open, drawing an upside-down T, usually read as a sign of a top.\nThe body is at most {maxBodyPct}% of the candle, and the lower shadow at most {maxOtherShadowPct}%.\n${LENGTH}\n${AFTER_RISE}`,
  'rule.long_bull_candle': `An up candle with an unusually long body, usually read as strong upward pressure.\n${LONG_BODY}`,
  'rule.long_bear_candle': `A down candle with an unusually long body, usually read as strong downward pressure.\n${LONG_BODY}`,

  'figure.shadowPct': 'Shadow {value}% of the candle',
  'figure.bodyMultiple': '{value}× the previous body',
  'figure.innerBodyPct': '{value}% of the previous body',
  'figure.regainedPct': '{value}% of the first body undone',
  'figure.threeDayMovePct': '{value}% move in three days',
  'figure.bodyRanges': 'Body {value}× the average range',
} satisfies Translation<typeof source>;
