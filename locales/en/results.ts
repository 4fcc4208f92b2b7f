import type { results as source } from '@/locales/ko/results';
import type { Translation } from '@/locales/types';

export const results = {
  'results.title': 'Results',
  'results.new': 'New',
  'results.newCount': '{count} new',
  'results.quality': 'Quality {value}',
  'results.traded': 'Traded {value}',
  'results.empty': 'No stocks match these conditions on this date',
  'results.edit': 'Edit conditions',
  'results.waysOut': 'One change would find',
  'results.noWayOut': 'Dropping any one of them is not enough. Try fewer conditions.',
  'results.drop': 'Drop “{name}”',
  'results.widen': 'Widen to the last {days} trading days',
} satisfies Translation<typeof source>;
