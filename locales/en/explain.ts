import type { explain as source } from '@/locales/ko/explain';
import type { Translation } from '@/locales/types';

export const explain = {
  'explain.title': 'Signal explanation',
  'explain.about': 'About {name}',
  'explain.diagram': 'Diagram of {name}',
  'explain.rule': 'How it is detected',
  'explain.showStocks': 'Find this signal · {stocks}',
  'explain.addToSearch': 'Add to my search · {stocks}',
  'explain.showResults': 'Show results · {stocks}',
  'explain.otherConditions': '{stocks} on its own; combined with {names}',

  'stage.title': 'Completed versus forming',
  'stage.always':
    'This signal is settled at the day’s close, so it is always completed. Only chart patterns can be forming.',
  'stage.forming':
    'The shape is there, but no close has passed the trigger. It is not confirmed, and is dropped if it breaks or drags on.',
  'stage.forming.either':
    'The price is still between the lines. Its direction only follows the trend and is not confirmed. It is dropped if it drags on.',
  'stage.completed.bull': 'The price has closed above the trigger. Passing it during the day does not count.',
  'stage.completed.bear': 'The price has closed below the trigger. Passing it during the day does not count.',
  'stage.completed.either': 'The price has closed outside the lines: bullish above them, bearish below.',
  'stage.failed':
    'After completing, the price turned back and closed beyond the invalidation level. It is marked as failed.',

  'marking.title': 'How quality is marked',
  'marking.lead':
    'Quality says how close a pattern is to the textbook, out of 100. It is not a chance of success.',
  'marking.points': '{points} points',
  'marking.fit': 'How closely prices trace the shape',
  'marking.symmetry': 'How well its parts balance',
  'marking.trend': 'How clear the move into it was',
  'marking.volume': 'How far trading dried up as it formed',

  'record.title': 'Track record',
  'record.noData': 'The track record appears once market data has loaded.',
  'record.when.bull': 'When bullish',
  'record.when.bear': 'When bearish',
  'record.after': 'After {days} trading days',
  'record.cases': '{count} cases',
  'record.signal': 'This signal',
  'record.market': 'All stocks',
  'record.share.bull': 'Share that rose',
  'record.share.bear': 'Share that fell',
  'record.median': 'Median move',
  'record.completed': 'Went on to complete',
  'record.completed.bull': 'Went on to break upward',
  'record.completed.bear': 'Went on to break downward',
  'record.seenForming': 'Of {count} seen forming',
  'record.period': 'Covers {from} to {to}, including stocks since delisted.',
  'record.method':
    'Each move runs from the open after the signal’s first day, beside all stocks over the same days.',
  'record.method.pattern':
    'Each move runs from the open after the pattern completed, beside all stocks over the same days.',
  'record.disclaimer': 'This is history, before fees and tax. It is not a forecast or investment advice.',

  'verdict.better': 'Did better than the market',
  'verdict.better.why': 'Prices went its way more often than for all stocks, by more than chance explains.',
  'verdict.betterOnce': 'Did better only after {days} days',
  'verdict.betterOnce.why': 'Over the other period it did no better than the market.',
  'verdict.noBetter': 'Did no better than the market',
  'verdict.noBetter.why': 'Allowing for chance, prices went its way no more than those of all stocks did.',
  'verdict.worse': 'Did worse than the market',
  'verdict.worse.why': 'Prices went its way less often than for all stocks.',
  'verdict.tooFew': 'Too few cases',
  'verdict.tooFew.why': 'What followed is shown once there are {count} cases.',
} satisfies Translation<typeof source>;
