import type { baseRules as source } from '@/locales/ko/baseRules';
import type { Translation } from '@/locales/types';

const POLE =
  'The pole moves at least {minPolePct}%, and {minPoleRanges} times the average daily range, within {maxPoleDays} trading days.\nThe pause lasts {minPauseDays} to {maxPauseDays} trading days, and no close gives back more than {maxRetracePct}% of the pole.';
const PAUSE_UP =
  'It completes when a close rises through the upper line.\nIt is dropped on a close well below the pause, or if it loses its shape or lasts too long.';
const PAUSE_DOWN =
  'It completes when a close falls through the lower line.\nIt is dropped on a close well above the pause, or if it loses its shape or lasts too long.';

export const baseRules = {
  'rule.bull_flag': `After a steep rise, the pole, price drifts sideways or down in a channel or a leaning wedge, usually read as a rest before the rise goes on.\n${POLE}\n${PAUSE_UP}`,
  'rule.bear_flag': `After a steep fall, the pole, price drifts sideways or up in a channel or a leaning wedge, usually read as a rest before the fall goes on.\n${POLE}\n${PAUSE_DOWN}`,
  'rule.bull_pennant': `After a steep rise, the pole, price narrows into a small triangle, usually read as a rest before the rise goes on.\n${POLE}\n${PAUSE_UP}`,
  'rule.bear_pennant': `After a steep fall, the pole, price narrows into a small triangle, usually read as a rest before the fall goes on.\n${POLE}\n${PAUSE_DOWN}`,
  'rule.cup_handle':
    'Price dips in a U back to about its earlier high, the cup, then pulls back briefly, the handle; it is usually read as a base for a rise.\nThe cup spans {minCupDays} to {maxCupDays} trading days and is {minDepthPct}% to {maxDepthPct}% deep, and a V does not count.\nThe handle lasts {minHandleDays} to {maxHandleDays} trading days, and at most half as long as the cup.\nIt completes on a close above the cup’s right rim.\nIt is dropped on a close more than {maxHandlePct}% of the way down the cup, or if the handle lasts too long.',
  'rule.inverted_cup_handle':
    'Price arches up and back to about its earlier low, an upturned cup, then rebounds briefly, the handle; it is usually read as a lead-in to a fall.\nThe cup spans {minCupDays} to {maxCupDays} trading days and is {minDepthPct}% to {maxDepthPct}% tall, and a sharp peak does not count.\nThe handle lasts {minHandleDays} to {maxHandleDays} trading days, and at most half as long as the cup.\nIt completes on a close below the cup’s right rim.\nIt is dropped on a close more than {maxHandlePct}% of the way up the cup, or if the handle lasts too long.',
  'rule.rounding_bottom':
    'A fall slows and gradually turns into a rise, drawing a bowl, usually read as a bottom being built.\nIt spans {minDays} to {maxDays} trading days, is at least {minHeightPct}% deep, and a V does not count.\nIt shows as forming once a close has won back over {minRecoveryPct}% of its depth.\nIt completes on a close above the bowl’s left rim.\nIt is dropped on a close back in the lowest {relapsePct}% of the bowl, or if the curve goes no further for {maxWaitDays} trading days.',
  'rule.rounding_top':
    'A rise slows and gradually turns into a fall, drawing a dome, usually read as the top having passed.\nIt spans {minDays} to {maxDays} trading days, is at least {minHeightPct}% tall, and a sharp peak does not count.\nIt shows as forming once a close has given back over {minRecoveryPct}% of its height.\nIt completes on a close below the dome’s left rim.\nIt is dropped on a close back in the highest {relapsePct}% of the dome, or if the curve goes no further for {maxWaitDays} trading days.',
  'rule.vcp':
    'After a rise, pullbacks from about the same high grow shallower, mostly on fading volume; it is usually read as supply running out.\nPrice first rises at least {minRisePct}% within {trendDays} trading days, then pulls back {minPullbacks} or more times over {minDays} to {maxDays} trading days.\nThe first pullback is {minFirstPct}% to {maxFirstPct}% deep, the last at most {maxLastPct}%, and each is at most {maxShrinkPct}% of the one before.\nIt completes on a close above the high from which the last pullback began.\nIt is dropped on a close clearly below the last low, or after {maxWaitDays} trading days at the latest.',

  'figure.polePct': 'Pole of {value}%',
  'figure.poleDays': '{value}-day pole',
  'figure.pauseDays': '{value}-day pause',
  'figure.retracePct': '{value}% of the pole given back',
  'figure.cupDays': '{value}-day cup',
  'figure.handlePct': 'Handle of {value}%',
  'figure.roundnessPct': '{value}% fit to a curve',
  'figure.pullbacks': '{value} pullbacks',
  'figure.firstPullbackPct': 'First pullback {value}%',
  'figure.lastPullbackPct': 'Last pullback {value}%',
} satisfies Translation<typeof source>;
