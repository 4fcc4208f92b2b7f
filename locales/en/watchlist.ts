import type { watchlist as source } from '@/locales/ko/watchlist';
import type { Translation } from '@/locales/types';

export const watchlist = {
  'watch.star': 'Add to group',
  'watch.starred': 'Change groups',
  'watch.chooseGroups': 'Choose its groups. A stock can be in several.',

  'watch.groups': 'Watch groups',
  'watch.newGroup': 'New group',
  'watch.groupName': 'Group name',
  'watch.nameExample': 'e.g. Semiconductors',
  'watch.create': 'Create',
  'watch.editGroup': 'Edit group',
  'watch.deleteGroup': 'Delete group',
  'watch.deleteQuestion': 'Delete “{name}”?',
  'watch.deleteWarning':
    'The group and its {count} {count|stock|stocks} will be deleted for good. Other groups stay as they are.',
  'watch.deleteEmpty': 'This group holds no stocks.',
  'watch.groupLimit': 'You can have up to {max} groups.',
  'watch.stockLimit': 'A group holds up to {max} stocks.',
  'watch.obstacle.full': 'Full',
  'watch.obstacle.present': 'Already there',

  'watch.empty.title': 'Create a group to save stocks',
  'watch.empty.message':
    'See here each day which of their patterns completed or failed. Watchlists stay on this device.',
  'watch.emptyGroup.title': 'No stocks in this group yet',
  'watch.emptyGroup.message': 'Look one up by name, or tap the star on a result or a chart.',

  'watch.addStocks': 'Add stocks',
  'watch.noData': 'No data',
  'watch.unlisted': 'No longer listed',
  'watch.openSector': 'Sector: {name}',
  'watch.hint': 'Press and hold a stock to remove or move it. Hold and drag to reorder.',
  'watch.editStock': 'Edit {name}',
  'watch.remove': 'Remove from group',
  'watch.removed': 'Removed {name} from the group',
  'watch.moveTo': 'Move to another group',
  'watch.moved': 'Moved to “{name}”',
  'watch.order': 'Reorder · {position} of {count}',
  'watch.step.first': 'First',
  'watch.step.earlier': 'Earlier',
  'watch.step.later': 'Later',
  'watch.step.last': 'Last',
  'watch.step.top': 'Top',
  'watch.step.up': 'Up',
  'watch.step.down': 'Down',
  'watch.step.bottom': 'Bottom',

  'briefing.title': 'What changed on {date}',
  'briefing.scope': 'All groups',
  'briefing.quiet': 'No pattern changed on your watched stocks.',
  'briefing.unavailable': 'Could not load what changed.',
  'briefing.completed': 'Completed',
  'briefing.began': 'Began',
  'briefing.failed': 'Failed',
  'briefing.expired': 'Expired',
  'briefing.more': 'Show {count} more',

  'lookup.field': 'Name, code or initials',
  'lookup.clear': 'Clear text',
  'lookup.tip': 'Initial consonants work too: ㅅㅅㅈㅈ finds 삼성전자.',
  'lookup.mostTraded': 'Most traded',
  'lookup.addingTo': 'Adding to “{name}” · {count}/{max}',
  'lookup.none.title': 'No stock found',
  'lookup.none.message':
    'Try its Korean name, six-character code or initial consonants. ETFs and KONEX stocks are not covered.',
} satisfies Translation<typeof source>;
