import type { patternRules as source } from '@/locales/ko/patternRules';
import type { Translation } from '@/locales/types';

const SIZE = 'It spans {minDays} to {maxDays} trading days and is at least {minHeightPct}% tall.';
const LEVEL =
  'differ by at most {levelRanges} times the average daily range, or {levelHeightPct}% of the height if that is more.';
const LESS_CLEAR = 'A less clear shape is listed only once it completes.';
const STALLS = 'if price stalls, or after {maxWaitDays} trading days at the latest.';
const TOUCHES =
  'It spans {minDays} to {maxDays} trading days, is at least {minHeightPct}% tall, and touches the two lines in turn {minTouches} times or more.';
const NARROWS = 'The gap between the lines narrows by at least {minNarrowingPct}%.';
const PARALLEL = 'The gap between the lines changes by no more than {maxWidthChangePct}%.';
const EITHER_WAY = 'It completes on a close outside either line, which settles its direction';
const NO_BREAKOUT =
  'if no breakout comes within {maxWaitDays} trading days of the last touch (sooner for a short pattern).';

export const patternRules = {
  'rule.double_bottom': `After a fall, price turns twice at about the same low and draws a W, usually read as the fall running out.\n${SIZE}\nThe two lows ${LEVEL}\nIt completes on a close above the neckline, the high of the rally between them.\n${LESS_CLEAR}\nIt is dropped on a close below both lows, ${STALLS}`,
  'rule.triple_bottom': `After a fall, price turns three times at about the same low, usually read as the fall running out.\n${SIZE}\nThe three lows ${LEVEL}\nIt completes on a close above the neckline, the highest point between them.\n${LESS_CLEAR}\nIt is dropped on a close below all three lows, ${STALLS}`,
  'rule.inverse_head_shoulders': `After a fall come three lows with the middle one, the head, the lowest, usually read as the fall running out.\nIt spans {minDays} to {maxDays} trading days and is at least {minHeightPct}% tall, and the head stands out by {minHeadPct}% of that height or more.\nThe shoulders ${LEVEL}\nIt completes on a close above the neckline through the two highs beside the head, or above the right-hand high if that line rises.\n${LESS_CLEAR}\nIt is dropped on a close below both shoulders, ${STALLS}`,
  'rule.double_top': `After a rise, price turns twice at about the same high and draws an M, usually read as the rise running out.\n${SIZE}\nThe two highs ${LEVEL}\nIt completes on a close below the neckline, the low of the dip between them.\n${LESS_CLEAR}\nIt is dropped on a close above both highs, ${STALLS}`,
  'rule.triple_top': `After a rise, price turns three times at about the same high, usually read as the rise running out.\n${SIZE}\nThe three highs ${LEVEL}\nIt completes on a close below the neckline, the lowest point between them.\n${LESS_CLEAR}\nIt is dropped on a close above all three highs, ${STALLS}`,
  'rule.head_shoulders': `After a rise come three highs with the middle one, the head, the highest, usually read as the rise running out.\nIt spans {minDays} to {maxDays} trading days and is at least {minHeightPct}% tall, and the head stands out by {minHeadPct}% of that height or more.\nThe shoulders ${LEVEL}\nIt completes on a close below the neckline through the two lows beside the head, or below the right-hand low if that line falls.\n${LESS_CLEAR}\nIt is dropped on a close above both shoulders, ${STALLS}`,
  'rule.symmetrical_triangle': `Highs fall and lows rise between two converging lines, usually read as a pause before a larger move.\n${TOUCHES}\n${NARROWS}\n${EITHER_WAY}; until then it leans with the trend before it.\nIt is dropped if the lines all but meet, or ${NO_BREAKOUT}`,
  'rule.ascending_triangle': `Highs stop at one level while the lows keep rising, usually read as pressure building upward.\n${TOUCHES}\n${NARROWS}\nIt completes on a close above the upper line.\nIt is dropped on a close more than {slipRanges} times the average daily range below the lower line, if the lines all but meet, or ${NO_BREAKOUT}`,
  'rule.descending_triangle': `Lows hold at one level while the highs keep falling, usually read as pressure building downward.\n${TOUCHES}\n${NARROWS}\nIt completes on a close below the lower line.\nIt is dropped on a close more than {slipRanges} times the average daily range above the upper line, if the lines all but meet, or ${NO_BREAKOUT}`,
  'rule.falling_wedge': `Highs and lows both fall between two converging lines, usually read as a fall losing its force.\n${TOUCHES}\n${NARROWS}\nIt completes on a close above the upper line.\nIt is dropped on a close more than {slipRanges} times the average daily range below the lower line, if the lines all but meet, or ${NO_BREAKOUT}`,
  'rule.rising_wedge': `Highs and lows both rise between two converging lines, usually read as a rise losing its force.\n${TOUCHES}\n${NARROWS}\nIt completes on a close below the lower line.\nIt is dropped on a close more than {slipRanges} times the average daily range above the upper line, if the lines all but meet, or ${NO_BREAKOUT}`,
  'rule.rectangle': `Price swings between a level ceiling and a level floor, usually read as a stand-off until one gives way.\n${TOUCHES}\nEach touch comes within {levelPct}% of the height from its line.\n${EITHER_WAY}; until then it leans with the trend before it.\nIt is dropped ${NO_BREAKOUT}`,
  'rule.rising_channel': `Price climbs between two near-parallel lines, usually read as an orderly uptrend for as long as they hold.\n${TOUCHES}\n${PARALLEL}\n${EITHER_WAY}; until then it leans with its slope.\nIt is dropped ${NO_BREAKOUT}`,
  'rule.falling_channel': `Price sinks between two near-parallel lines, usually read as an orderly downtrend for as long as they hold.\n${TOUCHES}\n${PARALLEL}\n${EITHER_WAY}; until then it leans with its slope.\nIt is dropped ${NO_BREAKOUT}`,
} satisfies Translation<typeof source>;
